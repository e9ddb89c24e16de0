import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { proposeOrder } from '../../src/rules/planner/dayOrder';
import { bookedMinute, scheduleDay, type DaySchedule } from '../../src/rules/planner/daySchedule';
import { improveOrder } from '../../src/rules/planner/improveOrder';
import { shortestOrder } from '../../src/rules/planner/shortestOrder';
import type { Stop } from '../../src/schemas/route';
import {
  anyPin,
  anyStop,
  at,
  booking,
  hotel,
  pause,
  pin,
  place,
  planning,
  routeOf,
  SEEDED,
  stopAt,
} from './fixtures';

function permutations<T>(items: T[]): T[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    permutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

const indices = (length: number) => Array.from({ length }, (_, index) => index);
const lengthOf = (minutes: number[][], order: number[]) =>
  order.slice(1).reduce((sum, to, index) => sum + (minutes[order[index] ?? 0]?.[to] ?? NaN), 0);
const anyMatrix = (min: number, max: number) =>
  fc.integer({ min, max }).chain((size) => {
    const exactly = { minLength: size, maxLength: size };
    return fc.array(fc.array(fc.nat(200), exactly), exactly);
  });

describe('shortestOrder', () => {
  it('agrees with brute force on matrices that are not symmetric', () => {
    fc.assert(
      fc.property(anyMatrix(1, 7), (minutes) => {
        const lengths = permutations(indices(minutes.length).slice(1)).map((rest) =>
          lengthOf(minutes, [0, ...rest]),
        );
        expect(lengthOf(minutes, shortestOrder(minutes))).toBe(Math.min(...lengths));
      }),
      SEEDED,
    );
  });

  it('starts at 0 and holds every index once, at any size', () => {
    fc.assert(
      fc.property(anyMatrix(1, 24), (minutes) => {
        const order = shortestOrder(minutes);
        expect(order[0]).toBe(0);
        expect(order.toSorted((a, b) => a - b)).toEqual(indices(minutes.length));
      }),
      { ...SEEDED, numRuns: 30 },
    );
  });

  it('walks 40 shuffled points on a line from end to end', () => {
    const spots = indices(40).map((index) => (index * 17) % 40);
    const minutes = spots.map((from) => spots.map((to) => Math.abs(from - to)));
    expect(shortestOrder(minutes).map((index) => spots[index])).toEqual(indices(40));
  });

  it('has a search for long days that comes within 5% of the exact answer', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(60), fc.nat(60)), { minLength: 14, maxLength: 14 }), (spots) => {
        const minutes = spots.map(([x, y]) => spots.map(([toX, toY]) => Math.hypot(x - toX, y - toY)));
        const found = improveOrder(indices(14), (from, to) => minutes[from]?.[to] ?? NaN);
        expect(lengthOf(minutes, found)).toBeLessThanOrEqual(
          lengthOf(minutes, shortestOrder(minutes)) * 1.05,
        );
      }),
      { ...SEEDED, numRuns: 25 },
    );
  });

  it('avoids a leg that cannot be made, and refuses a matrix that is not square', () => {
    expect(
      shortestOrder([
        [0, 1, 9],
        [1, 0, Infinity],
        [9, 9, 0],
      ]),
    ).toEqual([0, 2, 1]);
    expect(shortestOrder([])).toEqual([]);
    expect(() => shortestOrder([[0, 1], [1]])).toThrow('square matrix');
  });
});

describe('proposeOrder', () => {
  const ridge = place('ridge', { kind: 'sunset', ...at(38.635) });
  const propose = (stops: Stop[]) => proposeOrder(routeOf([stops]), 0, planning([ridge]));
  const namesAfter = (stops: Stop[]) => propose(stops)?.schedule.visits.map(({ name }) => name);

  it('says what it saves, and has nothing to offer for the best order', () => {
    expect(propose([pin('B', 38.65), pin('C', 38.67), pin('A', 38.64)])?.minutesSaved).toBe(39);
    expect(propose([pin('A', 38.64), pin('B', 38.65), pin('C', 38.67)])).toBeNull();
    expect(propose([])).toBeNull();
  });

  it('keeps the sunset last, a break in its turn, and an evening booking after them', () => {
    const stops = [pin('A', 38.64), pin('C', 38.67), pause('Lunch'), pin('B', 38.65), stopAt(ridge)];
    expect(namesAfter(stops)).toEqual(['C', 'B', 'Lunch', 'A', 'ridge']);
    expect(namesAfter([...stops, booking('Show', '20:30')])).toEqual([
      'C',
      'B',
      'Lunch',
      'A',
      'ridge',
      'Show',
    ]);
  });

  it('moves a sunset point to the end even when that saves nothing', () => {
    expect(namesAfter([stopAt(ridge), pin('A', 38.64), pin('B', 38.65)])).toEqual(['B', 'A', 'ridge']);
  });

  it('leaves stops that are ticked off at the front', () => {
    const stops = [{ ...pin('B', 38.65), done: true }, pin('C', 38.68), pin('A', 38.64)];
    expect(namesAfter(stops)).toEqual(['B', 'A', 'C']);
  });

  it('agrees with brute force on lateness first, and travel second', () => {
    const score = ({ visits, travelMinutes, wayBack }: DaySchedule) =>
      visits.reduce((sum, { stop, arrival }) => sum + (arrival - (bookedMinute(stop) ?? arrival)) * 1e6, 0) +
      travelMinutes +
      (wayBack?.minutes ?? 0);
    fc.assert(
      fc.property(
        fc.array(anyStop, { minLength: 2, maxLength: 6 }),
        fc.constantFrom(hotel, null),
        (stops, stay) => {
          const schedule = (order: Stop[]) => scheduleDay(routeOf([order], null), 0, planning([], stay));
          const allowed = permutations(stops).filter((order) =>
            order.every((stop, index) => stop.kind !== 'break' || stop === stops[index]),
          );
          const proposed =
            proposeOrder(routeOf([stops], null), 0, planning([], stay))?.schedule ?? schedule(stops);
          expect(score(proposed)).toBe(Math.min(...allowed.map((order) => score(schedule(order)))));
        },
      ),
      SEEDED,
    );
  });

  it('still reaches a booking on a day of 30 stops', () => {
    const stops = [
      ...fc.sample(anyPin, { seed: 3, numRuns: 28 }),
      booking('Lunch', '13:00', { point: at(38.62) }),
      stopAt(ridge),
    ];
    const proposal = propose(stops);
    expect(proposal?.schedule.visits.flatMap(({ warnings }) => warnings)).not.toContain('bookingMissed');
    expect(proposal?.schedule.visits.at(-1)?.name).toBe('ridge');
    expect(proposal?.minutesSaved).toBeGreaterThan(0);
  });
});
