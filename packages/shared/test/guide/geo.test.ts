import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compassPoint, distanceKm, GOREME, isInGuideArea, nearestTo } from '../../src/rules/geo';
import { estimateTravelMinutes } from '../../src/rules/travelTime';

const at = (lat, lon = 34.83) => ({ lat, lon });

test.each([
  ['walk', 58],
  ['drive', 7],
  ['transit', 12],
])('3.3 km by %s takes %i minutes', (mode, minutes) => {
  expect(estimateTravelMinutes(at(38.67), at(38.64), mode)).toBe(minutes);
});

test.each([
  ['n', at(38.7)],
  ['ne', at(38.68, 34.88)],
  ['e', at(38.64, 34.9)],
  ['s', at(38.6)],
  ['sw', at(38.6, 34.78)],
  ['w', at(38.64, 34.7)],
  ['nw', at(38.68, 34.78)],
])('the compass says %s', (point, to) => {
  expect(compassPoint(at(38.64), to)).toBe(point);
});

test('swapped coordinates fall outside the area', () => {
  expect([GOREME, at(GOREME.lon, GOREME.lat)].map(isInGuideArea)).toEqual([true, false]);
});

test('anywhere on Earth, no candidate is closer than the nearest', () => {
  const anywhere = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(anywhere, fc.array(anywhere, { minLength: 1 }), (point, candidates) => {
      const shortest = Math.min(...candidates.map((candidate) => distanceKm(candidate, point)));
      expect(distanceKm(point, nearestTo(point, candidates))).toBeCloseTo(shortest);
    }),
    { seed: 3 },
  );
});
