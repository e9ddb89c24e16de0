import type { Guide } from '@periyol/shared/schemas/guide';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../core/database';
import { editions } from '../models/editions';

/** An edition without its guide, which is large. */
export type Edition = Omit<typeof editions.$inferSelect, 'guide'>;

/** Held by whoever changes drafts, editions or pack parts. */
export const PUBLISHING_LOCK = 'publishing';

const { guide: guideColumn, ...editionColumns } = getTableColumns(editions);
const lastRead = new WeakMap<Database, { number: number; guide: Promise<Guide | undefined> }>();

/** Newest first. */
export function listEditions(db: Database, limit = 500): Promise<Edition[]> {
  return db.select(editionColumns).from(editions).orderBy(desc(editions.number)).limit(limit);
}

export async function currentEdition(db: Database): Promise<Edition | undefined> {
  return (await listEditions(db, 1))[0];
}

export async function editionGuide(db: Database, number: number): Promise<Guide | undefined> {
  const [edition] = await db.select({ guide: guideColumn }).from(editions).where(eq(editions.number, number));
  return edition?.guide;
}

/** The published guide. It is the same object until the next edition, so callers must not change it. */
export async function currentGuide(db: Database): Promise<Guide | undefined> {
  const edition = await currentEdition(db);
  if (!edition) return undefined;
  const kept = lastRead.get(db);
  if (kept?.number === edition.number) return kept.guide;

  const guide = editionGuide(db, edition.number);
  lastRead.set(db, { number: edition.number, guide });
  guide.catch(() => lastRead.delete(db));
  return guide;
}
