import { expect, onTestFinished, test } from 'vitest';
import { openDesk } from '../office/desk';
import { startTestBackend } from '../support';
import { createTestDatabase } from '../support/database';
import { startServerProcess } from '../support/serverProcess';
import { startDatabaseRelay } from './databaseRelay';
import { VISITOR_BODIES, VISITOR_TRACES } from './visitorRequests';

const PATIENTLY = { timeout: 30_000 };

async function startBehindRelay() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const relay = await startDatabaseRelay(database.url);
  const backend = await startTestBackend({ env: { DATABASE_URL: relay.url } });
  onTestFinished(backend.close, PATIENTLY.timeout);
  const post = (url: keyof typeof VISITOR_BODIES) =>
    backend.app.inject({ method: 'POST', url, payload: VISITOR_BODIES[url] });
  return { relay, backend, post };
}

test('without the database, requests get 503 and their contents stay out of the log', async () => {
  const { relay, backend, post } = await startBehindRelay();
  const desk = await openDesk(backend, 'Aylin');
  relay.cut();

  const replies = [await desk.send('GET', '/todo')];
  for (const url of ['/health', '/balloon-status', '/weather', '/offers', '/pack/version'])
    replies.push(await backend.app.inject(url));
  for (const url of ['/ai', '/translate', '/push/register', '/delete'] as const)
    replies.push(await post(url));
  for (const reply of replies) expect(reply.json(), reply.raw.req.url).toMatchObject({ code: 'unavailable' });
  expect((await post('/route-time')).statusCode).toBe(200);
  expect(backend.logLines.join('')).toContain('"route":"/delete"');
  expect(backend.logLines.join('')).not.toMatch(VISITOR_TRACES);

  relay.mend();
  await desk.get('/todo');
});

test('connections that die as a transaction begins do not use up the pool', async () => {
  const { relay, backend, post } = await startBehindRelay();
  relay.cutAt('begin');
  for (let turn = 0; turn < 12; turn++) expect((await post('/push/register')).statusCode).toBe(503);
  relay.mend();
  expect((await post('/push/register')).statusCode).toBe(200);
  expect((await backend.app.inject('/health')).statusCode).toBe(200);
});

test(
  'two copies that lose the database during a job serve and run jobs again by themselves',
  { timeout: 150_000 },
  async () => {
    const { context, standIns, close } = await startTestBackend();
    onTestFinished(close);
    const { frankfurter } = standIns;
    frankfurter.fault = 'slow';
    const relay = await startDatabaseRelay(context.settings.databaseUrl);
    const copies = [1, 2].map(() =>
      startServerProcess({ DATABASE_URL: relay.url, FRANKFURTER_URL: frankfurter.url }),
    );
    const addresses = await Promise.all(copies.map((copy) => copy.address()));
    const statuses = (path: string) =>
      Promise.all(addresses.map(async (address) => (await fetch(address + path)).status));

    frankfurter.requests.length = 0;
    await context.jobs.send({ name: 'exchange-rates' });
    await expect.poll(() => frankfurter.requests.length, PATIENTLY).toBeGreaterThan(0);
    relay.cut();
    frankfurter.fault = 'none';
    frankfurter.server.server.closeAllConnections();
    await expect.poll(() => copies.map((copy) => copy.output()).join(), PATIENTLY).toContain('A job failed');
    expect(await statuses('/health')).toEqual([503, 503]);

    relay.mend();
    await context.jobs.send({ name: 'exchange-rates' });
    await expect.poll(() => statuses('/rates'), PATIENTLY).toEqual([200, 200]);
  },
);
