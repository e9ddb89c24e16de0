import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { GOREME, GUIDE_AREA } from '@periyol/shared/rules/geo';
import { tilesInView } from '@periyol/shared/rules/map/mercator';
import { indexTiles, storedCover } from '@periyol/shared/rules/map/tileIndex';
import { readFeatures, type Town } from '../src/readFeatures';
import { planTiles } from '../src/coverage';
import type { MapFeature } from '../src/features';
import { MapSourceError } from '../src/MapSourceError';
import { readPaths } from '../src/readPaths';
import { nodes, relations, TILE, ways } from './smallTown';
import { writeExtract } from './writeExtract';

const root = await mkdtemp(join(tmpdir(), 'sources-'));
afterAll(() => rm(root, { recursive: true }));

async function saved(content: string | Uint8Array) {
  await writeFile(join(root, 'source'), content);
  return join(root, 'source');
}

describe('an extract', () => {
  const town = writeExtract(nodes, ways, relations);
  const read = async (bytes: Uint8Array, towns: Town[] = []) =>
    Readable.from(
      readFeatures({ extract: await saved(bytes), pathFiles: [], towns }, indexTiles([TILE])),
    ).toArray() as Promise<MapFeature[]>;

  it('with any one byte changed is read as before or refused in words', async () => {
    const intact = await read(town);
    await fc.assert(
      fc.asyncProperty(fc.nat(town.length - 1), fc.nat(255), async (at, value) => {
        const outcome = await read(Uint8Array.from(town).with(at, value)).catch((error: unknown) => error);
        if (!(outcome instanceof MapSourceError)) expect(outcome).toEqual(intact);
      }),
      { seed: 3, numRuns: 40 },
    );
  });

  it('is lettered in Turkish, leaving out towns that the guide letters', async () => {
    const features = await read(town, [{ ...GOREME, nameLocal: 'Işıklı', category: 'town' }]);
    expect(features.map(({ name }) => name)).toContain('Aşağı Sokak');
    expect(features.filter(({ layer }) => layer === 'labels')).toMatchObject([{ kind: 'guide-town' }]);
  });
});

describe('extra paths', () => {
  const coordinates = [
    [34.83, 38.64],
    [34.84, 38.65],
  ];
  const line = { type: 'LineString', coordinates };
  const feature = (geometry: unknown) => ({ type: 'Feature', properties: null, geometry });

  it.each([
    ['a bare line', JSON.stringify(line)],
    ['a byte order mark', `\uFEFF${JSON.stringify(feature(line))}`],
    [
      'heights',
      JSON.stringify({
        type: 'MultiLineString',
        coordinates: [coordinates.map((point) => [...point, 1100])],
      }),
    ],
    [
      'waypoints and empty features',
      JSON.stringify({ type: 'FeatureCollection', features: [null, { type: 'Point' }, line].map(feature) }),
    ],
  ])('are read from GeoJSON with %s', async (_, text) => {
    expect(await readPaths(await saved(text))).toMatchObject([{ kind: 'path', geometry: line }]);
  });

  it.each([
    ['<gpx/>', 'is not JSON'],
    ['{"type":"LineString","coordinates":[[34.8,38.6]]}', 'two or more'],
    ['{"type":"LineString","coordinates":[[38.64,34.83],[38.65,34.84]]}', 'longitude before latitude'],
  ])('refuse %s', async (text, message) => {
    await expect(readPaths(await saved(text))).rejects.toThrow(message);
  });
});

describe('coverage', () => {
  const index = indexTiles(planTiles([GOREME]));
  const closestLevelAt = (lat: number, lon: number) =>
    storedCover(index, tilesInView({ lat, lon, zoom: 18 }, { width: 0, height: 0 }))[0]?.z;

  it('is close at a visited place and regional up to the corners of the area', () => {
    expect(closestLevelAt(GOREME.lat + 0.005, GOREME.lon)).toBe(16);
    expect(closestLevelAt(GUIDE_AREA.south, GUIDE_AREA.west)).toBe(13);
    expect(closestLevelAt(GUIDE_AREA.north, GUIDE_AREA.east)).toBe(13);
    expect(closestLevelAt(41, 29)).toBeUndefined();
  });
});
