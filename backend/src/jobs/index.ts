import type { Context } from '../core/context';
import { withLock } from '../core/database';
import { startBalloonJobs } from './balloons';
import { startExpiryJobs } from './expiry';
import { startForecastJobs } from './forecasts';

/** Copies take turns, because pg-boss can deadlock when two of them create the same queue. */
export function startJobs(context: Context): Promise<void> {
  return withLock(context.db, 'start-up', async () => {
    await startBalloonJobs(context);
    await startForecastJobs(context);
    await startExpiryJobs(context);
  });
}
