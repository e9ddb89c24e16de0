import { setImmediate } from 'node:timers/promises';
import type { Point } from '@periyol/shared/rules/geo';
import { SaxesParser } from 'saxes';
import { UnreadableFile } from './UnreadableFile';

const SLICE_CHARACTERS = 64 * 1024;

function pointOf(attributes: Record<string, string>): Point {
  const degrees = (name: string): number => Number(attributes[name]?.replace(',', '.') || NaN);
  return { lat: degrees('lat'), lon: degrees('lon') };
}

/** Each track segment, or each route when the file has no track. */
export async function gpxLines(text: string): Promise<Point[][]> {
  const tracks: Point[][] = [];
  const routes: Point[][] = [];
  let root: string | undefined;

  const parser = new SaxesParser();
  parser.on('error', () => {
    throw new UnreadableFile('This GPX file is damaged or cut short. Export it again.');
  });
  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    if ((root ??= tag) !== 'gpx') {
      throw new UnreadableFile('This is XML, but not GPX. If it is KML or TCX, export it again as GPX.');
    }
    if (tag === 'trkseg') tracks.push([]);
    if (tag === 'trkpt') tracks.at(-1)?.push(pointOf(attributes));
    if (tag === 'rte') routes.push([]);
    // Garmin keeps the way between two route points as `rpt`, in an extension of the first.
    if (tag === 'rtept' || tag === 'rpt') routes.at(-1)?.push(pointOf(attributes));
  });

  for (let start = 0; start < text.length; start += SLICE_CHARACTERS) {
    parser.write(text.slice(start, start + SLICE_CHARACTERS));
    // Lets visitors' requests through.
    await setImmediate();
  }
  parser.close();
  return tracks.some((points) => points.length > 1) ? tracks : routes;
}
