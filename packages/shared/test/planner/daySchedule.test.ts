import { describe, expect, it, vi } from 'vitest';
import { clockTime } from '../../src/rules/planner/dayClock';
import { scheduleDay, type DaySchedule } from '../../src/rules/planner/daySchedule';
import { trailStop } from '../../src/rules/planner/newRoute';
import { admissionAt } from '../../src/rules/planner/openOnArrival';
import { setLegMode, setStartTime } from '../../src/rules/planner/routeEdits';
import {
  at,
  booking,
  hotel,
  pause,
  period,
  pin,
  place,
  planning,
  routeOf,
  stamps,
  stopAt,
  valleyTrail,
} from './fixtures';

const times = ({ visits }: DaySchedule) =>
  visits.map(({ arrival, departure }) => `${clockTime(arrival)}-${clockTime(departure)}`);
const legs = ({ visits }: DaySchedule) => visits.map(({ legIn }) => legIn?.minutes);
const warnings = ({ visits }: DaySchedule) => visits.map((visit) => visit.warnings);
const ridge = place('ridge', { kind: 'sunset' });
const walk = { ...trailStop(valleyTrail, stamps.newId()), travelMode: 'walk' as const };

describe('a day', () => {
  it('gives each stop its times, and totals visits and travel apart', () => {
    const day = scheduleDay(routeOf([[pin('C', 38.67), pin('A', 38.64), pin('B', 38.65)]]), 0, planning());
    expect(legs(day)).toEqual([undefined, 58, 19]);
    expect(times(day)).toEqual(['09:00-10:00', '10:58-11:58', '12:17-13:17']);
    expect(day).toMatchObject({ visitMinutes: 180, travelMinutes: 77, wayBack: null, isLong: false });
  });

  it('is long only past twelve hours', () => {
    const isLong = (visitMinutes: number) =>
      scheduleDay(
        routeOf([
          [
            { ...pin('A', 38.64), visitMinutes: 600 },
            { ...pin('B', 38.65), visitMinutes },
          ],
        ]),
        0,
        planning(),
      ).isLong;
    expect([isLong(101), isLong(102)]).toEqual([false, true]);
  });

  it('starts and ends at the stay, within its dates', () => {
    const route = setLegMode(routeOf([[pin('A', 38.64)], [pin('B', 38.64)]]), 0, null, 'walk');
    const staying = planning([], { ...hotel, checkIn: '2027-05-08', checkOut: '2027-05-10' });
    expect(scheduleDay(route, 0, staying)).toMatchObject({
      travelMinutes: 19,
      wayBack: { minutes: 19, arrival: 638 },
    });
    expect(scheduleDay(route, 1, staying)).toMatchObject({ travelMinutes: 0, wayBack: null });
  });

  it('travels on from the last real position after a break', () => {
    const day = scheduleDay(routeOf([[pin('A', 38.64), pause('Lunch'), pin('B', 38.65)]]), 0, planning());
    expect(legs(day)).toEqual([undefined, undefined, 19]);
  });

  it('enters a trail at one end and leaves by the other', () => {
    const around = (reversed: boolean) =>
      routeOf([[pin('A', 38.63), { ...walk, reversed } as typeof walk, pin('B', 38.68)]]);
    expect(legs(scheduleDay(around(false), 0, planning()))).toEqual([undefined, 19, 19]);
    expect(legs(scheduleDay(around(true), 0, planning()))).toEqual([undefined, 77, 77]);
  });

  it('lets a dawn flight come before the start of the day', () => {
    const day = scheduleDay(routeOf([[booking('Flight', '04:35'), pin('A', 38.64)]]), 0, planning());
    expect(times(day)).toEqual(['04:35-05:35', '09:00-10:00']);
    expect(day.visits[1]?.freeMinutes).toBe(205);
    expect(warnings(day)).toEqual([[], []]);
  });

  it('times a closing sunset point for the sunset, but not at the cost of a booking', () => {
    const day = scheduleDay(routeOf([[stopAt(ridge)]]), 0, planning([ridge]));
    expect(clockTime(day.sunset ?? 0)).toMatch(/^19:(39|4[0-2])$/);
    expect(day.visits[0]?.departure).toBe((day.sunset ?? 0) + 15);
    const withShow = routeOf([[stopAt(ridge), booking('Show', '20:00', { point: at(38.65) })]]);
    expect(times(scheduleDay(withShow, 0, planning([ridge])))).toEqual(['18:41-19:41', '20:00-21:00']);
  });

  it('asks for road times only between places of the guide', () => {
    const sites = [place('a'), place('b', at(38.65))];
    const roadMinutes = vi.fn(() => 31);
    const day = scheduleDay(routeOf([[...sites.map(stopAt), pin('Mine', 38.66)]]), 0, {
      ...planning(sites, hotel),
      roadMinutes,
    });
    expect(roadMinutes.mock.calls).toEqual([[{ from: at(38.64), to: at(38.65), mode: 'walk' }]]);
    expect(day.visits.map(({ legIn }) => [legIn?.minutes, legIn?.isRoadTime])).toEqual([
      [2, false],
      [31, true],
      [19, false],
    ]);
  });
});

