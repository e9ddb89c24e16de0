import { setImmediate } from 'node:timers/promises';
import { closestMatch, lineLengthKm, matchStretches } from '@periyol/shared/rules/map/trailLine';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTrailLine } from '../../src/services/uploads/readTrailLine';

const read = (text: string) => readTrailLine(Buffer.from(text));
const gpx = (body: string) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3">${body}</gpx>`;
const latitudes = (from: number, to: number, count = 41) =>
  Array.from({ length: count }, (_, index) => from + ((to - from) * index) / (count - 1));
const points = (tag: string, lats: number[]) =>
  lats.map((lat) => `<${tag} lat="${lat}" lon="34.83"/>`).join('');
const track = (...segments: number[][]) =>
  `<trk>${segments.map((lats) => `<trkseg>${points('trkpt', lats)}</trkseg>`).join('')}</trk>`;

const [SOUTH, NORTH] = [latitudes(38.64, 38.65), latitudes(38.67, 38.68)];
const TWO_SEGMENTS = [
  [
    [38.64, 34.83],
    [38.65, 34.83],
  ],
  [
    [38.67, 34.83],
    [38.68, 34.83],
  ],
];

test('two segments of a track are not joined by a false line', async () => {
  const line = await read(gpx(track(SOUTH, NORTH)));
  expect(line).toEqual({ segments: TWO_SEGMENTS, accuracy: 'unchecked', remarks: [] });
  expect(lineLengthKm(line.segments)).toBeCloseTo(2.22);
  expect((await read(gpx(track([38.64, 38.65], [38.67, 38.68])))).segments).toEqual(TWO_SEGMENTS);
});

test('a watch that was paused within one segment gets no line across the gap', async () => {
  const { segments, remarks } = await read(gpx(track([...SOUTH, ...NORTH])));
  expect(segments).toEqual(TWO_SEGMENTS);
  expect(remarks.join()).toContain('split');
});

test("a route's detail in Garmin's extensions is all used", async () => {
  const zigzag = (from: number) =>
    latitudes(from + 0.0005, from + 0.0095, 20)
      .map((lat, index) => `<gpxx:rpt lat="${lat}" lon="${index % 2 ? 34.8303 : 34.8297}"/>`)
      .join('');
  const turn = (lat: number, detail = '') =>
    `<rtept lat="${lat}" lon="34.831"><extensions><gpxx:RoutePointExtension>${detail}</gpxx:RoutePointExtension></extensions></rtept>`;
  const file = gpx(`<rte>${turn(38.64, zigzag(38.64))}${turn(38.65, zigzag(38.65))}${turn(38.66)}</rte>`);
  const line = await read(file);

  const given = [...file.matchAll(/lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lon]) => ({
    lat: Number(lat),
    lon: Number(lon),
  }));
  expect(given).toHaveLength(43);
  for (const point of given)
    expect(closestMatch(matchStretches(point, line.segments)).awayMetres).toBeLessThan(5);
  const lats = line.segments.flat().map(([lat]) => lat);
  expect(lats).toEqual(lats.toSorted((one, other) => one - other));
  expect(line.accuracy).toBe('unchecked');
});

test('a route of three far points is an approximate outline, and a track beside it wins', async () => {
  const route = `<rte>${points('rtept', [38.64, 38.65, 38.66])}</rte>`;
  expect((await read(gpx(route))).accuracy).toBe('approximate');
  expect((await read(gpx(route + track(SOUTH, NORTH)))).segments).toEqual(TWO_SEGMENTS);
});

test("a phone's file is read despite a byte-order mark, waypoints, empty segments and no namespace", async () => {
  const body = `<metadata><name><![CDATA[Güllüdere & <back>]]></name></metadata><wpt lat="41" lon="29"/>${track([], SOUTH, [38.66], NORTH)}`;
  const file = `\ufeff\r\n<gpx version="1.0">\r\n${body.replaceAll('"34.83"/>', "'34.83'><ele>1100</ele></trkpt>\r\n")}</gpx>`;
  expect((await read(file)).segments).toEqual(TWO_SEGMENTS);
});

test('GeoJSON is read longitude first, with or without heights', async () => {
  const geometry = {
    type: 'MultiLineString',
    coordinates: [SOUTH.map((lat) => [34.83, lat, 1100]), NORTH.map((lat) => [34.83, lat])],
  };
  const features = [null, { type: 'Point', coordinates: [29, 41] }, geometry].map((shape) => ({
    type: 'Feature',
    geometry: shape,
  }));
  expect((await read(JSON.stringify(geometry))).segments).toEqual(TWO_SEGMENTS);
  expect((await read(JSON.stringify({ type: 'FeatureCollection', features }))).segments).toEqual(
    TWO_SEGMENTS,
  );
});

test.each([
  [
    'swapped coordinates',
    '{"type":"LineString","coordinates":[[38.64,34.83],[38.65,34.83]]}',
    'look swapped',
  ],
  ['a walk somewhere else', gpx(track([38.64, 41])), 'Point 2 (41, 34.83) is outside Cappadocia.'],
  [
    'a point with no position',
    gpx(track(SOUTH)).replace('lat="38.64"', ''),
    'Point 1 has no readable position',
  ],
  ['only waypoints', gpx(points('wpt', SOUTH)), 'no track, route or line'],
  ['its end cut off', gpx(track(SOUTH, NORTH)).split('</trkseg>')[0] ?? '', 'cut short'],
  ['a misspelt type', '{"type":"Linestring","coordinates":[[34.83,38.64],[34.83,38.65]]}', 'misspelt'],
  ['broken JSON', '{"type":"LineString","coordinates":[[34.8,', 'not valid GeoJSON'],
  ['KML in it', '<kml><Document/></kml>', 'export it again as GPX'],
  ['a ZIP in it', 'PK\u0003\u0004', 'export it again as GPX'],
  [
    'an XML entity',
    `<!DOCTYPE gpx [<!ENTITY a "aaaa">]><gpx><name>&a;</name>${track(SOUTH)}</gpx>`,
    'damaged',
  ],
])('a file with %s is refused with the cause', async (_, text, words) => {
  await expect(read(text)).rejects.toThrow(words);
});

test('thinning a recording leaves every recorded point within five metres of the line', async () => {
  const step = fc.integer({ min: -20, max: 20 }).map((units) => units / 1e5);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(step, step), { minLength: 2, maxLength: 700, size: 'max' }),
      async (steps) => {
        let here = { lat: 38.65, lon: 34.83 };
        const walk = steps.map(([north, east]) => (here = { lat: here.lat + north, lon: here.lon + east }));
        const { segments } = await read(
          JSON.stringify({ type: 'LineString', coordinates: walk.map(({ lat, lon }) => [lon, lat]) }),
        );
        for (const point of walk)
          expect(closestMatch(matchStretches(point, segments)).awayMetres).toBeLessThan(5);
      },
    ),
    { seed: 6, numRuns: 12 },
  );
});

test('other work goes on while a long recording is read', async () => {
  const reading = read(gpx(track(latitudes(38.64, 38.68, 28_800)))).then(() => 'read');
  expect(await Promise.race([reading, setImmediate('other work')])).toBe('other work');
  await reading;
});

test.each([
  [60_000, '5,000 points at most'],
  [100_001, 'over 100,000 points'],
])('a zigzag of %d points is refused with the cause', async (count, words) => {
  const coordinates = latitudes(38.64, 38.68, count).map((lat, index) => [index % 2 ? 34.83 : 34.831, lat]);
  await expect(read(JSON.stringify({ type: 'LineString', coordinates }))).rejects.toThrow(words);
});
