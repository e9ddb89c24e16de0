export interface Point {
  lat: number;
  lon: number;
}

export const GUIDE_AREA = { south: 38.15, north: 38.95, west: 34.15, east: 35.55 } as const;

/** The main town, which stands for the region where one position is needed. */
export const GOREME: Point = { lat: 38.64284, lon: 34.82885 };

const EARTH_RADIUS_KM = 6371;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function distanceKm(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function compassPoint(from: Point, to: Point): CompassPoint {
  const [fromLat, toLat, lonGap] = [radians(from.lat), radians(to.lat), radians(to.lon - from.lon)];
  const bearing = Math.atan2(
    Math.sin(lonGap) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonGap),
  );
  return COMPASS_POINTS.at(Math.round(bearing / (Math.PI / 4))) ?? 'n';
}

export function isInGuideArea({ lat, lon }: Point): boolean {
  return (
    lat >= GUIDE_AREA.south && lat <= GUIDE_AREA.north && lon >= GUIDE_AREA.west && lon <= GUIDE_AREA.east
  );
}

export function nearestTo<T extends Point>(point: Point, candidates: readonly T[]): T | undefined {
  return candidates.reduce<T | undefined>(
    (best, candidate) => (best && distanceKm(point, best) <= distanceKm(point, candidate) ? best : candidate),
    undefined,
  );
}
