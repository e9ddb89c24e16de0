import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import type { Guide } from '@periyol/shared/schemas/guide';
import type { TileJob } from './buildTiles';
import { planTiles } from './coverage';

/** What the guide decides about its map: which towns are lettered first, and where it is drawn close up. */
export function guideMap({ regions, places, terminals, trails }: Guide): Pick<TileJob, 'towns' | 'tiles'> {
  const alongTrails = trails.flatMap(({ line, start, end }) => [
    ...pointsOf(line?.segments ?? []),
    ...[start, end].flatMap(({ near }) => near ?? []),
  ]);
  return {
    towns: regions.map(({ nameLocal, category, lat, lon }) => ({ nameLocal, category, lat, lon })),
    tiles: planTiles([...regions, ...places, ...terminals, ...alongTrails]),
  };
}
