import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { clockTime } from '../../src/rules/planner/dayClock';
import type { Planning } from '../../src/rules/planner/daySchedule';
import type { Localized } from '../../src/rules/guide/localize';
import { EMPTY_DAY, emptyRoute, NEW_STOP, placeStop } from '../../src/rules/planner/newRoute';
import { TRAVEL_MODES } from '../../src/rules/travelTime';
import type { OpeningPeriod, Place } from '../../src/schemas/place';
import type { Booking, Route, Stay, Stop } from '../../src/schemas/route';
import type { Trail } from '../../src/schemas/trail';

export const SEEDED = { seed: 7, numRuns: 150 };
export const stamps = { newId: () => randomUUID(), now: new Date('2027-05-01T09:00:00Z') };
export const checked = { doubts: [], sourceUrls: ['https://example.org/'], verifiedAt: '2027-01-07' };
export const picture = { kind: 'illustration', id: 'cover' } as const;
export const at = (lat: number, lon = 34.83) => ({ lat, lon });

export function place(id: string, changes: Partial<Localized<Place>> = {}): Localized<Place> {
  return {
    id,
    nameLocal: `${id} (tr)`,
    names: id,
    aliases: [],
    description: id,
    picture,
    ...at(38.64),
    position: 'sourced',
    visitMinutes: 60,
    accessNotes: [],
    officialUrl: null,
    kind: 'sight',
    category: 'valley',
    alsoGoodFor: [],
    regionId: null,
    partOf: null,
    openGround: true,
    hours: { status: 'unknown', periods: [], note: null, checkedAt: '2027-01-07' },
    closure: null,
    fee: null,
    sharesTicketWith: null,
    museumPass: 'unknown',
    passReported: false,
    passNote: null,
    ...checked,
    ...changes,
  };
}

export function period(changes: Partial<OpeningPeriod> = {}): OpeningPeriod {
  const source = { official: true, sourceUrls: checked.sourceUrls, sourceDate: null };
  return {
    season: 'all-year',
    dates: null,
    weekdays: null,
    opens: '08:00',
    closes: '17:00',
    lastEntry: null,
    ...source,
    ...changes,
  };
}

export const valleyTrail: Localized<Trail> = {
  id: 'valley',
  nameLocal: 'Vadi',
  names: 'Valley',
  aliases: [],
  description: 'A walk.',
  picture,
  regionId: null,
  distanceKm: 4,
  minutes: { low: 90, high: 120 },
  difficulty: 'easy',
  start: { name: 'South gate', near: at(38.64) },
  end: { name: 'North gate', near: at(38.67) },
  hazards: [],
  line: null,
  ...checked,
};

export const hotel: Stay = {
  name: 'Cave Hotel',
  address: '',
  point: at(38.63),
  phone: '',
  checkIn: null,
  checkOut: null,
};

const ownStop = (name: string) => ({
  ...NEW_STOP,
  id: randomUUID(),
  name,
  visitMinutes: 60,
  travelMode: 'walk' as const,
});

export const pin = (name: string, lat: number, lon?: number): Stop => ({
  ...ownStop(name),
  kind: 'pin',
  point: at(lat, lon),
});
export const pause = (name: string): Stop => ({ ...ownStop(name), kind: 'break' });
export const stopAt = (site: Localized<Place>): Stop => ({
  ...placeStop(site, randomUUID()),
  name: site.id,
  travelMode: 'walk',
});

export function booking(name: string, time: string, changes: Partial<Booking> = {}): Booking {
  return {
    ...ownStop(name),
    kind: 'booking',
    time,
    point: null,
    isFlight: false,
    reference: '',
    phone: '',
    ...changes,
  };
}

export function routeOf(days: Stop[][], startDate: string | null = '2027-05-10'): Route {
  return {
    ...emptyRoute({ name: 'Trip', startDate }, stamps),
    days: days.map((stops) => ({ ...EMPTY_DAY, stops })),
  };
}

export function planning(places: Localized<Place>[] = [], stay: Stay | null = null): Planning {
  return { guide: { places, regions: [], trails: [valleyTrail] }, stay };
}

export const namesByDay = ({ days }: Route) => days.map(({ stops }) => stops.map(({ name }) => name));

const anyPoint = fc
  .tuple(fc.nat(60), fc.nat(60))
  .map(([north, east]) => at(38.6 + north / 1000, 34.8 + east / 1000));
const anyPace = fc.record({
  visitMinutes: fc.integer({ min: 5, max: 120 }),
  travelMode: fc.constantFrom(...TRAVEL_MODES),
});

export const anyPin = fc
  .tuple(anyPoint, anyPace)
  .map(([{ lat, lon }, pace]): Stop => ({ ...pin('Pin', lat, lon), ...pace }));
export const anyStop = fc.oneof(
  { weight: 4, arbitrary: anyPin },
  anyPace.map((pace): Stop => ({ ...pause('Break'), ...pace })),
  fc
    .tuple(fc.integer({ min: 240, max: 1300 }), fc.option(anyPoint), anyPace)
    .map(([minute, point, pace]): Stop => booking('Booking', clockTime(minute), { point, ...pace })),
);
