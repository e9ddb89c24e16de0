import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { CALLS_PER_ADDRESS } from '../../src/services/allowances';
import { startTestBackend } from '../support';
import { VISITOR_BODIES } from './visitorRequests';

const backend = await startTestBackend({ env: { TRUST_PROXY: 'loopback', RATE_LIMIT_PER_MINUTE: '20' } });
const address = await backend.listen();
afterAll(() => backend.close());

/** As a proxy passes it on: whatever the caller claimed, then the address that the proxy saw. */
async function statusFor(
  address: string,
  url: string,
  payload: object | undefined = VISITOR_BODIES[url],
  claimed = 0,
) {
  const headers = { 'x-forwarded-for': `198.51.100.${claimed}, ${address}` };
  return (await backend.app.inject({ method: payload ? 'POST' : 'GET', url, headers, payload })).statusCode;
}

test.each([
  { url: '/health', limit: 20 },
  { url: '/push/register', limit: 120 },
  { url: '/route-time', limit: 240 },
  { url: '/admin/api/session', limit: 5, payload: { email: 'aylin@periyol.test', password: 'wrong' } },
])('$url allows one network $limit requests, whatever address it claims', async ({ url, limit, payload }) => {
  const statuses: number[] = [];
  for (let turn = 0; turn <= limit; turn++)
    statuses.push(await statusFor(`2001:db8:${limit}::${turn}`, url, payload, turn));
  expect(statuses.indexOf(429)).toBe(limit);
  expect(await statusFor('203.0.113.1', url, payload)).toBe(statuses[0]);
});

test("the day's allowance is each visitor's address's, not the proxy's", async () => {
  await statusFor('203.0.113.2', '/translate');
  await backend.db.execute(sql`update shared_usage set used = ${CALLS_PER_ADDRESS.translate}`);
  expect(await statusFor('203.0.113.2', '/translate')).toBe(429);
  expect(await statusFor('203.0.113.3', '/translate')).toBe(200);
});

test("a hotel's pack downloads do not take the flag from its other guests", async () => {
  const part = `/pack/parts/${'a'.repeat(64)}`;
  for (let turn = 0; turn < 20; turn++) await statusFor('203.0.113.4', part);
  expect(await statusFor('203.0.113.4', part)).toBe(429);
  expect(await statusFor('203.0.113.4', '/balloon-status')).toBe(200);
});

test.each(Object.keys(VISITOR_BODIES))(
  '%s refuses a large body that does not announce its length',
  async (url) => {
    const reply = await fetch(address + url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: new Blob([JSON.stringify('x'.repeat(65_536))]).stream(),
      duplex: 'half',
    });
    expect(await reply.json()).toMatchObject({ code: 'too_large' });
  },
);
