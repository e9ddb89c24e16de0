import { describe, expect, it } from 'vitest';
import { scheduleDay } from '../../src/rules/planner/daySchedule';
import { bookedFlight, moveFlight } from '../../src/rules/planner/flightMornings';
import type { Localized } from '../../src/rules/guide/localize';
import { nextVisit } from '../../src/rules/planner/nextVisit';
import { routeFees } from '../../src/rules/planner/routeFees';
import { lostMessageForStay } from '../../src/rules/planner/stayMessage';
import { findRides } from '../../src/rules/planner/transitService';
import type { Fee } from '../../src/schemas/place';
import type { TransportLink } from '../../src/schemas/transport';
import {
  at,
  booking,
  checked,
  hotel,
  namesByDay,
  picture,
  pin,
  place,
  planning,
  routeOf,
  stopAt,
} from './fixtures';

describe('routeFees', () => {
  const fee = (amount: number, changes: Partial<Localized<Fee>> = {}): Localized<Fee> => ({
    status: 'verified',
    amount,
    currency: 'EUR',
    note: null,
    sourceUrls: checked.sourceUrls,
    sourceDate: null,
    checkedAt: '2027-01-07',
    ...changes,
  });
  const museum = place('museum', { fee: fee(20), museumPass: 'yes' });
  const chapel = place('chapel', { sharesTicketWith: 'museum', openGround: false });
  const city = place('city', { fee: fee(13), museumPass: 'yes' });
  const gorge = place('gorge', { fee: fee(15), passReported: true });
  const castle = place('castle', {
    fee: fee(250, { currency: 'TRY', status: 'unverified' }),
    museumPass: 'no',
  });
  const church = place('church', { openGround: false });
  const valley = place('valley');
  const pass = {
    id: 'pass',
    names: 'Pass',
    description: '',
    price: fee(30),
    validityDays: 3,
    notes: [],
    officialUrl: null,
    ...checked,
  };
  const guide = { places: [museum, chapel, city, gorge, castle, church, valley], passes: [pass] };
  const feesFor = (...days: (typeof museum)[][]) =>
    routeFees(routeOf(days.map((day) => day.map(stopAt))), guide);

  it('adds each currency apart, counts a shared ticket once, and never takes unknown for free', () => {
    expect(feesFor([chapel, museum, castle, church, valley])).toMatchObject({
      totals: [
        { currency: 'EUR', amount: 20 },
        { currency: 'TRY', amount: 250 },
      ],
      unknownCount: 1,
      isVerified: false,
    });
  });

  it('weighs the pass only against visits within its days, each place once', () => {
    expect(feesFor([museum], [], [city]).passVerdict).toMatchObject({
      covered: 33,
      saving: 3,
      isVerified: true,
    });
    expect(feesFor([museum], [museum], [], [], [city]).passVerdict).toMatchObject({
      covered: 20,
      saving: -10,
    });
    expect(feesFor([castle, valley]).passVerdict).toBeNull();
  });

  it('leaves room for the fees that are not known', () => {
    expect([[museum], [museum, church]].map((day) => feesFor(day).passVerdict?.mayBeWorthMore)).toEqual([
      false,
      true,
    ]);
  });

  it('marks a verdict that rests on a report as unverified', () => {
    expect(feesFor([museum, gorge]).passVerdict).toMatchObject({
      saving: 5,
      restsOnReports: true,
      isVerified: false,
    });
  });
});

