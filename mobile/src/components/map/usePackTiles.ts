import type { TileIndex } from '@periyol/shared/rules/tileIndex';

export function usePackTiles(): { index: TileIndex; uriOf(path: string): string } | null {
  return null;
}
