import type { TransportLink } from '../../schemas/transport';
import { distanceKm, nearestTo, type Point } from '../geo';
import type { LocalGuide, Localized } from '../guide/localize';

/** How far from a stop's town centre or site a place may lie and still count as served. */
const WALK_TO_STOP_KM = 1.5;

type Link = Localized<TransportLink>;
type Halt = Point & { id: string; names: string };

export interface Ride {
  link: Link;
  from: string;
  to: string;
  /** The date that the link's source gives, if it gives one. */
  sourceDate: string | null;
}

/** One ride, or two with a change. Empty when the guide knows of no service between the two points. */
export function findRides(
  from: Point,
  to: Point,
  guide: Pick<LocalGuide, 'transport' | 'regions' | 'places'>,
): Ride[] {
  const sites: Halt[] = [...guide.regions, ...guide.places];
  const lines = guide.transport.map((link) => {
    const ids = [link.fromRegionId, link.toRegionId, ...link.viaRegionIds, ...link.viaPlaceIds];
    const halts = sites.filter(({ id }) => ids.includes(id));
    const haltNear = (point: Point): Halt | undefined =>
      nearestTo(
        point,
        halts.filter((halt) => distanceKm(point, halt) <= WALK_TO_STOP_KM),
      );
    return { link, halts, board: haltNear(from), alight: haltNear(to) };
  });
  const ride = (link: Link, board: Halt, alight: Halt): Ride => {
    const sourceDate = link.frequency?.sourceDate ?? link.duration?.sourceDate ?? null;
    return { link, from: board.names, to: alight.names, sourceDate };
  };

  for (const { link, board, alight } of lines) {
    if (board && alight && board !== alight) return [ride(link, board, alight)];
  }
  const changes = lines.flatMap(({ link, halts, board }) =>
    lines.flatMap(({ link: onward, halts: onwardHalts, alight }) => {
      if (!board || !alight || board === alight) return [];
      return halts
        .filter((halt) => halt !== board && halt !== alight && onwardHalts.includes(halt))
        .map((change) => ({
          km: distanceKm(board, change) + distanceKm(change, alight),
          rides: [ride(link, board, change), ride(onward, change, alight)],
        }));
    }),
  );
  return changes.sort((a, b) => a.km - b.km)[0]?.rides ?? [];
}
