import type { Stop } from '../../schemas/route';
import type { Point } from '../geo';
import { estimateTravelMinutes, type TravelMode } from '../travelTime';

const LONGEST_SUGGESTED_WALK_MINUTES = 60;

export type WayOn = Pick<Stop, 'travelMode' | 'farMode'>;

/** A ready-made plan's stroll must not become a day's march when the stops are reordered. */
export function legMode({ travelMode, farMode }: WayOn, from: Point, to: Point): TravelMode {
  const isFar = farMode && estimateTravelMinutes(from, to, travelMode) > LONGEST_SUGGESTED_WALK_MINUTES;
  return isFar ? farMode : travelMode;
}
