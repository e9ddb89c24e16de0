import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { morningFlag, type Posting } from '../src/rules/balloons/balloonFlag';
import { comingEvenings } from '../src/rules/balloons/eveningAlerts';
import { flagHeadline } from '../src/rules/balloons/flagHeadline';
import { istanbulDate, istanbulTime } from '../src/rules/istanbulTime';
import { FLAG_COLOURS, type FlagColour } from '../src/rules/balloons/sectors';

/** Istanbul time in November 2026, on the 9th unless a day is given. The sun rises at 07:16. */
const at = (text: string) => {
  const [time, day = '09'] = text.split(' ').reverse();
  return new Date(`2026-11-${day}T${time}:00+03:00`);
};
const post = (flag: FlagColour, posted: string, from: string, until: string): Posting => ({
  flag,
  postedAt: at(posted),
  validFrom: at(from),
  validUntil: at(until),
});
const record = (postings: Posting[], now: string, checked = now) => ({
  postings,
  now: at(now),
  checkedAt: at(checked),
});

const yesterdaysGreen = post('green', '08 06:39', '08 06:45', '08 10:00');
const yesterdaysRed = post('red', '08 10:15', '08 10:30', '08 17:35');
const advanceRed = post('red', '08 12:01', '06:45', '17:35');
const green = post('green', '06:39', '06:45', '10:00');
const yellow = post('yellow', '06:35', '06:45', '08:30');
const lateGreen = post('green', '08:30', '08:35', '10:30');
const closingRed = post('red', '10:15', '10:30', '17:35');
const revokingRed = post('red', '08:45', '09:00', '17:35');
const tomorrowsRed = post('red', '12:11', '10 06:45', '10 17:35');

describe.each(['Asia/Seoul', 'America/Los_Angeles', 'Europe/Istanbul'])('on a phone in %s', (zone) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  test('the zone is in force', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });

  test.each([
    ['no posting', [], '07:00', 'unknown', 'unknown'],
    ['a posting 30 hours old', [yesterdaysGreen], '12:39', 'unknown', 'unknown'],
    ["yesterday's green, under 24 hours old", [yesterdaysGreen], '06:00', 'pending', 'pending'],
    ["yesterday's closing red", [yesterdaysRed], '06:30', 'pending', 'pending'],
    ['an advance red before five', [advanceRed], '04:59', 'pending', 'postedToday'],
    ['an advance red from five', [advanceRed], '05:00', 'red', 'refused'],
    ['a green about to open', [green], '06:40', 'green', 'postedToday'],
    ['an open green', [green], '06:52', 'green', 'permitted'],
    ['the routine red after a green', [green, closingRed], '10:40', 'green', 'wasPermitted'],
    ['a red that opens as the green ends', [lateGreen, closingRed], '10:20', 'green', 'permitted'],
    ['a revoked green', [green, revokingRed], '08:50', 'red', 'refused'],
    ['a hold', [yellow], '07:00', 'yellow', 'held'],
    ['a hold that ends in red', [yellow, revokingRed], '09:00', 'red', 'refused'],
    [
      'a hold, a green and the routine red',
      [yellow, lateGreen, closingRed],
      '12:00',
      'green',
      'wasPermitted',
    ],
    ['only a closing red', [closingRed], '10:40', 'unknown', 'notRecorded'],
    ["tomorrow's red", [green, closingRed, tomorrowsRed], '13:00', 'green', 'postedTomorrow'],
  ])('%s', (_, postings, now, flag, kind) => {
    expect(morningFlag(record(postings, now))).toBe(flag);
    expect(flagHeadline([record(postings, now)]).kind).toBe(kind);
  });

  test('nothing is pending on a page unread for over an hour', () => {
    expect(morningFlag(record([yesterdaysRed], '07:01', '06:00'))).toBe('unknown');
  });

  test.each(['07:03', '10:30'])('a green last read at 06:52 is only "last seen" at %s', (now) => {
    expect(flagHeadline([record([green], now, '06:52')]).kind).toBe('lastSeen');
  });

  test('differing sectors get no single colour', () => {
    expect(flagHeadline([record([green], '07:00'), record([yellow], '07:00')])).toEqual({ kind: 'mixed' });
  });

  test('update times read in Istanbul time, across midnight too', () => {
    const shown = (iso: string) => `${istanbulDate(new Date(iso))} ${istanbulTime(new Date(iso))}`;
    expect(shown('2027-05-10T16:00:00Z')).toBe('2027-05-10 19:00');
    expect(shown('2027-05-10T21:05:00Z')).toBe('2027-05-11 00:05');
  });

  test('evening alerts fall at 17:00 UTC and never in the past', () => {
    const [first] = comingEvenings(new Date('2027-05-09T17:00:00Z'));
    expect(first).toEqual({ at: new Date('2027-05-10T17:00:00Z'), morning: '2027-05-11' });
  });
});

describe('for any postings', () => {
  const minutesAfter = (start: string, minutes: number) => new Date(at(start).getTime() + minutes * 60_000);
  const postingsOn = (day: string) =>
    fc
      .uniqueArray(fc.tuple(fc.nat(600), fc.constantFrom(...FLAG_COLOURS), fc.nat(30), fc.nat(300)), {
        selector: ([posted]) => posted,
        maxLength: 5,
      })
      .map((rows) =>
        rows.map(([posted, flag, lead, length]) => ({
          flag,
          postedAt: minutesAfter(`${day} 05:00`, posted),
          validFrom: minutesAfter(`${day} 05:00`, posted + lead),
          validUntil: minutesAfter(`${day} 05:01`, posted + lead + length),
        })),
      );
  const anyTimeToday = fc.nat(1439).map((minutes) => minutesAfter('00:00', minutes));

  test("yesterday's never give today a colour", () => {
    fc.assert(
      fc.property(postingsOn('08'), anyTimeToday, (postings, now) => {
        expect(['pending', 'unknown']).toContain(morningFlag({ postings, now, checkedAt: now }));
      }),
      { seed: 4 },
    );
  });

  test('their order in the list does not matter', () => {
    fc.assert(
      fc.property(postingsOn('09'), anyTimeToday, (postings, now) => {
        const flagOf = (list: Posting[]) => morningFlag({ postings: list, now, checkedAt: now });
        expect(flagOf(postings.toReversed())).toBe(flagOf(postings));
      }),
      { seed: 4 },
    );
  });
});
