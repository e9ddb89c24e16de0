import { randomBytes } from 'node:crypto';
import type { Database } from '../core/database';
import { secrets } from '../models/secrets';

/** A random secret that all backend copies agree on, made on first use so that there is no default. */
export async function sharedSecret(db: Database, purpose: string): Promise<string> {
  const value = randomBytes(32).toString('hex');
  const [kept] = await db
    .insert(secrets)
    .values({ purpose, value })
    .onConflictDoUpdate({ target: secrets.purpose, set: { purpose } })
    .returning();
  return kept?.value ?? value;
}
