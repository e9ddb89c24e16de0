import { fileURLToPath } from 'node:url';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const CASING = 'snake_case';

/** The database, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** With these, a server that vanishes without closing its connections is noticed too. */
export function poolOptions(connectionString: string): pg.PoolConfig & { password?: never } {
  return {
    connectionString,
    connectionTimeoutMillis: 10_000,
    query_timeout: 120_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function connectDatabase(url: string, log: Logger): NodePgDatabase & { $client: pg.Pool } {
  const pool = new pg.Pool(poolOptions(url));
  // When PostgreSQL restarts, every connection emits an error, which would end the process if nobody
  // listened. The pool drops those connections and opens new ones.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'A database connection broke')),
  );
  pool.on('error', () => undefined);

  const db = drizzle({ client: pool, casing: CASING });
  // Drizzle's own never gives a connection back when BEGIN fails, so outages would use up the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    let isBroken = false;
    try {
      return await drizzle({ client, casing: CASING }).transaction(work, config);
    } catch (error) {
      isBroken = error instanceof DrizzleQueryError;
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
  return db;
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
