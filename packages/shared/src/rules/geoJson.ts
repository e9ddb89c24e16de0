import * as z from 'zod/mini';

const lineSchema = z.array(z.tuple([z.number(), z.number()], z.unknown()));
const partsSchema = z.array(z.unknown());
const nodeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: partsSchema }),
  z.object({ type: z.literal('GeometryCollection'), geometries: partsSchema }),
  z.object({ type: z.literal('Feature'), geometry: z.unknown() }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: partsSchema }),
  z.object({ type: z.literal(['Point', 'MultiPoint', 'Polygon', 'MultiPolygon']) }),
]);

/** Every line in parsed GeoJSON, skipping its other geometries. Throws when it is not GeoJSON. */
export function linesInGeoJson(json: unknown): [lon: number, lat: number][][] {
  const node = nodeSchema.parse(json);
  switch (node.type) {
    case 'FeatureCollection':
      return node.features.flatMap(linesInGeoJson);
    case 'GeometryCollection':
      return node.geometries.flatMap(linesInGeoJson);
    case 'Feature':
      return node.geometry ? linesInGeoJson(node.geometry) : [];
    case 'MultiLineString':
      return node.coordinates.flatMap((coordinates) => linesInGeoJson({ type: 'LineString', coordinates }));
    case 'LineString':
      return [node.coordinates.map(([lon, lat]) => [lon, lat])];
    default:
      return [];
  }
}
