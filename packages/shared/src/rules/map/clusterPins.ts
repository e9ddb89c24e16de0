import type { Point } from '../geo';
import { toWorld, worldPoints } from './mercator';

/** One touch target, so that no pin covers another. */
export const PIN_SPACING = 44;

/** Drawn where its first pin is, so that a cluster never stands on empty ground. */
export type Cluster<Pin> = [first: Pin, ...others: Pin[]];

/** Each pin joins the first earlier one that it would touch at this zoom. */
export function clusterPins<Pin extends Point>(pins: readonly Pin[], zoom: number): Cluster<Pin>[] {
  const spacing = PIN_SPACING / worldPoints(zoom);
  const clusters: { x: number; y: number; pins: Cluster<Pin> }[] = [];
  for (const pin of pins) {
    const { x, y } = toWorld(pin);
    const home = clusters.find((other) => Math.abs(other.x - x) < spacing && Math.abs(other.y - y) < spacing);
    if (home) home.pins.push(pin);
    else clusters.push({ x, y, pins: [pin] });
  }
  return clusters.map((cluster) => cluster.pins);
}
