import { distanceKm, GOREME, isInGuideArea, radians, type Point } from '@periyol/shared/rules/geo';
import { formatDegrees } from '@periyol/shared/rules/map/mapLinks';
import { importedLineSchema, type ImportedLine } from '@periyol/shared/schemas/editing';
import type { Segment } from '@periyol/shared/schemas/trail';
import simplify from 'simplify-js';
import { geoJsonLines } from './geoJsonLines';
import { gpxLines } from './gpxLines';
import { UnreadableFile } from './UnreadableFile';

/** About two metres: finer than a phone's position. */
const TOLERANCE_DEGREES = 0.000018;
/** Points typically further apart than this only outline a path. */
const OUTLINE_STEP_KM = 0.15;
/** In a close recording, a step this long is a lost signal or a pause, not a path. */
const GAP_KM = 0.5;
/** Over a day, at a point a second. */
const MAX_POINTS = 100_000;
/** Thinning a zigzag takes quadratic time and a stack frame a point, so it works on this many at once. */
const THINNED_AT_ONCE = 500;

async function linesOf(text: string): Promise<Point[][]> {
  if (text.startsWith('<')) return gpxLines(text);
  if (text.startsWith('{')) return geoJsonLines(text);
  throw new UnreadableFile(
    'This is not a GPX or GeoJSON file in UTF-8. If it is FIT, KMZ or ZIP, export it again as GPX.',
  );
}

function checkPoints(points: Point[]): void {
  if (points.length > MAX_POINTS) {
    throw new UnreadableFile('This file has over 100,000 points. Export this walk alone.');
  }
  const index = points.findIndex((point) => !isInGuideArea(point));
  if (!points[index]) return;
  const { lat, lon } = points[index];
  if (Number.isNaN(lat + lon)) throw new UnreadableFile(`Point ${index + 1} has no readable position.`);
  const hint = isInGuideArea({ lat: lon, lon: lat }) ? ' Latitude and longitude look swapped.' : '';
  throw new UnreadableFile(`Point ${index + 1} (${lat}, ${lon}) is outside Cappadocia.${hint}`);
}

function stepsKm(points: Point[]): number[] {
  return points.slice(1).map((point, index) => distanceKm(points[index] ?? point, point));
}

function splitAtGaps(points: Point[]): Point[][] {
  const starts = [0, ...stepsKm(points).flatMap((km, index) => (km > GAP_KM ? [index + 1] : []))];
  return starts.map((start, turn) => points.slice(start, starts[turn + 1]));
}

function thinned(points: Point[]): Segment {
  const squeeze = Math.cos(radians(GOREME.lat));
  const flat = points.map(({ lat, lon }) => ({ x: lon * squeeze, y: lat }));
  const kept = flat.slice(0, 1);
  for (let start = 0; start < flat.length - 1; start += THINNED_AT_ONCE) {
    kept.push(...simplify(flat.slice(start, start + THINNED_AT_ONCE + 1), TOLERANCE_DEGREES).slice(1));
  }
  return kept.map(({ x, y }) => [Number(formatDegrees(y)), Number(formatDegrees(x / squeeze))]);
}

/** Reads a GPX or GeoJSON file. Segments are never joined, since a line across a gap may cross a cliff. */
export async function readTrailLine(bytes: Uint8Array): Promise<ImportedLine> {
  const lines = (await linesOf(new TextDecoder().decode(bytes).trim())).filter((points) => points.length > 1);
  if (lines.length === 0) throw new UnreadableFile('This file has no track, route or line in it.');
  checkPoints(lines.flat());

  const steps = lines.flatMap(stepsKm).sort((one, other) => one - other);
  const isOutline = (steps[Math.floor(steps.length / 2)] ?? 0) > OUTLINE_STEP_KM;
  const pieces = isOutline ? lines : lines.flatMap(splitAtGaps);
  const remarks = [];
  if (isOutline) remarks.push('Its points are far apart, so it is marked as an approximate outline.');
  if (pieces.length > lines.length) remarks.push('It was split where the recording jumps more than 500 m.');

  const line = importedLineSchema.safeParse({
    segments: pieces.filter((points) => points.length > 1).map(thinned),
    accuracy: isOutline ? 'approximate' : 'unchecked',
    remarks,
  });
  if (line.success) return line.data;
  throw new UnreadableFile('A trail can have 50 segments of 5,000 points at most. Export this walk alone.');
}
