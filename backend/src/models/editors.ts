import type { Session } from 'fastify';
import { integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const editors = pgTable('editors', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
});

export const editorSessions = pgTable('editor_sessions', {
  idHash: text().primaryKey(),
  generation: text().notNull(),
  editorId: uuid().references(() => editors.id, { onDelete: 'cascade' }),
  data: jsonb().$type<Session>().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const signInAttempts = pgTable('sign_in_attempts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  since: timestamp({ withTimezone: true }).notNull(),
});
