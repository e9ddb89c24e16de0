import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export type PolledProvider = 'slotAuthority' | 'openMeteo' | 'frankfurter';

export const providerReadLog = pgTable('provider_reads', {
  provider: text().$type<PolledProvider>().primaryKey(),
  attemptedAt: timestamp({ withTimezone: true }).notNull(),
  succeededAt: timestamp({ withTimezone: true }),
  /** Both are null once a later read succeeds. */
  failedAt: timestamp({ withTimezone: true }),
  failure: text(),
});
