import type { Place, PlaceKind } from '../../schemas/place';

export const MAP_LAYERS = ['sights', 'trails', 'viewpoints', 'sunset', 'atv'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

const LAYER_OF_KIND: Record<PlaceKind, MapLayer> = {
  sight: 'sights',
  museum: 'sights',
  underground: 'sights',
  viewpoint: 'viewpoints',
  sunset: 'sunset',
  atv: 'atv',
};

/** What a place shows as with these layers on: its own kind, or else another that it is good for. */
export function shownKind(
  { kind, alsoGoodFor }: Pick<Place, 'kind' | 'alsoGoodFor'>,
  layers: readonly MapLayer[],
): PlaceKind | undefined {
  return [kind, ...alsoGoodFor].find((candidate) => layers.includes(LAYER_OF_KIND[candidate]));
}
