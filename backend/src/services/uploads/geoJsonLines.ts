import type { Point } from '@periyol/shared/rules/geo';
import { linesInGeoJson } from '@periyol/shared/rules/geoJson';
import { UnreadableFile } from './UnreadableFile';

export function geoJsonLines(text: string): Point[][] {
  try {
    return linesInGeoJson(JSON.parse(text)).map((line) => line.map(([lon, lat]) => ({ lat, lon })));
  } catch (cause) {
    const fault =
      cause instanceof SyntaxError
        ? 'it is damaged or cut short'
        : 'a type is missing or misspelt, or a position is not two numbers';
    throw new UnreadableFile(`This file is not valid GeoJSON: ${fault}. Export it again.`, { cause });
  }
}
