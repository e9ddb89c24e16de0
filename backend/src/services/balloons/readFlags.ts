import { morningEnd } from '@periyol/shared/rules/balloons/balloonFlag';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import { HOUR_MS, MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { sunTimes } from '@periyol/shared/rules/sun';
import type { Context } from '../../core/context';
import { withLock } from '../../core/database';
import { lastRead, recordRead } from '../providerReads';
import { announceNews } from '../push/announceNews';
import { keepIfNew } from './postings';

/** Ten minutes, less the half minute by which a tick can come early. */
const QUIET_GAP_MS = 9.5 * MINUTE_MS;

export async function isFlagReadDue({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  const today = istanbulDate(now);
  if (now.getTime() >= sunTimes(today).sunrise.getTime() - HOUR_MS && now <= morningEnd(today)) return true;
  const last = await lastRead(db, 'slotAuthority');
  return !last || Math.abs(now.getTime() - last.attemptedAt.getTime()) >= QUIET_GAP_MS;
}

export async function readFlags(context: Context): Promise<void> {
  const { slotAuthority } = context.providers;
  if (!slotAuthority) return;
  await recordRead(context, 'slotAuthority', async (now) => {
    const postings = await slotAuthority.readPostings();
    // A posting and its announcement are stored together or not at all, and by one copy at a time.
    await withLock(context.db, 'flag postings', async (tx) => {
      for (const posting of postings) await keepIfNew(tx, posting);
      await announceNews(tx, now);
    });
  });
}
