import { readGuide } from '@periyol/content/readGuide';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { readFlags } from '../../src/services/balloons/readFlags';
import { refreshForecasts, refreshRates } from '../../src/services/forecasts/refresh';
import { lastRead } from '../../src/services/providerReads';
import type { Providers } from '../../src/services/providers';
import { publishEdition } from '../../src/services/publishEdition';
import { deliverNews } from '../../src/services/push/deliver';
import { greenDawn, readPage } from '../balloons/days';
import { startTestBackend } from '../support';
import { VISITOR_BODIES, VISITOR_TRACES } from './visitorRequests';

const backend = await startTestBackend({
  env: { LANGUAGE_MODEL_KEY: 'secret-key-1', EXPO_ACCESS_TOKEN: 'secret-key-2' },
});
const { app, context, db, standIns } = backend;
afterAll(() => backend.close());
afterEach(() => {
  for (const standIn of Object.values(standIns)) standIn.fault = 'none';
});

async function post(url: keyof typeof VISITOR_BODIES, payload: object = VISITOR_BODIES[url]) {
  const reply = await app.inject({ method: 'POST', url, payload, remoteAddress: '203.0.113.9' });
  expect([200, 502]).toContain(reply.statusCode);
  return reply.json<{ message?: string }>().message ?? 'works';
}

async function poll(provider: Parameters<typeof lastRead>[1], read: typeof readFlags) {
  await read(context);
  return (await lastRead(db, provider))?.failure ?? 'works';
}

let unseenLatitude = 38.6;

/** Each uses its provider once, and says how that went. */
const FEATURES: Record<keyof Providers, () => Promise<string>> = {
  slotAuthority: () => poll('slotAuthority', readFlags),
  openMeteo: () => poll('openMeteo', refreshForecasts),
  frankfurter: () => poll('frankfurter', refreshRates),
  async languageModel() {
    await db.execute(sql`delete from install_usage`);
    return [...new Set(await Promise.all([post('/ai'), post('/translate')]))].join();
  },
  valhalla() {
    const to = { lat: (unseenLatitude += 0.001), lon: 34.83 };
    return post('/route-time', { legs: [{ ...VISITOR_BODIES['/route-time'].legs[0], to }] });
  },
  async expoPush() {
    await db.execute(sql`update announcements set is_finished = false, sent_up_to_id = 0`);
    return deliverNews(context).then(() => 'works', String);
  },
};
const PROVIDERS = Object.keys(FEATURES) as (keyof Providers)[];
const STORED_REPLIES = [
  '/balloon-status',
  '/outlook',
  '/weather',
  '/rates',
  '/offers',
  '/pack/version',
  '/health',
];

async function expectWorking(providers: (keyof Providers)[]) {
  await Promise.all(providers.map(async (name) => expect(await FEATURES[name](), name).toBe('works')));
  for (const url of STORED_REPLIES) expect((await app.inject(url)).statusCode, url).toBe(200);
  expect(await post('/push/register')).toBe('works');
}

await publishEdition(context, { guide: await readGuide(), publishedBy: 'Test', note: '' });
await readPage(backend, greenDawn);
await expectWorking(PROVIDERS);

describe.each(PROVIDERS)('%s', (name) => {
  const standIn = standIns[name];
  const others = PROVIDERS.filter((other) => other !== name);

  test.each(['refuse', 'nonsense'] as const)('set to %s, it fails alone and then recovers', async (fault) => {
    standIn.fault = fault;
    expect(await FEATURES[name]()).not.toContain('works');
    await expectWorking(others);
    standIn.fault = 'none';
    await expectWorking([name]);
  });

  test('hanging and then dropping its connections, it holds up nothing else', async () => {
    Object.assign(standIn, { fault: 'slow', requests: [] });
    const outcome = FEATURES[name]();
    const calls = name === 'languageModel' ? 2 : 1;
    await expect.poll(() => standIn.requests.length, { timeout: 20_000 }).toBe(calls);
    await expectWorking(others);
    standIn.server.server.closeAllConnections();
    expect(await outcome).not.toContain('works');
  });
});

test('no provider is waited for without end', async () => {
  for (const name of PROVIDERS) standIns[name].fault = 'slow';
  for (const outcome of await Promise.all(PROVIDERS.map((name) => FEATURES[name]())))
    expect(outcome).toMatch(/took too long|did not answer/);
  expect((await app.inject('/health')).json()).toMatchObject({ status: 'degraded' });
});

test('those failures are logged with no text, position, address, token or key', () => {
  const log = backend.logLines.join('');
  for (const source of ['/ai', '/translate', '/route-time', 'openMeteo'])
    expect(log).toContain(`"${source}"`);
  expect(log).not.toMatch(VISITOR_TRACES);
  expect(log).not.toMatch(/secret-key|203\.0\.113\.9/);
});
