import { DAY_MS } from '@periyol/shared/rules/plainDate';
import { and, eq, gte, lte, max, notInArray } from 'drizzle-orm';
import { withLock, type Database } from '../../core/database';
import { blobs, editions } from '../../models/editions';
import { PUBLISHING_LOCK } from '../editions';
import { PART_CONTENT_TYPE } from './archive';

/** How long after its edition is replaced a download can still finish. */
const GRACE_MS = 7 * DAY_MS;

async function partsServedSince(db: Database, since: Date): Promise<string[]> {
  const [liveThen] = await db
    .select({ number: max(editions.number) })
    .from(editions)
    .where(lte(editions.publishedAt, since));
  const served = await db
    .select({ parts: editions.packParts })
    .from(editions)
    .where(gte(editions.number, liveThen?.number ?? 0));
  return [...new Set(served.flatMap(({ parts }) => parts.map(({ hash }) => hash)))];
}

/** Guides and photos stay, and restoring an edition builds its parts from them again. */
export function removeOldParts(db: Database, now: Date): Promise<void> {
  // A publication under way may be counting on an old part that has the same bytes as its own.
  return withLock(db, PUBLISHING_LOCK, async (tx) => {
    const kept = await partsServedSince(tx, new Date(now.getTime() - GRACE_MS));
    await tx.delete(blobs).where(and(eq(blobs.contentType, PART_CONTENT_TYPE), notInArray(blobs.hash, kept)));
  });
}
