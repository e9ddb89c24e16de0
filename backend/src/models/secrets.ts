import { pgTable, text } from 'drizzle-orm/pg-core';

export const secrets = pgTable('secrets', {
  purpose: text().primaryKey(),
  value: text().notNull(),
});
