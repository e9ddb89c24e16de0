import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { roleName, type MapFeature } from './features';

/** Sorts features into one GeoJSON file for each role, for Mapnik to read. Returns the files by role name. */
export async function writeRoleFiles(
  features: AsyncIterable<MapFeature>,
  folder: string,
): Promise<Map<string, string>> {
  const files = new Map<string, string>();
  for await (const feature of features) {
    const role = roleName(feature);
    const file = path.join(folder, `${role}.geojson`);
    const json = JSON.stringify({
      type: 'Feature',
      properties: { name: feature.name },
      geometry: feature.geometry,
    });
    appendFileSync(file, (files.has(role) ? ',' : '{"type":"FeatureCollection","features":[') + json);
    files.set(role, file);
  }
  for (const file of files.values()) appendFileSync(file, ']}');
  return files;
}
