import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestBackend, type TestBackend } from '../support';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
  backend.app.post('/store', ({ body }) => backend.db.execute(sql`select ${(body as string[])[0]}::text`));
  backend.app.post('/broken', ({ body }) =>
    backend.db.execute(sql`select ${(body as string[])[0]} from no_such_table`),
  );
});
afterAll(() => backend.close());

const json = { 'content-type': 'application/json' };

test.each([
  ['an unknown address', { url: '/nowhere' }, 404, 'not_found'],
  ['a malformed address', { url: '/%zz' }, 400, 'invalid_request'],
  ['broken JSON', { method: 'POST', url: '/store', headers: json, body: '{' }, 400, 'invalid_request'],
  ['a NUL character', { method: 'POST', url: '/store', body: ['a\0b'] }, 400, 'invalid_request'],
  ['a large body', { method: 'POST', url: '/store', body: ['x'.repeat(70_000)] }, 413, 'too_large'],
  [
    'an unknown body type',
    { method: 'POST', url: '/store', headers: { 'content-type': 'image/png' }, body: 'x' },
    415,
    'unsupported_type',
  ],
] as const)('%s is refused with a code and a message', async (_, request, status, code) => {
  const reply = await backend.app.inject(request);
  expect(reply.statusCode).toBe(status);
  expect(reply.json()).toEqual({ code, message: expect.any(String) });
});

test('a failure is logged without the text, position or address that came with it', async () => {
  const reply = await backend.app.inject({
    method: 'POST',
    url: '/broken?lat=38.6431',
    remoteAddress: '203.0.113.9',
    body: ['my private words'],
  });
  expect(reply.json()).toEqual({ code: 'internal', message: 'Something went wrong on the server.' });
  const log = backend.logLines.join('');
  expect(log).toContain('"route":"/broken"');
  expect(log).not.toMatch(/private words|38\.6431|203\.0\.113\.9/);
});

test('an unchanged reply is not sent twice', async () => {
  const first = await backend.app.inject('/health');
  expect(first.json()).toMatchObject({ status: 'ok', edition: null });
  const second = await backend.app.inject({
    url: '/health',
    headers: { 'if-none-match': first.headers.etag },
  });
  expect(second.statusCode).toBe(304);
});

test('OpenAPI is generated from the routes', async () => {
  const reply = await backend.app.inject('/openapi.json');
  expect(reply.json()).toHaveProperty(['paths', '/health', 'get', 'responses', '200']);
});

test.each([
  ['believes a named proxy', 'loopback', [200, 200, 429]],
  ['ignores a forwarded address by default', '', [200, 429, 429]],
])('the rate limit %s', async (_, TRUST_PROXY, expected) => {
  const limited = await startTestBackend({ env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY } });
  onTestFinished(limited.close);
  const statuses = [];
  for (const client of ['203.0.113.1', '203.0.113.2', '198.51.100.7, 203.0.113.2']) {
    const reply = await limited.app.inject({ url: '/health', headers: { 'x-forwarded-for': client } });
    statuses.push(reply.statusCode);
  }
  expect(statuses).toEqual(expected);
});
