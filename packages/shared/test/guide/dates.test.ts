import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { istanbulDate, istanbulInstant, istanbulTime } from '../../src/rules/istanbulTime';
import { addDays, daysBetween, mayBeOutdated } from '../../src/rules/plainDate';

describe.each(['Asia/Seoul', 'America/Los_Angeles', 'Europe/Istanbul'])('on a phone in %s time', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each([
    ['2027-05-10T21:05:00Z', '2027-05-11', '00:05'],
    // Los Angeles has no 02:30 on this day.
    ['2027-03-13T23:30:00Z', '2027-03-14', '02:30'],
  ])('%s is %s %s in Cappadocia', (iso, date, time) => {
    const instant = new Date(iso);
    expect([istanbulDate(instant), istanbulTime(instant)]).toEqual([date, time]);
    expect(istanbulInstant(date, time)).toEqual(instant);
  });

  test('adding days and counting them agree', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -800, max: 800 }),
        (days) => daysBetween('2027-05-10', addDays('2027-05-10', days)) === days,
      ),
      { seed: 1 },
    );
  });
});

test.each([
  ['2027-01-07', '2028-01-07', false],
  ['2027-01-07', '2028-01-08', true],
  ['2028-02-29', '2029-02-28', false],
  ['2028-02-29', '2029-03-01', true],
])('checked on %s and read on %s, may be outdated: %s', (verifiedAt, today, outdated) => {
  expect(mayBeOutdated(verifiedAt, today)).toBe(outdated);
});
