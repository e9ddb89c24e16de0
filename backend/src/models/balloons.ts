import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { FlagColour, Sector } from '@periyol/shared/rules/balloons/sectors';

/** The authority overwrites its page, so this is the only record of what it said. */
export const flagPostings = pgTable(
  'flag_postings',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sector: text().$type<Sector>().notNull(),
    flag: text().$type<FlagColour>().notNull(),
    postedAt: timestamp({ withTimezone: true }).notNull(),
    validFrom: timestamp({ withTimezone: true }).notNull(),
    validUntil: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('flag_postings_valid_from').on(table.validFrom)],
);
