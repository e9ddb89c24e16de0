import { callbackify } from 'node:util';
import type { FastifySessionObject, SessionStore } from '@fastify/session';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Session } from 'fastify';
import type { Database } from '../../core/database';
import { editorSessions } from '../../models/editors';
import { fingerprintOf } from '../editing/fingerprint';
import type { Editor } from './accounts';

declare module 'fastify' {
  interface Session {
    editor?: Editor;
  }
}

// Ids are kept hashed, so that a copy of the database signs nobody in.
function withId(id: string): SQL {
  return eq(editorSessions.idHash, fingerprintOf(id));
}

function rowOf(id: string, session: Session): typeof editorSessions.$inferInsert {
  return {
    idHash: fingerprintOf(id),
    generation: (session as FastifySessionObject).sessionId,
    editorId: session.editor?.id ?? null,
    data: session,
    expiresAt: session.cookie.expires ?? new Date(),
  };
}

/** Keeps the sessions of @fastify/session in PostgreSQL, where every backend copy sees them. */
export function createSessionStore(db: Database): SessionStore {
  return {
    get: callbackify(async (id: string) => {
      const [row] = await db.select().from(editorSessions).where(withId(id));
      return row?.data;
    }),
    set: callbackify(async (id: string, session: Session) => {
      await db.delete(editorSessions).where(lt(editorSessions.expiresAt, sql`now()`));
      await db.insert(editorSessions).values(rowOf(id, session));
    }),
    compareAndSet: callbackify(async (id: string, generation: string, session: Session) => {
      const { rowCount } = await db
        .update(editorSessions)
        .set(rowOf(id, session))
        .where(and(withId(id), eq(editorSessions.generation, generation)));
      if (!rowCount) throw Object.assign(new Error('The session has ended.'), { code: 'ENOENT' });
    }),
    destroy: callbackify(async (id: string) => {
      await db.delete(editorSessions).where(withId(id));
    }),
  };
}
