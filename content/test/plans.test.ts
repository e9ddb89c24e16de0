import { distanceKm, type Point } from '@periyol/shared/rules/geo';
import { estimateTravelMinutes } from '@periyol/shared/rules/travelTime';
import type { ReadyPlan } from '@periyol/shared/schemas/readyPlan';
import { assert, describe, expect, it } from 'vitest';
import { readGuide } from '../src/readGuide';

const guide = await readGuide();
const START = minutesOf('08:30');

function minutesOf(clockTime: string) {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

function byId<T extends { id: string }>(entries: T[], id: string) {
  const entry = entries.find((candidate) => candidate.id === id);
  assert(entry, `There is no "${id}".`);
  return entry;
}

function timetable(plan: ReadyPlan, day: number) {
  const stops = plan.stops
    .filter((stop) => stop.day === day)
    .map((stop) => ({
      ...stop,
      site: byId([...guide.places, ...guide.regions], stop.placeId),
      place: guide.places.find(({ id }) => id === stop.placeId),
    }));
  let clock = START;
  return stops.map((stop, index) => {
    const next = stops[index + 1]?.site;
    const arrives = clock;
    const leaves = arrives + stop.visitMinutes;
    clock = leaves + (next ? estimateTravelMinutes(stop.site, next, stop.travelMode) : 0);
    return { ...stop, next, arrives, leaves, kmToNext: next ? distanceKm(stop.site, next) : 0 };
  });
}

/** The length of the best order that keeps the first and last points where they are. */
function shortestKm([from, ...rest]: Point[]): number {
  if (!from || rest.length === 0) return 0;
  const choices = rest.length === 1 ? rest : rest.slice(0, -1);
  return Math.min(
    ...choices.map(
      (next) => distanceKm(from, next) + shortestKm([next, ...rest.filter((point) => point !== next)]),
    ),
  );
}

const days = guide.plans.flatMap((plan) =>
  Array.from({ length: plan.days }, (_, index) => ({
    id: plan.id,
    day: index + 1,
    stops: timetable(plan, index + 1),
  })),
);

describe.each(days)('day $day of $id', ({ stops }) => {
  it('takes under ten hours', () => {
    expect(stops.at(-1)?.leaves).toBeLessThan(START + 600);
  });

  it('ends at a sunset spot', () => {
    const last = stops.at(-1)?.place;
    expect([last?.kind, last?.alsoGoodFor].flat()).toContain('sunset');
  });

  it('does not zigzag: it is within a tenth of the shortest order', () => {
    const km = stops.reduce((total, { kmToNext }) => total + kmToNext, 0);
    expect(km).toBeLessThanOrEqual(shortestKm(stops.map(({ site }) => site)) * 1.1);
  });

  it('fits every published opening period from an 08:30 start, in winter too', () => {
    for (const { place, placeId, arrives, leaves } of stops) {
      for (const { opens, lastEntry, closes } of place?.hours.periods ?? []) {
        expect(arrives, placeId).toBeGreaterThanOrEqual(minutesOf(opens));
        expect(arrives, placeId).toBeLessThanOrEqual(minutesOf(lastEntry ?? closes));
        expect(leaves, placeId).toBeLessThanOrEqual(minutesOf(closes));
      }
    }
  });
});

describe('the ready plans', () => {
  it.each(guide.plans)('count no visit twice in $id', ({ id }) => {
    const stops = days.filter((day) => day.id === id).flatMap((day) => day.stops);
    const visited = stops.flatMap(({ place }) => place?.id ?? []);
    expect([...new Set(visited)]).toEqual(visited);
    for (const { place } of stops) expect(visited).not.toContain(place?.partOf);
  });

  it('need only short walks and known minibus lines when there is no car', () => {
    const lines = guide.transport
      .filter(({ mode }) => mode === 'minibus')
      .map((link) => [link.fromRegionId, ...link.viaRegionIds, ...link.viaPlaceIds, link.toRegionId]);
    const stops = days.filter(({ id }) => id === 'without-a-car').flatMap((day) => day.stops);

    expect(new Set(stops.map(({ travelMode }) => travelMode))).toEqual(new Set(['walk', 'transit']));
    for (const { placeId, next, travelMode, kmToNext } of stops) {
      if (travelMode === 'walk') expect(kmToNext, placeId).toBeLessThan(2.5);
      else if (next) expect(lines).toContainEqual(expect.arrayContaining([placeId, next?.id]));
    }
  });

  it('go by the names of the agency tours that they follow', () => {
    expect(byId(guide.plans, 'classic-first-day').aliases).toContain('Red Tour');
    expect(byId(guide.plans, 'two-days').aliases).toContain('Green Tour');
  });
});
