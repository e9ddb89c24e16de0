import type { Segment } from '../../schemas/trail';
import { distanceKm, radians, type Point } from '../geo';

/** How a position relates to one stretch of a line. */
export interface LineMatch {
  /** From the position to the stretch. */
  awayMetres: number;
  /** From the line's start to the nearest spot on the stretch. Gaps between segments do not count. */
  alongMetres: number;
}

export function pointsOf(segments: readonly Segment[]): Point[] {
  return segments.flat().map(([lat, lon]) => ({ lat, lon }));
}

function stretchesOf(segments: readonly Segment[]): [from: Point, to: Point][] {
  return segments.flatMap((segment) => {
    const points = pointsOf([segment]);
    return points.slice(1).map((to, index): [Point, Point] => [points[index] ?? to, to]);
  });
}

export function lineLengthKm(segments: readonly Segment[]): number {
  return stretchesOf(segments).reduce((sum, [from, to]) => sum + distanceKm(from, to), 0);
}

/** How far from `from` towards `to` the spot nearest to a point lies, from 0 to 1. */
function nearestShare(point: Point, from: Point, to: Point): number {
  const squeeze = Math.cos(radians(from.lat));
  const [east, north] = [(to.lon - from.lon) * squeeze, to.lat - from.lat];
  const reach = (point.lon - from.lon) * squeeze * east + (point.lat - from.lat) * north;
  return Math.max(0, Math.min(1, reach / (east ** 2 + north ** 2) || 0));
}

export function matchStretches(point: Point, segments: readonly Segment[]): LineMatch[] {
  let passedMetres = 0;
  return stretchesOf(segments).map(([from, to]) => {
    const share = nearestShare(point, from, to);
    const spot = { lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share };
    const metres = distanceKm(from, to) * 1000;
    passedMetres += metres;
    return { awayMetres: distanceKm(point, spot) * 1000, alongMetres: passedMetres - metres * (1 - share) };
  });
}

export function closestMatch(matches: readonly LineMatch[]): LineMatch {
  return matches.reduce((best, match) => (match.awayMetres < best.awayMetres ? match : best));
}

/** Of the trails that have a line, the one that passes closest. */
export function nearestTrail<T extends { line: { segments: Segment[] } | null }>(
  point: Point,
  trails: readonly T[],
): { trail: T; awayMetres: number } | undefined {
  return trails
    .flatMap((trail) =>
      trail.line
        ? { trail, awayMetres: closestMatch(matchStretches(point, trail.line.segments)).awayMetres }
        : [],
    )
    .sort((one, other) => one.awayMetres - other.awayMetres)[0];
}
