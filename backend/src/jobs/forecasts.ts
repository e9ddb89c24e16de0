import type { Context } from '../core/context';

export async function startForecastJobs(_context: Context): Promise<void> {}
