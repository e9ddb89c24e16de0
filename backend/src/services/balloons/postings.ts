import { istanbulInstant } from '@periyol/shared/rules/istanbulTime';
import { addDays, type PlainDate } from '@periyol/shared/rules/plainDate';
import { and, desc, eq, gte, lt } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../core/database';
import { flagPostings } from '../../models/balloons';
import type { SectorPosting } from './parseFlagPage';

const { id, sector, flag, postedAt, validFrom, validUntil } = flagPostings;
const postingColumns = { sector, flag, postedAt, validFrom, validUntil };

/** Those whose window opens from the first date to the last, in the order seen. */
export function postingsBetween(db: Database, first: PlainDate, last: PlainDate): Promise<SectorPosting[]> {
  const [from, until] = [istanbulInstant(first, '00:00'), istanbulInstant(addDays(last, 1), '00:00')];
  return db
    .select(postingColumns)
    .from(flagPostings)
    .where(and(gte(validFrom, from), lt(validFrom, until)))
    .orderBy(id);
}

/** Compared with the sector's last one only, so that a slip which the authority undoes is undone here too. */
export async function keepIfNew(db: Database, posting: SectorPosting): Promise<void> {
  const [last] = await db
    .select(postingColumns)
    .from(flagPostings)
    .where(eq(sector, posting.sector))
    .orderBy(desc(id))
    .limit(1);
  if (!isDeepStrictEqual(last, posting)) await db.insert(flagPostings).values(posting);
}
