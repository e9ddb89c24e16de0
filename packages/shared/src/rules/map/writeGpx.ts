import type { TrailLine } from '../../schemas/trail';

function xmlText(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ')
    .replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A GPX 1.1 track. Segments stay apart, and the line's credit and caveat travel with it. */
export function writeGpx({ name, caveat, line }: { name: string; caveat: string; line: TrailLine }): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Periyol" xmlns="http://www.topografix.com/GPX/1/1">',
    '  <trk>',
    `    <name>${xmlText(name)}</name>`,
    `    <desc>${xmlText(caveat)}</desc>`,
    `    <src>${xmlText(line.credit)}</src>`,
    ...line.segments.flatMap((segment) => [
      '    <trkseg>',
      ...segment.map(([lat, lon]) => `      <trkpt lat="${lat}" lon="${lon}"/>`),
      '    </trkseg>',
    ]),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
