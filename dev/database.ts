import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { explainError } from '@periyol/backend/core/process';
import pg from 'pg';
import { TEST_EDITOR } from './seed/testEditor';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const NO_SUCH_TABLE = '42P01';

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

async function runStatement(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement about a database from outside it. */
export async function administerDatabase(
  url: string,
  statement: (quotedName: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await runStatement(siblingDatabaseUrl(url, 'postgres'), statement(pg.escapeIdentifier(name)));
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

/** Development replaces the stored flags with invented ones, which a live server would show and push. */
export async function refuseLiveDatabase(url: string): Promise<void> {
  const found = await runStatement(
    url,
    `select where (exists (select from editions) or exists (select from editors))
       and not exists (select from editors where email = ${pg.escapeLiteral(TEST_EDITOR.email)})`,
  ).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_TABLE)) throw error;
  });
  if (!found?.rowCount) return;
  throw new Error(
    `The database at DATABASE_URL has no ${TEST_EDITOR.email}, so it may be a live one and is left alone. ` +
      'Unset DATABASE_URL, or name a new database in it.',
  );
}
