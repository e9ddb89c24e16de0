import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import { distanceKm } from '@periyol/shared/rules/geo';
import { tilesInView } from '@periyol/shared/rules/mercator';
import { storedAncestor, type TileIndex } from '@periyol/shared/rules/tileIndex';
import type { Region } from '@periyol/shared/schemas/place';
import type { LayerName, MapFeature } from './features';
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

/** One GeoJSON text for each layer that has features. */
export type Layers = Map<LayerName, string>;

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

export async function collectLayers(
  { extract, pathFiles, towns }: MapSources,
  index: TileIndex,
): Promise<Layers> {
  // Kept as text, which takes a quarter of the memory of nested arrays.
  const texts = new Map<LayerName, string[]>();
  const add = ({ layer, geometry, ...properties }: MapFeature): void => {
    if (!texts.has(layer)) texts.set(layer, []);
    texts.get(layer)?.push(JSON.stringify({ type: 'Feature', properties, geometry }));
  };

  for (const { nameLocal, category, lat, lon } of towns) {
    add({
      layer: 'labels',
      kind: `guide-${category}`,
      name: nameLocal,
      geometry: { type: 'Point', coordinates: [lon, lat] },
    });
  }
  for (const file of pathFiles) (await readPaths(file)).forEach(add);
  if (extract !== undefined) {
    for await (const feature of readExtract(extract)) {
      if (!repeatsTown(feature, towns) && !isUnseenBuilding(feature, index)) add(feature);
    }
  }
  return new Map(
    [...texts].map(([layer, features]) => [
      layer,
      `{"type":"FeatureCollection","features":[${features.join()}]}`,
    ]),
  );
}
