import fc from 'fast-check';
import { expect, it } from 'vitest';
import { proposeOrder } from '../../src/rules/planner/dayOrder';
import { scheduleDay } from '../../src/rules/planner/daySchedule';
import { addStop, fitStop, swapDays } from '../../src/rules/planner/fitStop';
import { routeFromPlan } from '../../src/rules/planner/newRoute';
import { dateOfDay, routeTiming } from '../../src/rules/planner/routeDates';
import {
  addDay,
  allStops,
  canRemoveDay,
  hasRoom,
  putStop,
  removeDay,
  removeStop,
  reorderDay,
  setLegMode,
} from '../../src/rules/planner/routeEdits';
import { routeSchema, type Route } from '../../src/schemas/route';
import {
  anyStop,
  at,
  booking,
  hotel,
  namesByDay,
  picture,
  pin,
  place,
  planning,
  routeOf,
  SEEDED,
  stamps,
  stopAt,
} from './fixtures';

const ridge = place('ridge', { kind: 'sunset' });
const staying = planning([ridge], hotel);
const idsOf = (route: Route) => allStops(route).map(({ id }) => id);
const twoDays = {
  id: 'two',
  names: 'Two days',
  aliases: [],
  tagline: '',
  description: '',
  picture,
  days: 2,
  tips: [],
};
const fullDay = () => Array.from({ length: 40 }, () => pin('A', 38.64));

it('copies a ready plan, so that two copies share nothing', () => {
  const stops = [1, 2].map((day) => ({
    placeId: 'ridge',
    day,
    visitMinutes: 45,
    travelMode: 'drive' as const,
  }));
  const plan = { ...twoDays, stops };
  const [first, second] = [
    routeFromPlan(plan, staying.guide, stamps),
    routeFromPlan(plan, staying.guide, stamps),
  ];
  expect(routeSchema.parse(first)).toMatchObject({
    sourcePlanId: 'two',
    days: [{ stops: [{ visitMinutes: 45 }] }, { stops: [{}] }],
  });
  expect(new Set([...idsOf(first), ...idsOf(second)]).size).toBe(4);
});

it('drives where a new order makes a plan’s stroll long, unless the visitor chooses to walk', () => {
  const places = [place('town'), place('castle', at(38.641)), place('gorge', at(38.8))];
  const stops = places.map(({ id }) => ({
    placeId: id,
    day: 1,
    visitMinutes: 45,
    travelMode: id === 'town' ? ('walk' as const) : ('drive' as const),
  }));
  const route = routeFromPlan({ ...twoDays, days: 1, stops }, planning(places).guide, stamps);
  const [town = '', castle = '', gorge = ''] = idsOf(route);
  const reordered = reorderDay(route, 0, [town, gorge, castle]);
  const firstMode = (each: Route) => scheduleDay(each, 0, planning(places)).visits[1]?.legIn?.mode;
  expect([route, reordered, setLegMode(reordered, 0, town, 'walk')].map(firstMode)).toEqual([
    'walk',
    'drive',
    'walk',
  ]);
});

it('counts days on the calendar, whatever the zone', () => {
  const route = routeOf([[], []], '2027-05-31');
  expect([dateOfDay(route, 0), dateOfDay(route, 1)]).toEqual(['2027-05-31', '2027-06-01']);
  expect(['2027-05-28', '2027-06-01', '2027-06-02'].map((today) => routeTiming(route, today))).toEqual([
    { phase: 'ahead', daysToGo: 3 },
    { phase: 'underway', dayIndex: 1 },
    { phase: 'over' },
  ]);
});

it('fits bookings in by their times, and sights ahead of the sunset', () => {
  const additions = [
    booking('Show', '20:30'),
    booking('Flight', '04:35'),
    booking('Bath', '10:45'),
    pin('C', 38.66),
  ];
  const route = additions.reduce(
    (sofar, stop) => addStop(sofar, stop, 0, staying),
    routeOf([[pin('A', 38.64), pin('B', 38.65), stopAt(ridge)]]),
  );
  expect(namesByDay(route)).toEqual([['Flight', 'A', 'Bath', 'B', 'C', 'ridge', 'Show']]);
});

