import { flagHeadline } from '@periyol/shared/rules/balloons/flagHeadline';
import { sectorRecord } from '@periyol/shared/rules/balloons/sectorRecord';
import type { BalloonStatus } from '@periyol/shared/schemas/balloons';
import { expect, test } from 'vitest';
import { MAINTENANCE_PAGE } from '../../../dev/standIns/flagPage';
import { isFlagReadDue } from '../../src/services/balloons/readFlags';
import { deliverNews } from '../../src/services/push/deliver';
import { greenDawn, KINDS_OF_DAY, readPage } from './days';
import { register, sharedBackend } from './support';

const backend = await sharedBackend();
const status = async (query = '') =>
  (await backend.app.inject(`/balloon-status${query}`)).json<BalloonStatus[]>();

test.each(Object.entries(KINDS_OF_DAY))('from page to flag and push: %s', async (_, sightings) => {
  await register(backend, 'visitor');
  for (const sighting of sightings) {
    for (const expectedPushes of [sighting.push ? [sighting.push] : [], []]) {
      await readPage(backend, sighting);
      await deliverNews(backend.context);
      expect(backend.standIns.expoPush.controls.sent.splice(0).map(({ title }) => title)).toEqual(
        expectedPushes,
      );
    }
    expect((await status()).map(({ flag }) => flag)).toEqual(sighting.flags);
  }
});

test('a green morning stays green in the history, and an unrecorded one stays unknown', async () => {
  for (const sighting of KINDS_OF_DAY['a green morning and its routine red'] ?? [])
    await readPage(backend, sighting);
  backend.clock.set('2026-10-25T04:00:00Z');

  const [today] = await status();
  expect(today?.flag).toBe('unknown');
  expect(today?.history).toHaveLength(14);
  expect(today?.history.slice(-2)).toEqual([
    { date: '2026-10-23', flag: 'green' },
    { date: '2026-10-24', flag: 'unknown' },
  ]);
  expect((await status('?date=2026-10-23'))[0]?.postings.map(({ flag }) => flag)).toEqual(['green', 'red']);
});

test('a colour changed and changed back under one posting time follows the page', async () => {
  for (const colour of ['green', 'red', 'green']) {
    await readPage(backend, {
      ...greenDawn,
      page: greenDawn.page.replaceAll('green-flag', `${colour}-flag`),
    });
    const records = (await status()).map((row) => sectorRecord(row, greenDawn.at));
    expect(flagHeadline(records).posting?.flag).toBe(colour);
  }
});

test('an unreadable page shows in the log and in /health, and gives no flag', async () => {
  await readPage(backend, { at: greenDawn.at, page: MAINTENANCE_PAGE });
  expect((await status())[0]).toMatchObject({ flag: 'unknown', checkedAt: null, postings: [] });
  expect(backend.logLines.at(-1)).toContain('card for sector A');
  expect((await backend.app.inject('/health')).body).toMatch(/degraded.*card for sector A/);

  await readPage(backend, greenDawn);
  expect((await backend.app.inject('/health')).json()).toMatchObject({ status: 'ok' });
});

test.each([
  ['06:00', 1, false],
  ['06:20', 1, true],
  ['10:58', 1, true],
  ['11:00', 9, false],
  ['11:00', 10, true],
])('after a read at %s, whether one is due %d minutes later is %s', async (time, minutes, isDue) => {
  await readPage(backend, { ...greenDawn, at: new Date(`2026-11-09T${time}:00+03:00`) });
  backend.clock.advance(minutes * 60_000);
  expect(await isFlagReadDue(backend.context)).toBe(isDue);
});

test.each(['2026-02-30', 'tomorrow', '0000-01-01', '9999-12-31', ''])(
  'the date "%s" is refused',
  async (date) => {
    expect((await backend.app.inject(`/balloon-status?date=${date}`)).statusCode).toBe(400);
  },
);
