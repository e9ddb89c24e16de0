import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { daylightMinutesLeft } from '../src/rules/map/daylight';
import { lineLengthKm, nearestTrail } from '../src/rules/map/trailLine';
import {
  followLine,
  kmToGo,
  lineFit,
  minutesToGo,
  turnRound,
  type TrailProgress,
} from '../src/rules/map/trailProgress';
import { writeGpx } from '../src/rules/map/writeGpx';
import type { TrailLine } from '../src/schemas/trail';

type Step = [east: number, north: number, accuracyM?: number];

const at = ([east, north]: Step) => ({ lat: 38.64 + north / 111_195, lon: 34.83 + east / 86_850 });
const lineOf = (...segments: Step[][]): TrailLine => ({
  segments: segments.map((steps) => steps.map(at).map(({ lat, lon }) => [lat, lon])),
  accuracy: 'unchecked',
  credit: 'A & B',
});
const NORTHWARD = lineOf([
  [0, 0],
  [0, 1000],
  [0, 2000],
]);

function walk(steps: Step[], line = NORTHWARD) {
  const trace: TrailProgress[] = [];
  for (const step of steps)
    trace.push(followLine(trace.at(-1) ?? null, { ...at(step), accuracyM: step[2] ?? 8 }, line));
  return { standings: trace.map(({ standing }) => standing), last: trace.at(-1) as TrailProgress };
}
const sideways = (...easts: number[]) => easts.map((east): Step => [east, 500]);
const along = (...norths: number[]) => norths.map((north): Step => [0, north]);

describe('distance to go', () => {
  it('is measured along the line, not across its bend', () => {
    const bend = lineOf([
      [0, 0],
      [0, 1000],
      [1000, 1000],
    ]);
    expect(kmToGo(walk(along(400), bend).last, bend)).toBeCloseTo(1.6, 2);
  });

  it('follows the direction of walking, and can be reversed by hand', () => {
    expect(kmToGo(walk(along(1990, 1950)).last, NORTHWARD)).toBeCloseTo(1.95, 2);
    expect(kmToGo(walk(along(600, 700, 660)).last, NORTHWARD)).toBeCloseTo(1.34, 2);
    expect(kmToGo(walk(along(600, 700, 660, 600)).last, NORTHWARD)).toBeCloseTo(0.6, 2);
    expect(kmToGo(turnRound(walk(along(600)).last), NORTHWARD)).toBeCloseTo(0.6, 2);
  });

  it('stays on its arm of a hairpin', () => {
    const hairpin = lineOf([
      [0, 0],
      [0, 500],
      [20, 500],
      [20, 0],
    ]);
    expect(
      walk(
        [
          [0, 100],
          [13, 110],
        ],
        hairpin,
      ).last.alongMetres,
    ).toBeCloseTo(110, 0);
  });

  it('is the whole loop at the start of a loop', () => {
    const loop = lineOf([
      [0, 0],
      [0, 500],
      [500, 500],
      [500, 0],
      [5, 0],
    ]);
    expect(kmToGo(walk([[9, 0]], loop).last, loop)).toBeGreaterThan(1.9);
  });

  it('gives a time only for a line within a fifth of the stated distance', () => {
    const stated = (distanceKm: number) => ({ distanceKm, minutes: { low: 50, high: 70 }, line: NORTHWARD });
    expect([1.6, 1.7, 2.45, 2.55].map((km) => lineFit(stated(km)))).toEqual([
      'longer',
      'whole',
      'whole',
      'shorter',
    ]);
    expect([2.2, 4.3].map((km) => minutesToGo(0.9, stated(km)))).toEqual([30, null]);
  });
});

describe('leaving the line', () => {
  it('is told with its distance, once, however the fix wavers at the limit', () => {
    expect(walk(sideways(0, 80)).last.awayMetres).toBeCloseTo(80, 0);
    expect(walk(sideways(0, 45, 52, 44, 51, 35, 20, 44)).standings.join(' ')).toBe(
      'on on off off off off on on',
    );
  });

  it('is never told to a walker whose fixes are as good as they claim', () => {
    const fix = fc.tuple(fc.integer({ min: -100, max: 100 }), fc.nat(2000), fc.integer({ min: 3, max: 500 }));
    fc.assert(
      fc.property(fc.array(fix), (fixes) => {
        const steps = fixes.map(([share, north, accuracy]): Step => [
          (share / 100) * accuracy,
          north,
          accuracy,
        ]);
        expect(walk([[0, 0], ...steps]).standings).not.toContain('off');
      }),
      { seed: 5 },
    );
  });

  it('is not taken back on a vague fix', () => {
    expect(walk([...sideways(0, 90), [5, 500, 200]]).last).toMatchObject({ standing: 'off', unsure: true });
  });

  it('is not told before the line was reached, nor for a rough outline', () => {
    expect(walk(sideways(900, 300, 10)).standings).toEqual(['approaching', 'approaching', 'on']);
    expect(walk(sideways(0, 300), { ...NORTHWARD, accuracy: 'approximate' }).standings).not.toContain('off');
  });

  it('counts the gap between two segments as off the line', () => {
    const broken = lineOf(along(0, 1112), along(3336, 4448));
    expect(lineLengthKm(broken.segments)).toBeCloseTo(2.22, 2);
    expect(walk(along(1000, 2224), broken).last.standing).toBe('off');
  });
});

it('finds the trail whose line, not whose end, is nearest', () => {
  const trails = [
    { line: null },
    {
      line: lineOf([
        [400, 500],
        [900, 500],
      ]),
    },
    { line: NORTHWARD },
  ];
  expect(nearestTrail(at([100, 500]), trails)?.trail).toBe(trails[2]);
});

it("counts daylight by Cappadocia's sun", () => {
  const left = (instant: string) => daylightMinutesLeft(new Date(instant));
  expect(left('2027-05-10T18:40:00+03:00')).toBeCloseTo(60, -1);
  expect([left('2027-05-10T04:00:00+03:00'), left('2027-05-10T20:00:00+03:00')]).toEqual([0, 0]);
});

it('writes GPX that keeps segments apart and text as text', () => {
  const gpx = writeGpx({
    name: '<Güllüdere>',
    caveat: 'Unchecked',
    line: lineOf(along(0, 10), along(50, 60)),
  });
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  expect(gpx).toContain('<trkpt lat="38.64" lon="34.83"/>');
  expect(gpx).toContain('<name>&#60;Güllüdere&#62;</name>');
  expect(gpx).toContain('<src>A &#38; B</src>');
});
