import { loadOnce, useLoaded } from '../loading/arrivals';
import { useInstalledPack } from './installedPack';
import type { PackTiles } from './openPack';

export type { PackTiles };

const noTiles = loadOnce(() => Promise.resolve(null));

/** The installed pack's map tiles, or null when it has none. Suspends while they are first looked up. */
export function usePackTiles(): PackTiles | null {
  return useLoaded(useInstalledPack()?.tiles() ?? noTiles());
}
