import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { TILE_INDEX_FILE, TILE_THEMES, tilePath, type TileIndex } from '@periyol/shared/rules/map/tileIndex';

/** The sorted relative paths of a folder's tiles and of its index. A folder with no index has none. */
export async function listTileFiles(folder: string): Promise<string[]> {
  const indexFile = path.join(folder, TILE_INDEX_FILE);
  if (!existsSync(indexFile)) return [];
  const { columns } = JSON.parse(await readFile(indexFile, 'utf8')) as TileIndex;
  const tiles = Object.entries(columns).flatMap(([column, rows]) => {
    const [z = 0, x = 0] = column.split('/').map(Number);
    return rows.map((y) => ({ z, x, y }));
  });
  return [
    TILE_INDEX_FILE,
    ...TILE_THEMES.flatMap((theme) => tiles.map((tile) => tilePath(theme, tile))),
  ].sort();
}
