import type { Language } from '@periyol/shared/rules/languages';
import type { FlagColour, Sector } from '@periyol/shared/rules/balloons/sectors';
import { bigint, boolean, date, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const pushSubscriptions = pgTable('push_subscriptions', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  installId: uuid().notNull().unique(),
  token: text().notNull().unique(),
  lang: text().$type<Language>().notNull(),
  /** The app registers again at every start. */
  seenAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  /** Expo's ticket for the last push, until its receipt has been read. */
  ticketId: text(),
  ticketAt: timestamp({ withTimezone: true }),
});

/** One piece of news about a morning, and how far through the subscribers it has got. */
export const announcements = pgTable('announcements', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  morning: date().notNull(),
  colours: jsonb().$type<Partial<Record<Sector, FlagColour>>>().notNull(),
  validFrom: timestamp({ withTimezone: true }).notNull(),
  validUntil: timestamp({ withTimezone: true }).notNull(),
  sentUpToId: bigint({ mode: 'number' }).notNull().default(0),
  isFinished: boolean().notNull().default(false),
});

export type Announcement = typeof announcements.$inferSelect;
