import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { EQUATOR_METRES, TILE_POINTS, type Tile } from '@periyol/shared/rules/map/mercator';
import {
  TILE_THEMES,
  tileName,
  tilePath,
  withoutRepeats,
  type TileTheme,
} from '@periyol/shared/rules/map/tileIndex';
import type { Mapnik, MapnikImage } from './mapnik';
import { inksOf } from './style/inks';
import { styleSheet } from './style/styleSheet';

const PIXELS_PER_POINT = 2;
const TILE_PIXELS = TILE_POINTS * PIXELS_PER_POINT;
/** Tiles are cut from larger sheets, so that a name runs unbroken across them. */
const SHEET_TILES = 8;
const SHEET_PIXELS = SHEET_TILES * TILE_PIXELS;
const SHEETS_AT_ONCE = 2;
const FORMAT = 'png8';

interface Sheet {
  theme: TileTheme;
  corner: Tile;
  tiles: Tile[];
}

function cornerOf({ z, x, y }: Tile): Tile {
  return { z, x: x - (x % SHEET_TILES), y: y - (y % SHEET_TILES) };
}

function groupIntoSheets(wanted: readonly Tile[]): Sheet[] {
  return withoutRepeats(wanted.map(cornerOf)).flatMap((corner) => {
    const tiles = wanted.filter(
      (tile) => tile.z === corner.z && tileName(cornerOf(tile)) === tileName(corner),
    );
    return TILE_THEMES.map((theme) => ({ theme, corner, tiles }));
  });
}

function extentInMetres({ z, x, y }: Tile): number[] {
  const metres = (index: number): number => (index / 2 ** z - 0.5) * EQUATOR_METRES;
  return [metres(x), -metres(y + SHEET_TILES), metres(x + SHEET_TILES), -metres(y)];
}

async function draw(
  mapnik: Mapnik,
  sources: Map<string, object>,
  { theme, corner }: Sheet,
  image: MapnikImage,
): Promise<void> {
  const { xml, styles } = styleSheet(theme, corner.z);
  const map = new mapnik.Map(SHEET_PIXELS, SHEET_PIXELS);
  map.fromStringSync(xml, { strict: true });
  for (const { name, role } of styles) {
    const datasource = sources.get(role);
    if (datasource)
      map.add_layer(Object.assign(new mapnik.Layer(name, 'epsg:4326'), { datasource, styles: [name] }));
  }
  map.bufferSize = TILE_PIXELS;
  map.extent = extentInMetres(corner);
  await promisify(map.render.bind(map))(image, { scale: PIXELS_PER_POINT, buffer_size: TILE_PIXELS });
}

async function cutOut(image: MapnikImage, palette: object, tile: Tile, file: string): Promise<void> {
  const view = image.view(
    (tile.x % SHEET_TILES) * TILE_PIXELS,
    (tile.y % SHEET_TILES) * TILE_PIXELS,
    TILE_PIXELS,
    TILE_PIXELS,
  );
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await promisify(view.encode.bind(view))(FORMAT, { palette }));
}

interface RenderJob {
  roleFiles: Map<string, string>;
  tiles: readonly Tile[];
  folder: string;
  onProgress?: (done: number, total: number) => void;
}

/** Writes each tile in both themes, and returns how many files that made. */
export async function renderTiles(
  mapnik: Mapnik,
  { roleFiles, tiles, folder, onProgress }: RenderJob,
): Promise<number> {
  const sources = new Map(
    [...roleFiles].map(([role, file]) => [role, new mapnik.Datasource({ type: 'geojson', file })]),
  );
  const waiting = groupIntoSheets(tiles);
  let done = 0;

  const work = async (): Promise<void> => {
    // Reused, because the garbage collector does not see a native image's 64 MB.
    const image = new mapnik.Image(SHEET_PIXELS, SHEET_PIXELS);
    for (let sheet = waiting.shift(); sheet; sheet = waiting.shift()) {
      const { theme } = sheet;
      const inks = inksOf(theme, roleFiles.keys());
      await draw(mapnik, sources, sheet, image);
      // A palette caches its look-ups without a lock, so tiles encoded side by side cannot share one.
      await Promise.all(
        sheet.tiles.map((tile) =>
          cutOut(image, new mapnik.Palette(inks, 'rgb'), tile, path.join(folder, tilePath(theme, tile))),
        ),
      );
      done += sheet.tiles.length;
      onProgress?.(done, tiles.length * TILE_THEMES.length);
    }
  };
  const workers = Array.from({ length: SHEETS_AT_ONCE }, work);
  try {
    await Promise.all(workers);
  } finally {
    // After a failure, nothing may still be writing when the caller clears the folder.
    waiting.length = 0;
    await Promise.allSettled(workers);
  }
  return done;
}
