import { randomUUID } from 'node:crypto';
import {
  administerDatabase,
  developmentDatabaseUrl,
  ensureDatabase,
  siblingDatabaseUrl,
} from '../../../dev/database';
import { loadEnvironment } from '../../src/core/process';

/** A new database on the development server: empty, or a copy of the one named. */
export async function createTestDatabase(template?: string) {
  loadEnvironment();
  const name = `periyol_test_${randomUUID().slice(0, 8)}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  if (template) await administerDatabase(url, (quoted) => `create database ${quoted} template ${template}`);
  else await ensureDatabase(url);

  const drop = (options: string) => administerDatabase(url, (quoted) => `drop database ${quoted} ${options}`);
  // Forcing fails for an ordinary user while autovacuum is at work, which a plain drop stops by itself.
  return { name, url, drop: () => drop('with (force)').catch(() => drop('')) };
}
