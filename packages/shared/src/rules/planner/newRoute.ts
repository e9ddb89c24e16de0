import type { Region } from '../../schemas/place';
import type { ReadyPlan } from '../../schemas/readyPlan';
import type { Route, RouteDay, Stop } from '../../schemas/route';
import type { Trail } from '../../schemas/trail';
import type { LocalGuide, Localized } from '../guide/localize';
import { MAX_NAME_LENGTH, VISIT_MINUTES } from './routeLimits';
import type { TravelMode } from '../travelTime';

/** Where new ids and the time come from, so that the rules stay pure. */
export interface Stamps {
  newId: () => string;
  now: Date;
}

type Site = Pick<Region, 'id' | 'nameLocal' | 'lat' | 'lon' | 'visitMinutes'>;

export const EMPTY_DAY: RouteDay = { startTime: '09:00', startMode: 'drive', stops: [] };
export const NEW_STOP = { travelMode: 'drive', done: false } as const;

export function placeStop({ id: placeId, nameLocal, lat, lon, visitMinutes }: Site, id: string): Stop {
  return { ...NEW_STOP, id, kind: 'place', placeId, name: nameLocal, point: { lat, lon }, visitMinutes };
}

/** Allows for the slow end of the trail's time. */
export function trailStop(trail: Localized<Trail>, id: string): Stop {
  return {
    ...NEW_STOP,
    id,
    kind: 'trail',
    trailId: trail.id,
    name: trail.nameLocal,
    point: trail.start.near,
    reversed: false,
    visitMinutes: Math.min(Math.max(Math.round(trail.minutes.high), VISIT_MINUTES.min), VISIT_MINUTES.max),
  };
}

export function emptyRoute(
  { name, startDate }: Pick<Route, 'name' | 'startDate'>,
  { newId, now }: Stamps,
): Route {
  const createdAt = now.toISOString();
  return {
    id: newId(),
    name,
    startDate,
    createdAt,
    updatedAt: createdAt,
    sourcePlanId: null,
    days: [EMPTY_DAY],
  };
}

export function routeFromPlan(
  plan: Localized<ReadyPlan>,
  guide: Pick<LocalGuide, 'places' | 'regions'>,
  stamps: Stamps,
): Route {
  const sites = [...guide.places, ...guide.regions];
  const needsCar = plan.stops.some(({ travelMode }) => travelMode === 'drive');
  const farMode: TravelMode = needsCar ? 'drive' : 'transit';
  const days = Array.from({ length: plan.days }, (_, dayIndex): RouteDay => {
    const stops = plan.stops.flatMap(({ placeId, day, visitMinutes, travelMode }) => {
      const site = day === dayIndex + 1 && sites.find(({ id }) => id === placeId);
      return site
        ? [
            {
              ...placeStop(site, stamps.newId()),
              visitMinutes,
              travelMode,
              ...(travelMode === 'walk' && { farMode }),
            },
          ]
        : [];
    });
    return { ...EMPTY_DAY, startMode: needsCar ? 'drive' : 'walk', farMode, stops };
  });
  const name = [...plan.names].slice(0, MAX_NAME_LENGTH).join('');
  return { ...emptyRoute({ name, startDate: null }, stamps), sourcePlanId: plan.id, days };
}

/** The same plan under new ids, with nothing ticked off. */
export function copyRoute(route: Route, stamps: Stamps): Route {
  const days = route.days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) => ({ ...stop, id: stamps.newId(), done: false })),
  }));
  return { ...emptyRoute(route, stamps), sourcePlanId: route.sourcePlanId, days };
}
