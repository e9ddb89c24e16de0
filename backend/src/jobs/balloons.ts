import type { Context } from '../core/context';
import { isFlagReadDue, readFlags } from '../services/balloons/readFlags';
import { deliverNews, undeliveredNews } from '../services/push/deliver';
import { dropDeadTokens } from '../services/push/subscriptions';
import { startRecurring, startWorker } from './recurring';

const DELIVERY = 'push-delivery';

async function watchFlags(context: Context): Promise<void> {
  if (await isFlagReadDue(context)) await readFlags(context);
  // Asked every minute, so that a delivery whose copy has died is taken up again.
  if (await undeliveredNews(context.db, context.clock.now())) await context.jobs.send({ name: DELIVERY });
}

export async function startBalloonJobs(context: Context): Promise<void> {
  await startWorker(context, DELIVERY, deliverNews, { retryLimit: 2, retryDelay: 5 });
  await startRecurring(context, 'balloon-flags', '* * * * *', watchFlags);
  await startRecurring(context, 'push-receipts', '*/15 * * * *', dropDeadTokens);
}
