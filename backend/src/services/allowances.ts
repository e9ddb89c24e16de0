import { createHmac, randomBytes } from 'node:crypto';
import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import type { PlainDate } from '@periyol/shared/rules/plainDate';
import { AI_MESSAGES_PER_DAY } from '@periyol/shared/rules/toolLimits';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { ServiceError } from '../core/errors';
import { dailySalts, installUsage, sharedUsage } from '../models/usage';
import { networkOf } from './networkOf';
import { spentTokens } from './providers/languageModel';

/** A hotel's guests share one address, so it gets fifteen installs' worth of answers. */
export const CALLS_PER_ADDRESS = { ai: 15 * AI_MESSAGES_PER_DAY, translate: 1500 } as const;

const EVERYONE = 'everyone';

type Caller = { address: string } & ({ feature: 'ai'; installId: string } | { feature: 'translate' });
type SharedCounter = Omit<typeof sharedUsage.$inferSelect, 'used'>;

export async function forgetPastUsage(db: Database, now: Date): Promise<void> {
  for (const table of [dailySalts, sharedUsage, installUsage]) {
    await db.delete(table).where(lt(table.day, istanbulDate(now)));
  }
}

async function saltOf(db: Database, day: PlainDate): Promise<string> {
  const [kept] = await db.select().from(dailySalts).where(eq(dailySalts.day, day));
  if (kept) return kept.salt;
  await db
    .insert(dailySalts)
    .values({ day, salt: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  return saltOf(db, day);
}

async function countShared(db: Database, counter: SharedCounter): Promise<number> {
  const [row] = await db
    .insert(sharedUsage)
    .values({ ...counter, used: 1 })
    .onConflictDoUpdate({
      target: [sharedUsage.day, sharedUsage.feature, sharedUsage.caller],
      set: { used: sql`${sharedUsage.used} + 1` },
    })
    .returning();
  return row?.used ?? Infinity;
}

async function countInstall(db: Database, installId: string, day: PlainDate): Promise<number> {
  const [row] = await db
    .insert(installUsage)
    .values({ installId, day, used: 1 })
    .onConflictDoUpdate({
      target: [installUsage.installId, installUsage.day],
      set: { used: sql`${installUsage.used} + 1` },
    })
    .returning();
  return row?.used ?? Infinity;
}

async function refundShared(db: Database, { day, feature, caller }: SharedCounter): Promise<void> {
  await db
    .update(sharedUsage)
    .set({ used: sql`${sharedUsage.used} - 1` })
    .where(and(eq(sharedUsage.day, day), eq(sharedUsage.feature, feature), eq(sharedUsage.caller, caller)));
}

async function refundInstall(db: Database, installId: string, day: PlainDate): Promise<void> {
  await db
    .update(installUsage)
    .set({ used: sql`greatest(${installUsage.used} - 1, 0)` })
    .where(and(eq(installUsage.installId, installId), eq(installUsage.day, day)));
}

/**
 * Counts one call against the day's allowances before `work` runs, so that simultaneous calls cannot overshoot.
 * A failure costs the install nothing. It stays on the shared counts only if the model worked on it.
 */
export async function withAllowance<T>(
  { db, clock, settings }: Pick<Context, 'db' | 'clock' | 'settings'>,
  caller: Caller,
  work: (messagesLeft: number) => Promise<T>,
): Promise<T> {
  const { feature } = caller;
  const day = istanbulDate(clock.now());
  const hash = createHmac('sha256', await saltOf(db, day)).update(networkOf(caller.address));
  const address = { day, feature, caller: hash.digest('hex') };
  const everyone = { day, feature, caller: EVERYONE };
  const ceiling = feature === 'ai' ? settings.aiDailyCeiling : settings.translateDailyCeiling;

  // A refusal rolls back the counts made before it.
  const messagesLeft = await db.transaction(async (tx) => {
    const used = caller.feature === 'ai' ? await countInstall(tx, caller.installId, day) : 0;
    if (used > AI_MESSAGES_PER_DAY) {
      throw new ServiceError(
        'daily_limit',
        `This install has had its ${AI_MESSAGES_PER_DAY} answers for today.`,
      );
    }
    if ((await countShared(tx, address)) > CALLS_PER_ADDRESS[feature]) {
      throw new ServiceError('address_limit', 'This network has reached its limit for today.');
    }
    if ((await countShared(tx, everyone)) > ceiling) {
      throw new ServiceError('service_limit', 'The service has reached its limit for today.');
    }
    return AI_MESSAGES_PER_DAY - used;
  });

  try {
    return await work(messagesLeft);
  } catch (error) {
    if (caller.feature === 'ai') await refundInstall(db, caller.installId, day);
    if (!spentTokens(error)) await Promise.all([refundShared(db, address), refundShared(db, everyone)]);
    throw error;
  }
}
