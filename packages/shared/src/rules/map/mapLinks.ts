import type { Point } from '../geo';
import type { TravelMode } from '../travelTime';

const GOOGLE_MODES: Record<TravelMode, string> = { walk: 'walking', drive: 'driving', transit: 'transit' };
const APPLE_MODES: Record<TravelMode, string> = { walk: 'w', drive: 'd', transit: 'r' };

/** Five decimals, about a metre, in ASCII whatever the language. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}

export function formatPoint({ lat, lon }: Point): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

export function pinLink(point: Point): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatPoint(point)}`;
}

export function googleDirectionsLink(to: Point, mode: TravelMode): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatPoint(to)}&travelmode=${GOOGLE_MODES[mode]}`;
}

export function appleDirectionsLink(to: Point, mode: TravelMode): string {
  return `https://maps.apple.com/?daddr=${formatPoint(to)}&dirflg=${APPLE_MODES[mode]}`;
}

/** Opens whichever maps app an Android phone has, Google's or not. */
export function geoLink(point: Point): string {
  return `geo:0,0?q=${formatPoint(point)}`;
}