describe('warnings', () => {
  it('names a booking that the plan reaches late', () => {
    const reached = (time: string) =>
      warnings(scheduleDay(routeOf([[pin('A', 38.64), booking('Bath', time)]]), 0, planning()))[1];
    expect([reached('10:00'), reached('09:59')]).toEqual([[], ['bookingMissed']]);
  });

  it('names a trail and a sunset point that run past a December sunset, but not a May one', () => {
    const late = (date: string | null) =>
      warnings(
        scheduleDay(setStartTime(routeOf([[walk, stopAt(ridge)]], date), 0, '16:00'), 0, planning([ridge])),
      );
    expect(late('2027-12-10')).toEqual([['endsAfterDark'], ['afterSunset']]);
    expect(late('2027-05-10')).toEqual([[], []]);
    expect(late(null)).toEqual([[], []]);
  });

  it('names a closure only within its dates', () => {
    const church = place('church', {
      openGround: false,
      closure: { notice: 'Repairs', from: null, until: '2027-05-10' },
    });
    const route = routeOf([[stopAt(church)], [stopAt(church)]]);
    expect([0, 1].map((day) => warnings(scheduleDay(route, day, planning([church]))))).toEqual([
      [['closureNotice']],
      [['hoursUnverified']],
    ]);
  });

  it('keeps a place that a later edition dropped, and says so', () => {
    const day = scheduleDay(routeOf([[pin('A', 38.65), stopAt(place('gone'))]]), 0, planning());
    expect(day.visits[1]).toMatchObject({ name: 'gone', legIn: { minutes: 19 }, warnings: ['leftGuide'] });
  });
});

describe('admissionAt', () => {
  const MONDAY = '2027-05-10';
  const verified = (...periods: ReturnType<typeof period>[]) => ({ status: 'verified' as const, periods });
  const exceptMonday = period({ weekdays: ['tue', 'wed', 'thu', 'fri', 'sat', 'sun'], lastEntry: '16:15' });

  it('does not show a closed day as open', () => {
    expect(admissionAt(verified(exceptMonday), MONDAY, 600)).toBe('closed');
    expect(admissionAt(verified(exceptMonday), '2027-05-11', 600)).toBe('open');
    expect(admissionAt(verified(exceptMonday), '2027-05-09', 1440 + 600)).toBe('closed');
  });

  it('tells last entry from closing', () => {
    const answers = [479, 480, 975, 976, 1020].map((minute) =>
      admissionAt(verified(exceptMonday), '2027-05-11', minute),
    );
    expect(answers).toEqual(['closed', 'open', 'open', 'pastLastEntry', 'closed']);
  });

  it('never says open, or firmly closed, from hours that are not verified', () => {
    const unverified = { status: 'unverified' as const, periods: [exceptMonday] };
    expect(admissionAt(unverified, MONDAY, 600)).toBe('mayBeClosed');
    expect(admissionAt(unverified, '2027-05-11', 600)).toBe('unknown');
    expect(admissionAt({ status: 'unknown', periods: [] }, MONDAY, 600)).toBe('unknown');
  });

  it('follows a season over New Year, and knows nothing outside it', () => {
    const winter = verified(period({ season: 'winter', dates: { from: '11-01', until: '03-31' } }));
    expect(['2027-01-05', '2027-12-05', MONDAY].map((date) => admissionAt(winter, date, 600))).toEqual([
      'open',
      'open',
      'unknown',
    ]);
  });

  it('adds up mornings and afternoons, and doubts where undated seasons disagree', () => {
    const withLunch = verified(period({ closes: '12:00' }), period({ opens: '13:00' }));
    expect([660, 750, 840].map((minute) => admissionAt(withLunch, MONDAY, minute))).toEqual([
      'open',
      'closed',
      'open',
    ]);
    const seasons = verified(period({ season: 'summer', closes: '19:00' }), period({ season: 'winter' }));
    const atSix = ['2027-07-01', '2027-10-15', '2027-01-15'].map((date) => admissionAt(seasons, date, 1080));
    expect(atSix).toEqual(['open', 'mayBeClosed', 'closed']);
  });
});
