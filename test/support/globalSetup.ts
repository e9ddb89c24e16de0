import { startTestBackend } from '../../backend/test/support';
import { createTestDatabase } from '../../backend/test/support/database';
import { buildBackOffice } from '../../dev/backOffice';
import { repositoryPath } from '../../dev/expo';
import { seedDatabase } from '../../dev/seed';
import { prepareTiles } from '../../dev/tiles';
import { serveApp } from './webBuild';

async function seed(DATABASE_URL: string) {
  const TILES_DIR = repositoryPath('.cache/test-tiles');
  await prepareTiles({ folder: TILES_DIR });
  const backend = await startTestBackend({ env: { DATABASE_URL, TILES_DIR } });
  await seedDatabase(backend.context).finally(backend.close);
}

/** Builds what all tests share: the app, the back office, and a seeded database for each test to copy. */
export default async function globalSetup() {
  const app = process.env.E2E_APP_URL ? undefined : await serveApp();
  if (app) await buildBackOffice();
  const template = await createTestDatabase();
  const tearDown = () => Promise.all([template.drop(), app?.close()]);
  try {
    await seed(template.url);
  } catch (error) {
    await tearDown();
    throw error;
  }
  process.env.E2E_APP_URL ||= app?.url;
  process.env.E2E_TEMPLATE = template.name;
  return tearDown;
}
