import { randomUUID } from 'node:crypto';
import { ne } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dailySalts, installUsage, sharedUsage } from '../../src/models/usage';
import { CALLS_PER_ADDRESS, forgetPastUsage } from '../../src/services/allowances';
import { startToolsBackend } from './support';

const CEILING = 25;
const { backend, model, ask, translate } = await startToolsBackend({
  AI_DAILY_CEILING: `${CEILING}`,
  TRANSLATE_DAILY_CEILING: `${CEILING}`,
});
const { db, clock } = backend;
const FEATURES = [
  { feature: 'ai', call: ask },
  { feature: 'translate', call: translate },
] as const;
const isAddress = ne(sharedUsage.caller, 'everyone');

const outcome = async (response: ReturnType<typeof ask>) =>
  (await response).json<{ code?: string }>().code ?? 'ok';
const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

test('50 simultaneous messages from one install give exactly 20 answers', async () => {
  const installId = randomUUID();
  const responses = await Promise.all(times(50, () => ask({ installId })));
  const bodies = (status: number) =>
    responses
      .filter(({ statusCode }) => statusCode === status)
      .map((each) => each.json<{ remaining: number }>());
  expect(
    bodies(200)
      .map(({ remaining }) => remaining)
      .sort((a, b) => a - b),
  ).toEqual(times(20, Number));
  expect(bodies(429)).toMatchObject(times(30, () => ({ code: 'daily_limit' })));
  expect(model.requests).toHaveLength(20);
  expect(await outcome(ask({ installId: installId.toUpperCase() }))).toBe('daily_limit');
  expect(await outcome(ask())).toBe('ok');
});

test('a failed answer costs the visitor nothing, and the operator only what the model worked on', async () => {
  const installId = randomUUID();
  model.fault = 'refuse';
  expect(await outcome(ask({ installId }))).toBe('upstream_failed');
  model.fault = 'none';
  model.controls.reply = { content: '{"answer": "It is', finishReason: 'length' };
  expect(await outcome(ask({ installId }))).toBe('upstream_failed');
  model.controls.reply = null;
  expect((await ask({ installId })).json()).toMatchObject({ remaining: 19 });
  await forgetPastUsage(db, clock.now());
  expect(await db.select().from(sharedUsage)).toMatchObject([{ used: 2 }, { used: 2 }]);
});

test.each(FEATURES)(
  'new install ids do not get past the limit of an address: $feature',
  async ({ feature, call }) => {
    await call({}, '2001:db8:0:1::1');
    await db
      .update(sharedUsage)
      .set({ used: CALLS_PER_ADDRESS[feature] - 1 })
      .where(isAddress);
    expect(await outcome(call({}, '2001:db8:0:1::2'))).toBe('ok');
    expect(await outcome(call({}, '2001:db8:0:1:ffff::3'))).toBe('address_limit');
    expect(await outcome(call({}, '2001:db8:0:2::1'))).toBe('ok');
  },
);

test.each(FEATURES)('new addresses do not get past the daily ceiling: $feature', async ({ call }) => {
  const outcomes = await Promise.all(times(CEILING + 5, (index) => outcome(call({}, `198.51.100.${index}`))));
  expect(outcomes.sort()).toEqual([...times(CEILING, () => 'ok'), ...times(5, () => 'service_limit')]);
});

test('the day turns at midnight in Istanbul, and takes its counts, hashes and salt with it', async () => {
  const installId = randomUUID();
  const askAndTidy = async (instant: string) => {
    clock.set(instant);
    expect((await ask({ installId })).json()).toMatchObject({ remaining: 19 });
    await forgetPastUsage(db, clock.now());
    return db.select({ hash: sharedUsage.caller }).from(sharedUsage).where(isAddress);
  };
  const before = await askAndTidy('2027-08-01T20:59:59Z');
  const after = await askAndTidy('2027-08-01T21:00:00Z');
  expect([before.length, after.length]).toEqual([1, 1]);
  expect(after).not.toEqual(before);
  expect(await db.select().from(dailySalts)).toMatchObject([{ day: '2027-08-02' }]);
  expect(await db.select().from(installUsage)).toMatchObject([{ day: '2027-08-02' }]);
});
