import type { Context } from '../core/context';

export async function startExpiryJobs(_context: Context): Promise<void> {}
