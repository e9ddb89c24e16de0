import type { Point } from '@periyol/shared/rules/geo';
import { DOMParser } from '@xmldom/xmldom';
import { UnreadableFile } from './UnreadableFile';

function descendants(parent: Document | Element, name: string): Element[] {
  return Array.from(parent.getElementsByTagNameNS('*', name));
}

function pointOf(element: Element): Point {
  const degrees = (name: string): number => Number(element.getAttribute(name)?.replace(',', '.') || NaN);
  return { lat: degrees('lat'), lon: degrees('lon') };
}

function parseXml(text: string): Document {
  const refuse = (): never => {
    throw new UnreadableFile('This GPX file is damaged or cut short. Export it again.');
  };
  const document = new DOMParser({ errorHandler: refuse }).parseFromString(text, 'text/xml');
  if (descendants(document, 'gpx').length === 0) {
    throw new UnreadableFile('This is XML, but not GPX. If it is KML or TCX, export it again as GPX.');
  }
  // The parser accepts a file that stops between two tags, which would pass for a shorter walk.
  if (!/<\/(\w+:)?gpx\s*>/.test(text)) refuse();
  return document;
}

/** Each track segment, or each route when the file has no track. */
export function gpxLines(text: string): Point[][] {
  const document = parseXml(text);
  const tracks = descendants(document, 'trkseg').map((segment) => descendants(segment, 'trkpt').map(pointOf));
  if (tracks.some((points) => points.length > 1)) return tracks;

  // Garmin keeps the way between two route points in an extension of the first.
  return descendants(document, 'rte').map((route) =>
    descendants(route, 'rtept').flatMap((turn) => [turn, ...descendants(turn, 'rpt')].map(pointOf)),
  );
}
