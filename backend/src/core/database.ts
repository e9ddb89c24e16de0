import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The database, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(url: string, log: Logger): NodePgDatabase & { $client: pg.Pool } {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true });
  // When PostgreSQL restarts, every connection emits an error, which would end the process if nobody
  // listened. The pool drops those connections and opens new ones.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection broke')),
  );
  pool.on('error', () => undefined);
  return drizzle({ client: pool, casing: 'snake_case' });
}

export function migrateDatabase(db: NodePgDatabase): Promise<void> {
  return migrate(db, { migrationsFolder: MIGRATIONS });
}

/** Runs `work` in a transaction that only one backend copy at a time can have under this name. */
export function withLock<T>(db: Database, name: string, work: (tx: Database) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${name}))`);
    return work(tx);
  });
}
