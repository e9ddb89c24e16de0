import { distanceKm, type Point } from './geo';

export const TRAVEL_MODES = ['walk', 'drive', 'transit'] as const;

export type TravelMode = (typeof TRAVEL_MODES)[number];

const PACE: Record<TravelMode, { kmh: number; detour: number }> = {
  walk: { kmh: 4.5, detour: 1.3 },
  drive: { kmh: 40, detour: 1.4 },
  transit: { kmh: 25, detour: 1.5 },
};

export function estimateTravelMinutes(from: Point, to: Point, mode: TravelMode): number {
  const { kmh, detour } = PACE[mode];
  return Math.round(((distanceKm(from, to) * detour) / kmh) * 60);
}
