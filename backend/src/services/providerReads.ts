import { eq } from 'drizzle-orm';
import { forgetCachedReplies } from '../core/cachedReply';
import type { Context } from '../core/context';
import type { Database } from '../core/database';
import { ServiceError } from '../core/errors';
import { providerReadLog, type PolledProvider } from '../models/providerReads';

type ProviderRead = typeof providerReadLog.$inferSelect;

export function providerReads(db: Database): Promise<ProviderRead[]> {
  return db.select().from(providerReadLog).orderBy(providerReadLog.provider);
}

export async function lastRead(db: Database, provider: PolledProvider): Promise<ProviderRead | undefined> {
  const [read] = await db.select().from(providerReadLog).where(eq(providerReadLog.provider, provider));
  return read;
}

/** Runs one read of a provider. A failure goes to the log and to /health, and the stored values stay. */
export async function recordRead(
  { db, clock, log }: Context,
  provider: PolledProvider,
  read: (now: Date) => Promise<void>,
): Promise<void> {
  const attemptedAt = clock.now();
  const outcome = await read(attemptedAt).then(
    () => ({ attemptedAt, succeededAt: attemptedAt, failedAt: null, failure: null }),
    (error: unknown) => {
      const failure = error instanceof ServiceError ? error.message : 'What was read could not be stored.';
      log.warn({ provider, err: error }, 'A provider could not be read');
      return { attemptedAt, failedAt: attemptedAt, failure };
    },
  );
  await db
    .insert(providerReadLog)
    .values({ provider, ...outcome })
    .onConflictDoUpdate({ target: providerReadLog.provider, set: outcome });
  forgetCachedReplies(db);
}
