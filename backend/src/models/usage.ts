import { date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** AI answers given to one install on one Istanbul day. */
export const installUsage = pgTable(
  'install_usage',
  { installId: uuid().notNull(), day: date().notNull(), used: integer().notNull() },
  (table) => [primaryKey({ columns: [table.installId, table.day] })],
);

/** Calls to the language model from one client address, kept as a salted hash, or from `everyone`. */
export const sharedUsage = pgTable(
  'shared_usage',
  {
    day: date().notNull(),
    feature: text({ enum: ['ai', 'translate'] }).notNull(),
    caller: text().notNull(),
    used: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.feature, table.caller] })],
);

export const dailySalts = pgTable('daily_salts', { day: date().primaryKey(), salt: text().notNull() });
