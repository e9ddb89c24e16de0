import type { Guide } from '@periyol/shared/schemas/guide';
import type { PackPart } from '@periyol/shared/schemas/pack';
import { customType, integer, json, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Photos and pack parts, under the SHA-256 of their bytes. */
export const blobs = pgTable('blobs', {
  hash: text().primaryKey(),
  contentType: text().notNull(),
  bytes: bytea().notNull(),
});

/** Rows are only ever added. The highest number is the current edition. */
export const editions = pgTable('editions', {
  number: integer().primaryKey(),
  publishedAt: timestamp({ withTimezone: true }).notNull(),
  publishedBy: text().notNull(),
  note: text().notNull(),
  // Unlike jsonb, json keeps the order of keys, which an export writes back to content/.
  guide: json().$type<Guide>().notNull(),
  packFormat: integer().notNull(),
  packParts: jsonb().$type<PackPart[]>().notNull(),
});
