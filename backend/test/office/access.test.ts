import { HOUR_MS, MINUTE_MS } from '@periyol/shared/rules/plainDate';
import Fastify, { type InjectOptions } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { adminRouter } from '../../src/api/admin';
import { editors, editorSessions } from '../../src/models/editors';
import { listEditors, removeEditor, setPassword } from '../../src/services/editors/accounts';
import { startTestBackend } from '../support';
import { openDesk, PASSWORD, refusalOf, trySignIn } from './desk';

const backend = await startTestBackend({ env: { TRUST_PROXY: 'loopback' } });
const editorsAtStart = await listEditors(backend.db);
afterAll(() => backend.close());
beforeEach(() => backend.clock.advance(HOUR_MS));

async function guardedRoutes() {
  const routes: { method: InjectOptions['method']; url: string }[] = [];
  const app = Fastify().withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.addHook('onRoute', ({ method, url }) => {
    for (const one of [method].flat()) routes.push({ method: one as InjectOptions['method'], url });
  });
  await adminRouter(app, backend.context);
  await app.close();

  const open = /^(POST \/admin\/api\/session|(GET|HEAD) \/admin(\/\*?)?)$/;
  return routes
    .filter(({ method, url }) => !open.test(`${method} ${url}`))
    .map(({ method, url }) => ({ method, url: url.replace(':collection', 'places').replace(/:\w+/g, '1') }));
}

test('a new database has no editor', () => {
  expect(editorsAtStart).toEqual([]);
});

test('every route in the admin route table refuses a stranger', async () => {
  const routes = await guardedRoutes();
  expect(routes.length).toBeGreaterThan(20);
  for (const route of routes) {
    for (const headers of [{}, { cookie: 'periyol_editor=made.up', 'csrf-token': 'made-up' }]) {
      expect((await backend.app.inject({ ...route, headers })).statusCode, route.url).toBe(401);
    }
  }
});

test("every write needs the session's own token, and must come from the site itself", async () => {
  const { headers } = await openDesk(backend, 'Aylin');
  const other = await openDesk(backend, 'Baran');
  const attempts = [
    { cookie: headers.cookie },
    { ...other.headers, cookie: headers.cookie },
    { ...headers, 'sec-fetch-site': 'cross-site' },
  ];
  for (const route of await guardedRoutes()) {
    if (route.method === 'GET' || route.method === 'HEAD') continue;
    for (const attempt of attempts) {
      expect((await backend.app.inject({ ...route, headers: attempt })).statusCode, route.url).toBe(403);
    }
  }
  const fromElsewhere = await trySignIn(backend, other.email, PASSWORD, {
    headers: { 'sec-fetch-site': 'cross-site' },
  });
  expect(fromElsewhere.statusCode).toBe(403);
});

test('the cookie is hidden from scripts and other sites, and secure behind HTTPS', async () => {
  const { email } = await openDesk(backend, 'Defne');
  const response = await trySignIn(backend, ` ${email.toUpperCase()}`, PASSWORD, {
    headers: { 'x-forwarded-proto': 'https' },
  });
  expect(response.cookies).toMatchObject([
    { httpOnly: true, sameSite: 'Strict', secure: true, path: '/admin/api' },
  ]);

  const stored = JSON.stringify([
    await backend.db.select().from(editors),
    await backend.db.select().from(editorSessions),
  ]);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
});

test('a session works on a second backend copy', async () => {
  const { headers } = await openDesk(backend, 'Ece');
  const copy = await startTestBackend({ env: { DATABASE_URL: backend.context.settings.databaseUrl } });
  onTestFinished(() => copy.close());
  expect((await copy.app.inject({ url: '/admin/api/session', headers })).json()).toMatchObject({
    name: 'Ece',
  });
});

test('signing out, removal, a new password and twelve hours each end a session', async () => {
  const leaving = await openDesk(backend, 'Fatma');
  const removed = await openDesk(backend, 'Gizem');
  const reset = await openDesk(backend, 'Hakan');
  const idle = await openDesk(backend, 'Irmak');
  expect((await leaving.send('DELETE', '/session')).statusCode).toBe(204);
  await removeEditor(backend.db, removed.email);
  await setPassword(backend.db, { email: reset.email, password: 'another long password' });

  for (const desk of [leaving, removed, reset])
    expect((await desk.send('GET', '/session')).statusCode).toBe(401);
  expect((await trySignIn(backend, reset.email, 'another long password')).statusCode).toBe(200);
  expect((await idle.send('GET', '/session')).statusCode).toBe(200);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 12 * HOUR_MS + MINUTE_MS });
  onTestFinished(() => void vi.useRealTimers());
  expect((await idle.send('GET', '/session')).statusCode).toBe(401);
});

test('five wrong passwords, even sent at once, lock one address out for fifteen minutes', async () => {
  const { email } = await openDesk(backend, 'Jale');
  const replies = await Promise.all(Array.from({ length: 8 }, () => trySignIn(backend, email, 'wrong')));
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([
    401, 401, 401, 401, 401, 429, 429, 429,
  ]);
  expect(refusalOf(await trySignIn(backend, email, PASSWORD))).toMatch(/^429 Too many wrong attempts/);
  expect((await trySignIn(backend, email, PASSWORD, { remoteAddress: '192.0.2.7' })).statusCode).toBe(200);

  backend.clock.advance(15 * MINUTE_MS);
  expect((await trySignIn(backend, email, PASSWORD)).statusCode).toBe(200);
});

test('an unknown email is refused in the same words as a wrong password', async () => {
  const { email } = await openDesk(backend, 'Kaan');
  expect(refusalOf(await trySignIn(backend, 'nobody@periyol.test', PASSWORD))).toBe(
    refusalOf(await trySignIn(backend, email, 'wrong')),
  );
});
