import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { standInAddresses } from '../../../dev/standIns';
import { startJobs } from '../../src/jobs';
import { pushSubscriptions } from '../../src/models/push';
import { deliverNews, undeliveredNews } from '../../src/services/push/deliver';
import { dropDeadTokens } from '../../src/services/push/subscriptions';
import { startTestBackend } from '../support';
import { addSubscribers, dawnRush } from './dawnRush';
import { greenDawn, readPage, revocation } from './days';
import { register, sharedBackend } from './support';

const backend = await sharedBackend();
const { context, standIns } = backend;
const expo = standIns.expoPush.controls;
const subscribers = async () => (await backend.db.select().from(pushSubscriptions)).map(({ token }) => token);

async function announceGreen() {
  await readPage(backend, greenDawn);
  await deliverNews(context);
}

test("a push is in the subscriber's language and expires with the window", async () => {
  await register(backend, 'one', 'tr');
  await announceGreen();
  expect(expo.sent).toMatchObject([
    { title: 'Yeşil bayrak: kalkışa izin var', ttl: 191 * 60, priority: 'high', channelId: 'balloons' },
  ]);
  expect(expo.sent[0]?.body).toContain('9 Kasım Pazartesi, 06:45–10:00');
});

test('a new token replaces the old, a reinstall takes its token over, and turning off removes it', async () => {
  const [first, second] = [randomUUID(), randomUUID()];
  await register(backend, 'old', 'en', first);
  await register(backend, 'new', 'en', first);
  await register(backend, 'new', 'en', second);
  expect(await subscribers()).toEqual(['ExponentPushToken[new]']);

  await backend.app.inject({ method: 'POST', url: '/push/unregister', payload: { installId: second } });
  expect(await subscribers()).toEqual([]);
  expect((await register(backend, 'not a token')).statusCode).toBe(400);
});

test('dead tokens are dropped, by ticket at once and by receipt later', async () => {
  for (const name of ['dead', 'uninstalled', 'alive']) await register(backend, name);
  await announceGreen();
  await dropDeadTokens(context);
  expect(await subscribers()).toHaveLength(2);

  backend.clock.advance(15 * 60_000);
  await dropDeadTokens(context);
  expect(await subscribers()).toEqual(['ExponentPushToken[alive]']);
});

test("another project's token does not hold up its batch", async () => {
  for (const name of ['foreign', 'alive']) await register(backend, name);
  await announceGreen();
  expect(expo.sent.map(({ to }) => to)).toContain('ExponentPushToken[alive]');
});

test.each([
  ['refuse', 60, 1],
  ['nonsense', 60, 1],
  ['refuse', 240, 0],
] as const)('after Expo was told to %s for %d minutes, %d push goes out', async (fault, minutes, count) => {
  await register(backend, 'one');
  standIns.expoPush.fault = fault;
  await expect(announceGreen()).rejects.toThrow('Expo push');

  standIns.expoPush.fault = 'none';
  backend.clock.advance(minutes * 60_000);
  await deliverNews(context);
  expect(expo.sent).toHaveLength(count);
});

test('a green revoked mid-send goes no further, and everyone gets the red', async () => {
  await addSubscribers(backend, 250);
  expo.beforeReply = () => readPage(backend, revocation);
  await announceGreen();
  const count = (title?: string) => expo.sent.filter((message) => message.title === title).length;
  expect([count(greenDawn.push), count(revocation.push)]).toEqual([100, 250]);
});

test('two copies running their jobs tell everyone once', { timeout: 90_000 }, async () => {
  await addSubscribers(backend, 500);
  standIns.slotAuthority.controls.page = greenDawn.page;
  const env = { ...standInAddresses(standIns), DATABASE_URL: context.settings.databaseUrl };
  const copies = await Promise.all([1, 2].map(() => startTestBackend({ now: greenDawn.at, env })));
  for (const copy of copies) onTestFinished(() => copy.close());

  await Promise.all(copies.map((copy) => startJobs(copy.context)));
  await expect.poll(() => expo.sent.length, { timeout: 60_000 }).toBeGreaterThan(0);
  await Promise.all(copies.map((copy) => deliverNews(copy.context)));

  expect(await undeliveredNews(backend.db, greenDawn.at)).toBeUndefined();
  expect([expo.sent.length, new Set(expo.sent.map(({ to }) => to)).size]).toEqual([500, 500]);
});

test(
  'when a copy is killed mid-send, nobody is missed and one batch is repeated',
  { timeout: 90_000 },
  async () => {
    expect(await dawnRush(backend, 600)).toEqual({ killedBy: 'SIGKILL', missed: 0, repeated: 100 });
  },
);
