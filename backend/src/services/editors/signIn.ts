import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import type { Credentials } from '@periyol/shared/schemas/editing';
import { inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { ServiceError } from '../../core/errors';
import { signInAttempts } from '../../models/editors';
import { fingerprintOf } from '../editing/fingerprint';
import { networkOf } from '../networkOf';
import { findByCredentials, type Editor } from './accounts';

const WINDOW_MINUTES = 15;

async function countAttempt({ db, clock }: Context, keyHash: string): Promise<number> {
  const [attempts] = await db
    .insert(signInAttempts)
    .values({ keyHash, count: 1, since: clock.now() })
    .onConflictDoUpdate({ target: signInAttempts.keyHash, set: { count: sql`${signInAttempts.count} + 1` } })
    .returning();
  return attempts?.count ?? 1;
}

/** Attempts are counted before the password is checked, so that many at once cannot slip past the limit. */
export async function signIn(context: Context, credentials: Credentials, address: string): Promise<Editor> {
  const { db, clock } = context;
  const { email } = credentials;
  const network = networkOf(address);
  // Narrowest first: one address runs out long before it could lock an editor out everywhere.
  const limits = new Map([
    [fingerprintOf({ email, network }), 5],
    [fingerprintOf({ network }), 20],
    [fingerprintOf({ email }), 50],
  ]);

  const windowStart = new Date(clock.now().getTime() - WINDOW_MINUTES * MINUTE_MS);
  await db.delete(signInAttempts).where(lte(signInAttempts.since, windowStart));
  for (const [keyHash, limit] of limits) {
    if ((await countAttempt(context, keyHash)) > limit) {
      throw new ServiceError(
        'rate_limited',
        `Too many wrong attempts. Try again in ${WINDOW_MINUTES} minutes.`,
      );
    }
  }

  const editor = await findByCredentials(db, credentials);
  if (!editor) throw new ServiceError('unauthorized', 'The email or the password is wrong.');
  await db
    .update(signInAttempts)
    .set({ count: sql`${signInAttempts.count} - 1` })
    .where(inArray(signInAttempts.keyHash, [...limits.keys()]));
  return editor;
}
