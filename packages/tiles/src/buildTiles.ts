import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Tile } from '@periyol/shared/rules/map/mercator';
import { indexTiles, TILE_INDEX_FILE, TILE_THEMES } from '@periyol/shared/rules/map/tileIndex';
import { loadMapnik } from './mapnik';
import { MapSourceError } from './MapSourceError';
import { readFeatures, type MapSources } from './readFeatures';
import { renderTiles } from './renderTiles';
import { writeRoleFiles } from './writeRoleFiles';

export interface TileJob extends MapSources {
  tiles: readonly Tile[];
  folder: string;
  onProgress?: (done: number, total: number) => void;
}

async function checkReplaceable(folder: string): Promise<void> {
  const ours: string[] = [TILE_INDEX_FILE, ...TILE_THEMES, '.DS_Store'];
  const stranger = (existsSync(folder) ? await readdir(folder) : []).find((name) => !ours.includes(name));
  if (stranger) throw new MapSourceError(folder, `holds "${stranger}". Tiles need a folder of their own.`);
}

/** Draws a new set of tiles, and only then puts it in the old set's place. Returns the number drawn. */
export async function buildTiles({ tiles, folder, onProgress, ...sources }: TileJob): Promise<number> {
  const mapnik = loadMapnik();
  await checkReplaceable(folder);
  const index = indexTiles(tiles);

  await mkdir(folder, { recursive: true });
  const workshop = await mkdtemp(`${path.resolve(folder)}-`);
  try {
    const roleFiles = await writeRoleFiles(readFeatures(sources, index), workshop);
    const fresh = path.join(workshop, 'new');
    const count = await renderTiles(mapnik, { roleFiles, tiles, folder: fresh, onProgress });
    await writeFile(path.join(fresh, TILE_INDEX_FILE), JSON.stringify(index));
    await rename(folder, path.join(workshop, 'old'));
    await rename(fresh, folder);
    return count;
  } finally {
    await rm(workshop, { recursive: true, force: true });
  }
}
