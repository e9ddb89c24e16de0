import type { Place } from '../../schemas/place';
import type { Stay, Stop } from '../../schemas/route';
import type { Point } from '../geo';
import type { LocalGuide, Localized } from '../guide/localize';
import { pinLink } from '../map/mapLinks';

export type PlanningGuide = Pick<LocalGuide, 'places' | 'regions' | 'trails'>;

/** A stop together with what the current guide says about it. */
export interface Visit {
  stop: Stop;
  name: string;
  nameLocal: string | null;
  /** Null for a stop that happens wherever one is, and for a trail end that nobody has placed. */
  entry: Point | null;
  exit: Point | null;
  /** True for the guide's own positions, the only ones that may be sent to the server. */
  inGuide: boolean;
  place?: Localized<Place>;
  trailEnds?: { from: string; to: string };
}

export function resolveStop(stop: Stop, guide: PlanningGuide, stay: Stay | null): Visit {
  const point =
    stop.kind === 'break' ? null : (stop.point ?? (stop.kind === 'booking' && stay ? stay.point : null));
  const asSaved: Visit = {
    stop,
    name: stop.name,
    nameLocal: null,
    entry: point,
    exit: point,
    inGuide: false,
  };

  if (stop.kind === 'place') {
    const place = guide.places.find(({ id }) => id === stop.placeId);
    const site = place ?? guide.regions.find(({ id }) => id === stop.placeId);
    if (!site) return asSaved;
    const entry = { lat: site.lat, lon: site.lon };
    return { stop, name: site.names, nameLocal: site.nameLocal, entry, exit: entry, inGuide: true, place };
  }
  if (stop.kind === 'trail') {
    const trail = guide.trails.find(({ id }) => id === stop.trailId);
    if (!trail) return asSaved;
    const [from, to] = stop.reversed ? [trail.end, trail.start] : [trail.start, trail.end];
    const trailEnds = { from: from.name, to: to.name };
    return {
      stop,
      name: trail.names,
      nameLocal: trail.nameLocal,
      entry: from.near,
      exit: to.near,
      inGuide: true,
      trailEnds,
    };
  }
  return asSaved;
}

/** The map link that goes out with a shared stop. A pickup has none, which keeps the stay private. */
export function sharedLink({ stop, entry }: Visit): string | null {
  return entry && (stop.kind !== 'booking' || stop.point) ? pinLink(entry) : null;
}

/** Whether its pin is an estimate, or marks open country rather than a door. */
export function hasRoughPin({ place, trailEnds }: Pick<Visit, 'place' | 'trailEnds'>): boolean {
  return place ? place.openGround || place.position === 'approximate' : trailEnds !== undefined;
}

export function isSightseeing({ stop }: Visit): boolean {
  return stop.kind !== 'break' && stop.kind !== 'booking';
}

/** Where the day watches the sun go down: its last sunset point, or a last sight that is also good for it. */
export function sunsetVisit<T extends Visit>(visits: T[]): T | undefined {
  const last = visits.filter(isSightseeing).at(-1);
  return (
    visits.filter(({ place }) => place?.kind === 'sunset').at(-1) ??
    (last?.place?.alsoGoodFor.includes('sunset') ? last : undefined)
  );
}

/** A last sight that is there for the sunset. A viewpoint that also opens the day may be meant for dawn. */
export function closingSunset<T extends Visit>(visits: T[]): T | undefined {
  const sights = visits.filter(isSightseeing);
  const last = sights.at(-1);
  const isLookout =
    last?.place?.kind === 'sunset' || (last?.place?.kind === 'viewpoint' && sights.length > 1);
  return isLookout && last === sunsetVisit(visits) ? last : undefined;
}
