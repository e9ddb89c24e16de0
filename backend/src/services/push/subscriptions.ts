import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import type { PushRegistration } from '@periyol/shared/schemas/push';
import { and, eq, inArray, lt, lte, ne } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { withLock, type Database } from '../../core/database';
import { pushSubscriptions } from '../../models/push';
import { isDeadToken } from '../providers/expoPush';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPTS_AT_ONCE = 300;

/** An install keeps its row, and so its place in a delivery under way. A reinstall takes its token over. */
export async function subscribe(
  db: Database,
  { installId, token, lang }: PushRegistration,
  seenAt: Date,
): Promise<void> {
  await withLock(db, token, async (tx) => {
    await tx
      .delete(pushSubscriptions)
      .where(and(eq(pushSubscriptions.token, token), ne(pushSubscriptions.installId, installId)));
    await tx
      .insert(pushSubscriptions)
      .values({ installId, token, lang, seenAt })
      .onConflictDoUpdate({ target: pushSubscriptions.installId, set: { token, lang, seenAt } });
  });
}

export async function unsubscribe(db: Database, installId: string): Promise<void> {
  await db.delete(pushSubscriptions).where(eq(pushSubscriptions.installId, installId));
}

export async function forgetIdleSubscriptions(db: Database, before: Date): Promise<void> {
  await db.delete(pushSubscriptions).where(lt(pushSubscriptions.seenAt, before));
}

/** Google and Apple report most uninstalled apps only in the receipt, some minutes after the push. */
export async function dropDeadTokens({ db, clock, providers }: Context): Promise<void> {
  const { ticketId, ticketAt } = pushSubscriptions;
  const isDue = lte(ticketAt, new Date(clock.now().getTime() - RECEIPT_DELAY_MS));
  while (providers.expoPush) {
    const due = await db.select({ ticketId }).from(pushSubscriptions).where(isDue).limit(RECEIPTS_AT_ONCE);
    const ids = due.flatMap((row) => row.ticketId ?? []);
    if (ids.length === 0) return;

    const receipts = await providers.expoPush.receipts(ids);
    const deadIds = ids.filter((id) => isDeadToken(receipts[id]));
    await db.delete(pushSubscriptions).where(inArray(ticketId, deadIds));
    await db.update(pushSubscriptions).set({ ticketId: null, ticketAt: null }).where(inArray(ticketId, ids));
  }
}
