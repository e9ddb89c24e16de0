import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import { distanceKm } from '@periyol/shared/rules/geo';
import { tilesInView } from '@periyol/shared/rules/map/mercator';
import { storedAncestor, type TileIndex } from '@periyol/shared/rules/map/tileIndex';
import type { Region } from '@periyol/shared/schemas/place';
import type { MapFeature } from './features';
import { readExtract } from './readExtract';
import { readPaths } from './readPaths';
import { BUILDINGS_FROM_ZOOM } from './style/groundPasses';

export type Town = Pick<Region, 'nameLocal' | 'category' | 'lat' | 'lon'>;

export interface MapSources {
  /** An .osm.pbf file. Without one, the map has only the towns and the extra paths. */
  extract?: string;
  /** GeoJSON files of footpaths that the extract lacks. */
  pathFiles: readonly string[];
  towns: readonly Town[];
}

const SAME_TOWN_KM = 4;

function repeatsTown({ name, geometry }: MapFeature, towns: readonly Town[]): boolean {
  if (geometry.type !== 'Point') return false;
  const [lon, lat] = geometry.coordinates;
  return towns.some(
    (town) =>
      distanceKm(town, { lat, lon }) < SAME_TOWN_KM && foldForSearch(town.nameLocal) === foldForSearch(name),
  );
}

/** Most of a city's buildings lie where no tile is close enough to show them. */
function isUnseenBuilding({ layer, geometry }: MapFeature, index: TileIndex): boolean {
  const corner = layer === 'buildings' && geometry.type === 'Polygon' && geometry.coordinates[0]?.[0];
  if (!corner) return false;
  const camera = { lon: corner[0], lat: corner[1], zoom: BUILDINGS_FROM_ZOOM };
  return tilesInView(camera, { width: 64, height: 64 }).every((tile) => storedAncestor(index, tile) !== tile);
}

/** Everything that the tiles of this index will show. */
export async function* readFeatures(
  { extract, pathFiles, towns }: MapSources,
  index: TileIndex,
): AsyncGenerator<MapFeature> {
  for (const { nameLocal, category, lat, lon } of towns) {
    yield {
      layer: 'labels',
      kind: `guide-${category}`,
      name: nameLocal,
      geometry: { type: 'Point', coordinates: [lon, lat] },
    };
  }
  for (const file of pathFiles) yield* await readPaths(file);
  if (extract === undefined) return;
  for await (const feature of readExtract(extract)) {
    if (!repeatsTown(feature, towns) && !isUnseenBuilding(feature, index)) yield feature;
  }
}
