import type { EditableCollection, Entry, OutdatedTranslation } from '@periyol/shared/schemas/editing';
import type { Guide } from '@periyol/shared/schemas/guide';
import { integer, json, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const editedColumns = {
  collection: text().$type<EditableCollection>().notNull(),
  id: text().notNull(),
  position: integer().notNull(),
  // json keeps the schema's order of fields, which is the order that changes are listed in.
  entry: json().$type<Entry>().notNull(),
  /** New at every save, so that a save based on an older one is noticed. */
  revision: uuid().notNull(),
  outdated: jsonb().$type<OutdatedTranslation[]>().notNull(),
  editedBy: text().notNull(),
  editedAt: timestamp({ withTimezone: true }).notNull(),
};

/** The guide as it would be published next. */
export const drafts = pgTable<string, typeof editedColumns>('drafts', editedColumns, (table) => [
  primaryKey({ columns: [table.collection, table.id] }),
]);

/** Edited exactly as drafts are, but read by the app as they stand. */
export const offers = pgTable<string, typeof editedColumns>('offers', editedColumns, (table) => [
  primaryKey({ columns: [table.collection, table.id] }),
]);

/** content/ as it was last imported, in one row. Whatever differs from it is editors' work. */
export const importedContent = pgTable('imported_content', { guide: json().$type<Guide>().notNull() });
