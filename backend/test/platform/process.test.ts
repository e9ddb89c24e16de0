import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { administerDatabase } from '../../../dev/database';
import { startStandIn } from '../../../dev/standIns/frame';
import { readSettings } from '../../src/core/settings';
import { startJobs } from '../../src/jobs';
import { startTestBackend } from '../support';
import { createTestDatabase } from '../support/database';
import { startServerProcess } from '../support/serverProcess';

const LEG = { from: { lat: 38.64, lon: 34.83 }, to: { lat: 38.65, lon: 34.83 }, mode: 'walk' };

async function emptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

test('no outside service has a default address, and empty settings count as unset', () => {
  const settings = readSettings({ DATABASE_URL: 'postgresql:///periyol', PORT: '', VALHALLA_URL: ' ' });
  const addresses = Object.entries(settings).filter(([name, value]) => name.endsWith('Url') && value);
  expect(addresses).toEqual([['databaseUrl', 'postgresql:///periyol']]);
  expect(settings).toMatchObject({ host: '127.0.0.1', port: 8080, trustedProxies: [] });
});

test('bad settings stop the server with their names', async () => {
  const { child, output } = startServerProcess({
    FRANKFURTER_URL: 'http://me:secret@localhost',
    VALHALLA_URL: 'localhost:8002',
  });
  const [exitCode] = await once(child, 'close');
  expect(exitCode).toBe(1);
  expect(output()).toMatch(/DATABASE_URL[^]*FRANKFURTER_URL[^]*VALHALLA_URL/);
  expect(output()).not.toContain('secret');
});

test('three copies can start at once on an empty database', async () => {
  const env = { DATABASE_URL: (await emptyDatabase()).url };
  const copies = await Promise.all([1, 2, 3].map(() => startTestBackend({ env })));
  for (const copy of copies) onTestFinished(copy.close);
  await Promise.all(copies.map(({ context }) => startJobs(context)));
  for (const { app } of copies) expect((await app.inject('/health')).statusCode).toBe(200);
});

test('the server says when it has lost the database, and recovers by itself', async () => {
  const { url, name } = await emptyDatabase();
  const address = await startServerProcess({ DATABASE_URL: url }).address();

  await administerDatabase(url, (quoted) => `alter database ${quoted} allow_connections false`);
  await administerDatabase(
    url,
    () =>
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = user`,
  );
  await expect
    .poll(async () => (await fetch(`${address}/health`)).json(), { timeout: 20_000 })
    .toMatchObject({ code: 'unavailable' });

  await administerDatabase(url, (quoted) => `alter database ${quoted} allow_connections true`);
  await expect.poll(async () => (await fetch(`${address}/health`)).status, { timeout: 20_000 }).toBe(200);
});

test('shutdown finishes the request in flight', async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const valhalla = await startStandIn((server) => void server.post('/route', () => released), {});
  onTestFinished(() => valhalla.server.close());
  const server = startServerProcess({
    DATABASE_URL: (await emptyDatabase()).url,
    VALHALLA_URL: valhalla.url,
  });
  const address = await server.address();
  const exited = once(server.child, 'exit');

  const reply = fetch(`${address}/route-time`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ legs: [LEG] }),
  });
  await expect.poll(() => valhalla.requests.length, { timeout: 20_000 }).toBe(1);
  server.child.kill('SIGTERM');
  const isServing = () =>
    fetch(`${address}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isServing, { timeout: 20_000 }).toBe(false);
  release({ trip: { summary: { time: 900, length: 1.2 } } });

  expect(await (await reply).json()).toEqual({ legs: [{ minutes: 15, km: 1.2 }] });
  expect(await exited).toEqual([0, null]);
});
