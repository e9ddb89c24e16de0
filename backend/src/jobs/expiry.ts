import { DAY_MS } from '@periyol/shared/rules/plainDate';
import { IDLE_INSTALL_DAYS } from '@periyol/shared/rules/retention';
import type { Context } from '../core/context';
import { forgetPastUsage } from '../services/allowances';
import { removeOldParts } from '../services/pack/oldParts';
import { forgetIdleSubscriptions } from '../services/push/subscriptions';
import { startRecurring } from './recurring';

export async function expireOldData({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await forgetPastUsage(db, now);
  await forgetIdleSubscriptions(db, new Date(now.getTime() - IDLE_INSTALL_DAYS * DAY_MS));
  await removeOldParts(db, now);
}

export function startExpiryJobs(context: Context): Promise<void> {
  return startRecurring(context, 'expire-old-data', '1 * * * *', expireOldData);
}
