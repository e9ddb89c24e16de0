import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@periyol/shared/rules/plainDate';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expireOldData } from '../../src/jobs/expiry';
import { importContent } from '../../src/services/editing/importContent';
import { startTestBackend } from '../support';
import { tablesMentioning } from './tablesMentioning';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
  await importContent(backend.context);
});
afterAll(() => backend.close());

const post = (url, payload) => backend.app.inject({ method: 'POST', url, payload });

async function busyInstall(installId = randomUUID()) {
  await post('/push/register', {
    installId,
    token: `ExponentPushToken[${installId.slice(0, 8)}]`,
    lang: 'en',
  });
  await post('/ai', { installId, message: 'What is in Göreme?', lang: 'en', turns: [] });
  return installId;
}

test('a deletion empties every table that knows installs, and leaves other installs alone', async () => {
  const [leaving, staying] = [await busyInstall(), await busyInstall()];
  const { rows } = await backend.db.execute(
    sql`select table_name from information_schema.columns where column_name = 'install_id' order by 1`,
  );
  const installTables = rows.map((row) => row.table_name);
  expect(await tablesMentioning(backend.db, leaving)).toEqual(installTables);

  expect((await post('/delete', { installId: leaving.toUpperCase() })).json()).toEqual({ deleted: true });

  expect(await tablesMentioning(backend.db, leaving)).toEqual([]);
  expect(await tablesMentioning(backend.db, staying)).toEqual(installTables);
});

test('an unknown install gets the same answer, and a malformed id is refused', async () => {
  expect((await post('/delete', { installId: randomUUID() })).json()).toEqual({ deleted: true });
  expect((await post('/delete', { installId: 'everyone' })).statusCode).toBe(400);
});

test('an install is forgotten after 90 idle days, and one seen meanwhile is kept', async () => {
  const [idle, active] = [await busyInstall(), await busyInstall()];
  backend.clock.advance(89 * DAY_MS);
  await busyInstall(active);
  await expireOldData(backend.context);
  expect(await tablesMentioning(backend.db, idle)).toEqual(['push_subscriptions']);

  backend.clock.advance(2 * DAY_MS);
  await expireOldData(backend.context);
  expect(await tablesMentioning(backend.db, idle)).toEqual([]);
  expect(await tablesMentioning(backend.db, active)).toEqual(['push_subscriptions']);
});
