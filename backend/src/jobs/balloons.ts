import type { Context } from '../core/context';

export async function startBalloonJobs(_context: Context): Promise<void> {}
