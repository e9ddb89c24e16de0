import type { Tile } from './mercator';

export const TILE_THEMES = ['light', 'dark'] as const;
export type TileTheme = (typeof TILE_THEMES)[number];

export const TILE_INDEX_FILE = 'index.json';

/** The whole region has tiles up to `region`; the surroundings of places and trails up to `closest`. */
export const TILE_ZOOMS = { widest: 8, region: 13, closest: 16 } as const;

/** The tiles that a folder holds in each theme: the rows of every column, keyed `z/x`. */
export interface TileIndex {
  columns: Record<string, number[]>;
}

export function indexTiles(tiles: readonly Tile[]): TileIndex {
  const columns: TileIndex['columns'] = {};
  for (const { z, x, y } of tiles) (columns[`${z}/${x}`] ??= []).push(y);
  return { columns };
}

export function tileName({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function tilePath(theme: TileTheme, tile: Tile): string {
  return `${theme}/${tileName(tile)}.png`;
}

export function withoutRepeats(tiles: readonly Tile[]): Tile[] {
  return [...new Map(tiles.map((tile) => [tileName(tile), tile])).values()];
}

/** The tile itself if it is stored, or else the closest stored tile that contains it. */
export function storedAncestor(index: TileIndex, tile: Tile): Tile | null {
  if (index.columns[`${tile.z}/${tile.x}`]?.includes(tile.y)) return tile;
  return tile.z > 0 ? storedAncestor(index, { z: tile.z - 1, x: tile.x >> 1, y: tile.y >> 1 }) : null;
}

/** The stored tiles that cover the wanted ones, in drawing order: enlarged parents lie underneath. */
export function storedCover(index: TileIndex, wanted: readonly Tile[]): Tile[] {
  const stored = wanted.flatMap((tile) => storedAncestor(index, tile) ?? []);
  return withoutRepeats(stored).sort((one, other) => one.z - other.z);
}