describe('findRides', () => {
  const link = (
    fromRegionId: string,
    toRegionId: string,
    sourceDate: string | null,
  ): Localized<TransportLink> => ({
    id: `${fromRegionId}-${toRegionId}`,
    fromRegionId,
    toRegionId,
    viaRegionIds: [],
    viaPlaceIds: [],
    mode: 'minibus',
    picture,
    notes: '',
    timetableStatus: 'unverified',
    frequency: { text: 'Hourly', sourceUrls: checked.sourceUrls, sourceDate },
    duration: null,
    ...checked,
  });
  const regions = Object.entries({ north: 38.7, hub: 38.6, south: 38.5 }).map(([id, lat]) => ({
    ...place(id, at(lat)),
    category: 'town' as const,
  }));
  const guide = {
    regions,
    places: [],
    transport: [link('hub', 'north', '2019-06'), link('hub', 'south', null)],
  };

  it('finds a link in either direction, with the date of its source', () => {
    expect(findRides(at(38.705), at(38.6), guide)).toMatchObject([
      { from: 'north', to: 'hub', sourceDate: '2019-06' },
    ]);
  });

  it('finds a journey with one change', () => {
    expect(findRides(at(38.7), at(38.5), guide)).toMatchObject([
      { to: 'hub' },
      { from: 'hub', to: 'south', sourceDate: null },
    ]);
  });

  it('knows no service to a viewpoint far from any stop, or within one town', () => {
    expect(findRides(at(38.7), at(38.65), guide)).toEqual([]);
    expect(findRides(at(38.7), at(38.705), guide)).toEqual([]);
  });
});

describe('bookedFlight', () => {
  const flight = booking('Flight', '04:35', { isFlight: true });
  const routes = [routeOf([[flight], []])];
  const stay = { ...hotel, checkIn: '2027-05-09', checkOut: '2027-05-12' };
  const left = (now: string, staying: typeof stay | null = stay) =>
    bookedFlight(routes, staying, new Date(now))?.morningsLeft;

  it('counts the dawns from the one after check-in to check-out, and drops each at sunrise', () => {
    expect(left('2027-05-01T09:00:00Z')).toEqual(['2027-05-10', '2027-05-11', '2027-05-12']);
    expect(left('2027-05-10T01:00:00Z')).toHaveLength(3);
    expect(left('2027-05-10T03:30:00Z')).toEqual(['2027-05-11', '2027-05-12']);
  });

  it('keeps a missed flight in view until the mornings run out', () => {
    expect(left('2027-05-11T09:00:00Z')).toEqual(['2027-05-12']);
    expect(left('2027-05-14T09:00:00Z')).toBeUndefined();
  });

  it('can be moved to a later morning, as far as a route reaches', () => {
    const booked = bookedFlight(routes, stay, new Date('2027-05-10T03:30:00Z'));
    const movedTo = (date: string) => {
      const moved = booked && moveFlight(booked, date, planning());
      return moved && namesByDay(moved);
    };
    expect(['2027-05-12', '2027-05-17', '2027-05-09'].map(movedTo)).toEqual([
      [[], [], ['Flight']],
      null,
      null,
    ]);
  });

  it('goes by the route without a stay, and ignores a flight that is flown or has no date', () => {
    expect(left('2027-05-01T09:00:00Z', null)).toEqual(['2027-05-10', '2027-05-11']);
    const others = [routeOf([[{ ...flight, done: true }]]), routeOf([[flight]], null)];
    expect(bookedFlight(others, stay, new Date('2027-05-10T01:00:00Z'))).toBeNull();
  });
});

it('leads to the first stop not ticked off, but never past a booking that is due', () => {
  const stops = [
    booking('Flight', '04:35'),
    { ...pin('A', 38.64), done: true },
    pin('B', 38.65),
    booking('Bath', '11:00'),
  ];
  const day = scheduleDay(routeOf([stops]), 0, planning());
  expect([240, 480, 640, 730].map((minute) => nextVisit(day, minute)?.name)).toEqual([
    'Flight',
    'B',
    'Bath',
    'B',
  ]);
  expect(nextVisit(day, 640)?.arrival).toBe(660);
});

it('tells the stay in Turkish when a position is an old one', () => {
  const fix = { ...at(38.65, 34.84), accuracyM: 8, at: new Date('2027-05-10T11:00:00Z') };
  expect(lostMessageForStay(fix, fix.at)).toMatch(/ Konumum \(saat 14:00, ±8 m\): \S+38\.65000,34\.84000$/);
  expect(lostMessageForStay(fix, new Date('2027-05-10T11:25:00Z'))).toContain(
    'Son bilinen konumum (saat 14:00, 25 dakika önce, ±8 m)',
  );
});
