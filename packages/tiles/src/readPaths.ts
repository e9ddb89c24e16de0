import { readFile, stat } from 'node:fs/promises';
import { isInGuideArea } from '@periyol/shared/rules/geo';
import { linesInGeoJson } from '@periyol/shared/rules/geoJson';
import type { MapFeature, Position } from './features';
import { MapSourceError } from './MapSourceError';

const MAX_MEGABYTES = 20;

function parseLines(file: string, bytes: Uint8Array): Position[][] {
  try {
    const lines = linesInGeoJson(JSON.parse(new TextDecoder().decode(bytes)));
    if (lines.some(({ length }) => length < 2)) throw new RangeError('A line has too few points.');
    return lines;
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
