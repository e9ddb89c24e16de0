import type { LayerName, Role } from './features';

export type Tags = Record<string, string | undefined>;

/** A tag's key, its values (or `*` for any but "no"), and the role that they earn. The first match wins. */
type TagRule = [key: string, values: string, layer: LayerName, kind: string];

const POINTS: TagRule[] = [
  ['place', 'city', 'labels', 'city'],
  ['place', 'town', 'labels', 'town'],
  ['place', 'village', 'labels', 'village'],
  ['place', 'hamlet suburb', 'labels', 'hamlet'],
  ['natural', 'peak volcano', 'labels', 'peak'],
];

const LINES: TagRule[] = [
  ['highway', 'motorway trunk', 'roads', 'trunk'],
  ['highway', 'primary secondary motorway_link trunk_link', 'roads', 'main'],
  ['highway', 'tertiary primary_link secondary_link', 'roads', 'country'],
  ['highway', 'unclassified residential living_street tertiary_link road', 'roads', 'street'],
  ['highway', 'service pedestrian', 'roads', 'lane'],
  ['highway', 'track', 'roads', 'track'],
  ['highway', 'path footway steps bridleway cycleway', 'roads', 'path'],
  ['waterway', 'river', 'waterways', 'river'],
  ['waterway', 'stream canal', 'waterways', 'stream'],
];

const AREAS: TagRule[] = [
  ['building', '*', 'buildings', 'building'],
  ['natural', 'water', 'water', 'water'],
  ['landuse', 'reservoir basin', 'water', 'water'],
  ['waterway', 'riverbank', 'water', 'water'],
  ['landuse', 'forest', 'land', 'wood'],
  ['natural', 'wood', 'land', 'wood'],
  ['leisure', 'park garden pitch', 'land', 'green'],
  ['landuse', 'grass meadow cemetery orchard vineyard', 'land', 'green'],
  ['natural', 'scrub grassland wetland', 'land', 'green'],
  ['natural', 'bare_rock scree sand', 'land', 'rock'],
  ['landuse', 'farmland', 'land', 'field'],
  ['landuse', 'residential commercial retail industrial', 'land', 'built'],
];

/** The only tags that are read from an extract. */
export const USED_TAGS = [...[...POINTS, ...LINES, ...AREAS].map(([key]) => key), 'name', 'name:tr', 'type'];

function roleFinder(rules: TagRule[]): (tags: Tags) => Role | undefined {
  const matchers = rules.map(([key, values, layer, kind]) => ({
    key,
    values: new Set(values.split(' ')),
    role: { layer, kind },
  }));
  return (tags) =>
    matchers.find(({ key, values }) => {
      const value = tags[key] ?? 'no';
      return values.has(value) || (values.has('*') && value !== 'no');
    })?.role;
}

export const pointRole = roleFinder(POINTS);
export const lineRole = roleFinder(LINES);
export const areaRole = roleFinder(AREAS);

/** Turkish, as on the signs. */
export function signpostName(tags: Tags): string {
  return tags['name:tr'] ?? tags.name ?? '';
}
