import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { explainError } from '@periyol/backend/core/process';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or else the local server as the current user: by its socket if it has one, or by TCP. */
export function developmentDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPORT = '5432' } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const query = new URLSearchParams({
    host: PGHOST ?? socket ?? 'localhost',
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///periyol_dev?${query.toString()}`;
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement about a database from outside it. */
export function administerDatabase(url: string, statement: (quotedName: string) => string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  return runStatement(siblingDatabaseUrl(url, 'postgres'), statement(pg.escapeIdentifier(name)));
}

async function createIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await administerDatabase(url, (name) => `create database ${name} template template0 encoding 'UTF8'`);
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await createIfMissing(url);
  } catch (cause) {
    throw new Error(
      `PostgreSQL cannot be used (${explainError(cause)}). ` +
        'Start it, or set DATABASE_URL in .env to a server and a user who may create databases.',
      { cause },
    );
  }
}
