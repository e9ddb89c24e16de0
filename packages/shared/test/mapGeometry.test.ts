import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clusterPins, PIN_SPACING } from '../src/rules/map/clusterPins';
import { distanceKm, GOREME } from '../src/rules/geo';
import { shownKind } from '../src/rules/map/mapLayers';
import { clearTownNames, pinsWithRoom } from '../src/rules/map/mapLettering';
import { fitCamera, fromScreen, tileOnScreen, tilesInView, toScreen } from '../src/rules/map/mercator';
import { scaleBar } from '../src/rules/map/scaleBar';
import { LONGEST_STEP, stepOffNames } from '../src/rules/map/stepOffNames';
import { indexTiles, storedCover } from '../src/rules/map/tileIndex';

const SEEDED = { seed: 11 };
const SCREEN = { width: 390, height: 700 };
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: between(38.5, 38.8), lon: between(34.6, 35) });
const camera = fc.tuple(point, between(8, 18)).map(([centre, zoom]) => ({ ...centre, zoom }));

describe('Web Mercator', () => {
  it('numbers tiles as other slippy maps do', () => {
    const london = { lat: 51.5074, lon: -0.1278, zoom: 10 };
    expect(tilesInView(london, { width: 0, height: 0 })).toEqual([{ z: 10, x: 511, y: 340 }]);
  });

  it('returns from the screen to the same point', () => {
    fc.assert(
      fc.property(point, camera, (place, view) => {
        expect(distanceKm(fromScreen(toScreen(place, view, SCREEN), view, SCREEN), place)).toBeLessThan(1e-6);
      }),
      SEEDED,
    );
  });

  it('fits every point inside the padding', () => {
    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), (points) => {
        for (const { x, y } of points.map((each) => toScreen(each, fitCamera(points, SCREEN, 30), SCREEN)))
          expect(Math.min(x, y, SCREEN.width - x, SCREEN.height - y)).toBeGreaterThan(29.99);
      }),
      SEEDED,
    );
  });

  it('covers the whole screen with tiles', () => {
    fc.assert(
      fc.property(camera, (view) => {
        const seen = (from: number, side: number, room: number) =>
          Math.min(from + side, room) - Math.max(from, 0);
        const area = tilesInView(view, SCREEN)
          .map((tile) => tileOnScreen(tile, view, SCREEN))
          .reduce(
            (sum, { x, y, side }) => sum + seen(x, side, SCREEN.width) * seen(y, side, SCREEN.height),
            0,
          );
        expect(area).toBeCloseTo(SCREEN.width * SCREEN.height, 1);
      }),
      SEEDED,
    );
  });

  it('draws a scale bar that measures true on the ground', () => {
    fc.assert(
      fc.property(camera, (view) => {
        const { metres, points } = scaleBar(view, 100);
        const end = fromScreen({ x: SCREEN.width / 2 + points, y: SCREEN.height / 2 }, view, SCREEN);
        expect((distanceKm(view, end) * 1000) / metres).toBeCloseTo(1, 2);
        expect(String(metres)).toMatch(/^[125]0*$/);
        expect(points).toBeLessThanOrEqual(100);
      }),
      SEEDED,
    );
  });
});

it('stands the closest stored parent in for a missing tile, underneath the others', () => {
  const [parent, child] = [
    { z: 13, x: 100, y: 50 },
    { z: 15, x: 401, y: 203 },
  ];
  const wanted = [child, { z: 15, x: 402, y: 203 }, { z: 15, x: 403, y: 200 }, { z: 15, x: 404, y: 200 }];
  expect(storedCover(indexTiles([child, parent]), wanted)).toEqual([parent, child]);
});

describe('pins', () => {
  it('are each in one cluster, and no two clusters touch', () => {
    fc.assert(
      fc.property(fc.array(point, { maxLength: 30, size: 'max' }), camera, (pins, view) => {
        const clusters = clusterPins(pins, view.zoom);
        expect(clusters.flat()).toHaveLength(pins.length);
        const spots = clusters.map(([first]) => toScreen(first, view, SCREEN));
        const gaps = spots.flatMap((one, index) =>
          spots
            .slice(0, index)
            .map((other) => Math.max(Math.abs(one.x - other.x), Math.abs(one.y - other.y))),
        );
        expect(Math.min(...gaps)).toBeGreaterThan(PIN_SPACING - 0.01);
      }),
      SEEDED,
    );
  });

  it("step off a town's name from afar, and stand exactly from close up", () => {
    expect(clearTownNames([GOREME], [GOREME], 11)[0]?.lat).toBeGreaterThan(GOREME.lat);
    expect(clearTownNames([GOREME], [GOREME], 14)).toEqual([GOREME]);
  });

  it('carry a name only where it covers no other pin', () => {
    const [upper, lower] = [
      { ...GOREME, caption: 'Upper' },
      { lat: GOREME.lat - 0.0015, lon: GOREME.lon, caption: 'Lower' },
    ];
    expect(pinsWithRoom([upper, lower], [], 15)).toEqual([lower]);
    expect(pinsWithRoom([upper, lower], [], 17)).toEqual([upper, lower]);
  });

  it('show on any layer that the place is good for', () => {
    const castle = { kind: 'sight' as const, alsoGoodFor: ['sunset' as const] };
    expect([
      shownKind(castle, ['sunset', 'sights']),
      shownKind(castle, ['sunset']),
      shownKind(castle, ['atv']),
    ]).toEqual(['sight', 'sunset', undefined]);
  });
});

describe('pins on a preview', () => {
  const towns = [{ ...GOREME, nameLocal: 'Göreme' }];
  const view = { ...GOREME, zoom: 12 };
  const middle = toScreen(GOREME, view, SCREEN);
  const pinAt = ([x, y]) => fromScreen({ x: middle.x + x, y: middle.y + y }, view, SCREEN);
  const drawnAt = (spots, size = SCREEN) =>
    stepOffNames(spots.map(pinAt), towns, view, size).map((pin) => {
      const { x, y } = toScreen(pin, view, SCREEN);
      return [Math.round(x) - middle.x, Math.round(y) - middle.y];
    });

  it("take the shortest step off a town's name", () => {
    expect(drawnAt([[0, 0]])).toEqual([[0, -10]]);
    expect(drawnAt([[37, 13]])).toEqual([[43, 13]]);
    expect(drawnAt([[0, 27]])).toEqual([[0, 37]]);
  });

  it('step onto no other pin', () => {
    const [[, y], other] = drawnAt([
      [0, 11],
      [0, -25],
    ]);
    expect([y, other]).toEqual([37, [0, -25]]);
  });

  it('stay when they cover nothing, when the frame has no room, and at street level', () => {
    expect(drawnAt([[80, 0]])).toEqual([[80, 0]]);
    expect(drawnAt([[0, 0]], { width: 40, height: 40 })).toEqual([[0, 0]]);
    const onName = { ...GOREME, lat: GOREME.lat - 0.0008 };
    expect(stepOffNames([onName], towns, { ...GOREME, zoom: 15 }, SCREEN)).toEqual([onName]);
  });

  it('never stray far from their place', () => {
    const offset = fc.integer({ min: -60, max: 60 });
    fc.assert(
      fc.property(offset, offset, (x, y) => {
        const [[drawnX, drawnY]] = drawnAt([[x, y]]);
        expect(Math.hypot(drawnX - x, drawnY - y)).toBeLessThanOrEqual(LONGEST_STEP);
      }),
      SEEDED,
    );
  });
});
