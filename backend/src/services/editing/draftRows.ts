import { randomUUID } from 'node:crypto';
import type { EditableCollection } from '@periyol/shared/schemas/editing';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { forgetCachedReplies } from '../../core/cachedReply';
import type { Context } from '../../core/context';
import { withLock, type Database } from '../../core/database';
import { drafts, offers } from '../../models/drafts';
import { PUBLISHING_LOCK } from '../editions';
import { buildCollections, type Collections } from './mergeGuides';

export type DraftRow = typeof drafts.$inferSelect;
export type EditingContext = Pick<Context, 'db' | 'clock' | 'settings'>;
type DraftWrite = Pick<DraftRow, 'entry' | 'position' | 'outdated'>;

/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

function tableOf(collection: EditableCollection): typeof drafts {
  return collection === 'offers' ? offers : drafts;
}

function rowAt(collection: EditableCollection, id: string): SQL | undefined {
  const table = tableOf(collection);
  return and(eq(table.collection, collection), eq(table.id, id));
}

/** One transaction, during which nobody else saves or publishes. */
export async function editAlone<T>(
  context: EditingContext,
  work: (alone: EditingContext) => Promise<T>,
): Promise<T> {
  const result = await withLock(context.db, PUBLISHING_LOCK, (db) => work({ ...context, db }));
  forgetCachedReplies(context.db);
  return result;
}

export function readRows(db: Database, collection: EditableCollection): Promise<DraftRow[]> {
  const table = tableOf(collection);
  return db.select().from(table).where(eq(table.collection, collection)).orderBy(table.position, table.id);
}

export function readGuideRows(db: Database): Promise<DraftRow[]> {
  return db.select().from(drafts).orderBy(drafts.collection, drafts.position, drafts.id);
}

export async function readRow(
  db: Database,
  collection: EditableCollection,
  id: string,
): Promise<DraftRow | undefined> {
  const [row] = await db.select().from(tableOf(collection)).where(rowAt(collection, id));
  return row;
}

export function toCollections(rows: DraftRow[]): Collections {
  return buildCollections((name) => rows.filter((row) => row.collection === name).map(({ entry }) => entry));
}

export function nextPosition(rows: DraftRow[]): number {
  return (rows.at(-1)?.position ?? -1) + 1;
}

/** A row that exists keeps its position. */
export async function writeRows(
  { db, clock }: EditingContext,
  collection: EditableCollection,
  writes: DraftWrite[],
  editedBy: string,
): Promise<void> {
  const stamp = { revision: randomUUID(), editedBy, editedAt: clock.now() };
  const rows = writes.map((write) => ({ ...write, ...stamp, collection, id: write.entry.id }));
  const table = tableOf(collection);
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insert(table)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({
        target: [table.collection, table.id],
        set: { ...stamp, entry: sql`excluded.entry`, outdated: sql`excluded.outdated` },
      });
  }
}

export async function deleteRow(db: Database, collection: EditableCollection, id: string): Promise<void> {
  await db.delete(tableOf(collection)).where(rowAt(collection, id));
}

export async function orderRows(db: Database, collection: EditableCollection, ids: string[]): Promise<void> {
  const table = tableOf(collection);
  await db
    .update(table)
    .set({ position: sql`wanted.place` })
    .from(sql`unnest(${sql.param(ids)}::text[]) with ordinality as wanted(id, place)`)
    .where(and(eq(table.collection, collection), eq(table.id, sql`wanted.id`)));
}
