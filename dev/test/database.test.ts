import { importContent } from '@periyol/backend/services/editing/importContent';
import { addEditor } from '@periyol/backend/services/editors/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { startTestBackend } from '../../backend/test/support';
import { createTestDatabase } from '../../backend/test/support/database';
import { refuseLiveDatabase } from '../database';
import { seedDatabase } from '../seed';

const addOwnEditor = ({ db }) =>
  addEditor(db, { name: 'Aylin', email: 'aylin@example.org', password: 'a secret' });

async function databaseAfter(...steps) {
  const { context, close } = await startTestBackend();
  onTestFinished(close);
  for (const step of steps) await step(context);
  return context.settings.databaseUrl;
}

test('development takes a database with no tables', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await expect(refuseLiveDatabase(url)).resolves.toBeUndefined();
});

test('development takes its own database again, also with more editors', async () => {
  await expect(refuseLiveDatabase(await databaseAfter(seedDatabase, addOwnEditor))).resolves.toBeUndefined();
});

test.each([
  ['imported the guide', importContent],
  ['added an editor', addOwnEditor],
])('development refuses a database where an operator has %s', async (_, step) => {
  await expect(refuseLiveDatabase(await databaseAfter(step))).rejects.toThrow('may be a live one');
});
