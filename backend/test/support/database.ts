import { randomUUID } from 'node:crypto';
import {
  administerDatabase,
  developmentDatabaseUrl,
  ensureDatabase,
  siblingDatabaseUrl,
} from '../../../dev/database';
import { loadEnvironment } from '../../src/core/process';

/** An empty database on the development server. Only the server's address is taken from .env. */
export async function createTestDatabase() {
  loadEnvironment();
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), `periyol_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(url);
  return { url, drop: () => administerDatabase(url, (name) => `drop database ${name} with (force)`) };
}