it('swaps two days while their bookings keep their dates', () => {
  const route = routeOf([
    [booking('Flight', '04:35'), pin('A', 38.64)],
    [pin('B', 38.65), booking('Show', '20:30')],
  ]);
  expect(namesByDay(swapDays(route, 0, 1, staying))).toEqual([
    ['Flight', 'B'],
    ['A', 'Show'],
  ]);
});

it('leaves the route alone when a move or a swap would overfill a day', () => {
  const flight = booking('Flight', '04:35');
  const route = routeOf([[flight], fullDay()]);
  expect(fitStop(route, flight, 1, staying)).toBe(route);
  expect(swapDays(route, 0, 1, staying)).toBe(route);
});

it('stops at seven days, and keeps a day whose removal would shift a booking', () => {
  const route = routeOf([[], [booking('Show', '20:30')], []]);
  expect([0, 1, 2].map((day) => removeDay(route, day).days.length)).toEqual([3, 3, 2]);
  expect(Array.from({ length: 9 }).reduce<Route>((sofar) => addDay(sofar), route).days).toHaveLength(7);
});

it('carries the last leg’s mode on to the last stop', () => {
  const route = routeOf([[pin('A', 38.64), pin('B', 38.65), pin('C', 38.67)]]);
  const modesAfter = (index: number) =>
    allStops(setLegMode(route, 0, idsOf(route)[index] ?? '', 'drive')).map((stop) => stop.travelMode);
  expect([modesAfter(0), modesAfter(1)]).toEqual([
    ['drive', 'walk', 'walk'],
    ['walk', 'drive', 'drive'],
  ]);
});

it('loses and doubles no stop in any sequence of edits', () => {
  const anyEdit = fc.record({
    kind: fc.constantFrom(
      'add',
      'add',
      'add',
      'remove',
      'move',
      'fit',
      'reorder',
      'shorten',
      'swap',
      'addDay',
      'removeDay',
    ),
    day: fc.nat(3),
    other: fc.nat(3),
    pick: fc.nat(30),
    stop: anyStop,
  });
  fc.assert(
    fc.property(fc.array(anyEdit, { maxLength: 30, size: 'max' }), (edits) => {
      let route = routeOf([[], []]);
      const expected = new Set<string>();
      const everAdded: string[] = [];
      for (const { kind, day, other, pick, stop } of edits) {
        const chosen = allStops(route)[pick % (expected.size || 1)];
        if (kind === 'add') {
          if (hasRoom(route, day)) expected.add(stop.id);
          everAdded.splice(pick % (everAdded.length + 1), 0, stop.id, stop.id);
          route = addStop(route, stop, day, staying);
        } else if (kind === 'remove' && chosen) {
          expected.delete(chosen.id);
          route = removeStop(route, chosen.id);
        } else if (kind === 'removeDay') {
          if (canRemoveDay(route, day)) route.days[day]?.stops.forEach(({ id }) => expected.delete(id));
          route = removeDay(route, day);
        } else if (kind === 'move' && chosen) route = putStop(route, chosen, day, other - 1);
        else if (kind === 'fit' && chosen) route = fitStop(route, chosen, day, staying);
        else if (kind === 'reorder') route = reorderDay(route, day, everAdded.slice(other));
        else if (kind === 'shorten')
          route = reorderDay(route, day, proposeOrder(route, day, staying)?.stopIds ?? []);
        else if (kind === 'swap') route = swapDays(route, day, other, staying);
        else if (kind === 'addDay') route = addDay(route);
        expect(idsOf(route).sort()).toEqual([...expected].sort());
      }
      expect(routeSchema.safeParse(route).success).toBe(true);
    }),
    SEEDED,
  );
});
