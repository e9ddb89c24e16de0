import type { RoadLeg } from '../../schemas/routeTime';

/** A road time belongs to two points and a mode, never to a position in a list. */
export function roadLegKey({ from, to, mode }: RoadLeg): string {
  return `${mode} ${from.lat},${from.lon} ${to.lat},${to.lon}`;
}
