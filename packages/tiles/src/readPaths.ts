import { readFile, stat } from 'node:fs/promises';
import * as z from 'zod/mini';
import { isInGuideArea } from '@periyol/shared/rules/geo';
import type { MapFeature, Position } from './features';
import { MapSourceError } from './MapSourceError';

const MAX_MEGABYTES = 20;

const lineSchema = z.array(z.tuple([z.number(), z.number()], z.unknown())).check(z.minLength(2));
const partsSchema = z.array(z.unknown());
const nodeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('FeatureCollection'), features: partsSchema }),
  z.object({ type: z.literal('GeometryCollection'), geometries: partsSchema }),
  z.object({ type: z.literal('Feature'), geometry: z.unknown() }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: partsSchema }),
  z.object({ type: z.literal(['Point', 'MultiPoint', 'Polygon', 'MultiPolygon']) }),
]);

function linesOf(json: unknown): Position[][] {
  const node = nodeSchema.parse(json);
  switch (node.type) {
    case 'FeatureCollection':
      return node.features.flatMap(linesOf);
    case 'GeometryCollection':
      return node.geometries.flatMap(linesOf);
    case 'Feature':
      return node.geometry ? linesOf(node.geometry) : [];
    case 'MultiLineString':
      return node.coordinates.flatMap((coordinates) => linesOf({ type: 'LineString', coordinates }));
    case 'LineString':
      return [node.coordinates.map(([lon, lat]) => [lon, lat])];
    default:
      return [];
  }
}

function parseLines(file: string, bytes: Uint8Array): Position[][] {
  try {
    return linesOf(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (cause) {
    const fault =
      cause instanceof SyntaxError
        ? `is not JSON in UTF-8: ${cause.message}`
        : 'is not GeoJSON: each "type" must be spelt exactly, and each line needs two or more [longitude, latitude] pairs of numbers.';
    throw new MapSourceError(file, fault, cause);
  }
}

/** The lines of a GeoJSON file, as footpaths. */
export async function readPaths(file: string): Promise<MapFeature[]> {
  const refuse = (cause: unknown): never => {
    throw MapSourceError.unreadable(file, cause);
  };
  if ((await stat(file).catch(refuse)).size > MAX_MEGABYTES * 1e6)
    throw new MapSourceError(file, `is larger than ${MAX_MEGABYTES} MB.`);
  const lines = parseLines(file, await readFile(file).catch(refuse)).filter((line) =>
    line.some(([lon, lat]) => isInGuideArea({ lat, lon })),
  );
  if (lines.length === 0)
    throw new MapSourceError(file, 'has no line in Cappadocia. GeoJSON puts longitude before latitude.');
  return lines.map((coordinates) => ({
    layer: 'roads',
    kind: 'path',
    name: '',
    geometry: { type: 'LineString', coordinates },
  }));
}
