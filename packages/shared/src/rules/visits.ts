import type { Place } from '../schemas/place';
import type { Stay, Stop } from '../schemas/route';
import type { Point } from './geo';
import type { LocalGuide, Localized } from './localize';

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
