import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { tilePath, type TileTheme } from '@periyol/shared/rules/map/tileIndex';
import { buildTiles } from '../src/buildTiles';
import { loadMapnik } from '../src/mapnik';
import { PALETTES } from '../src/style/palettes';
import { listTileFiles } from '../src/tileFolder';
import { nodes, relations, TILE, ways } from './smallTown';
import { writeExtract } from './writeExtract';

const TOWN = writeExtract(nodes, ways, relations);
const hasMapnik = await Promise.resolve()
  .then(loadMapnik)
  .then(Boolean, () => false);
let root: string;

beforeEach(async () => void (root = await mkdtemp(join(tmpdir(), 'tiles-'))));
afterEach(() => rm(root, { recursive: true }));

async function build(bytes: Uint8Array, tiles = [TILE]) {
  const extract = join(root, 'town.osm.pbf');
  await writeFile(extract, bytes);
  return buildTiles({ extract, pathFiles: [], towns: [], tiles, folder: join(root, 'tiles') });
}

const readTile = (theme: TileTheme) => readFile(join(root, 'tiles', tilePath(theme, TILE)));

describe.runIf(hasMapnik)('building tiles', () => {
  it.each(['light', 'dark'] as const)('draws every kind of feature where it lies, in %s', async (theme) => {
    await build(TOWN);
    const pixels = await sharp(await readTile(theme))
      .removeAlpha()
      .raw()
      .toBuffer();
    const at = (x: number, y: number) =>
      `#${pixels.toString('hex', (y * 512 + x) * 3, (y * 512 + x + 1) * 3).toUpperCase()}`;
    const row = (y: number, from: number, to: number) =>
      Array.from({ length: to - from }, (_, step) => at(from + step, y));
    const palette = PALETTES[theme];

    expect(pixels).toHaveLength(512 * 512 * 3);
    expect([at(250, 40), at(10, 100), at(250, 150)]).toEqual([palette.main, palette.minor, palette.water]);
    expect([at(50, 250), at(150, 250)]).toEqual([palette.building, palette.wood]);
    expect({ lake: at(300, 280), island: at(380, 360) }).toEqual({
      lake: palette.water,
      island: palette.ground,
    });
    expect(row(100, 0, 512)).toContain(palette.streetName);
    expect(row(470, 60, 140)).toContain(palette.village);
    expect(new Set(row(180, 0, 190)).size, 'the dashed path').toBeGreaterThan(1);
    expect(new Set(row(180, 210, 290)), 'where the path is outside the area').toEqual(
      new Set([palette.ground]),
    );
    expect(new Set(row(200, 0, 512)), 'the unbuilt road').toEqual(new Set([palette.ground]));
  });

  it('gives the same bytes again, and drops tiles that are no longer wanted', async () => {
    expect(await build(TOWN, [TILE, { ...TILE, x: TILE.x + 1 }])).toBe(4);
    const first = await readTile('light');
    await build(TOWN);
    expect(await readTile('light')).toEqual(first);
    expect(await listTileFiles(join(root, 'tiles'))).toEqual([
      tilePath('dark', TILE),
      'index.json',
      tilePath('light', TILE),
    ]);
    expect(await readdir(join(root, 'tiles/light/15'))).toHaveLength(1);
  });

  it('refuses a bad extract by its cause and keeps the previous tiles', async () => {
    await build(TOWN);
    const before = await readTile('dark');
    const paris = writeExtract([
      { type: 'node', id: 1, lat: 48.85, lon: 2.35, tags: { place: 'city', name: 'Paris' } },
    ]);
    await expect(build(Buffer.from('<html>Too many requests</html>'))).rejects.toThrow(
      'is not an OpenStreetMap',
    );
    await expect(build(Buffer.alloc(0))).rejects.toThrow('is not an OpenStreetMap');
    await expect(build(TOWN.subarray(0, -20))).rejects.toThrow('damaged or cut short');
    await expect(build(paris)).rejects.toThrow('nothing to draw in Cappadocia');
    await expect(build(writeExtract(ways, nodes))).rejects.toThrow('osmium sort');
    expect(await readTile('dark')).toEqual(before);
    expect(await readdir(root)).toEqual(['tiles', 'town.osm.pbf']);
  });

  it('never replaces a folder that holds something else', async () => {
    await mkdir(join(root, 'tiles/photos'), { recursive: true });
    await expect(build(TOWN)).rejects.toThrow('holds "photos"');
    expect(await readdir(join(root, 'tiles'))).toEqual(['photos']);
  });
});
