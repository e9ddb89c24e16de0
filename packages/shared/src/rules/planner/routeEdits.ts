import type { Route, RouteDay, Stop } from '../../schemas/route';
import { EMPTY_DAY } from './newRoute';
import { MAX_DAYS, MAX_STOPS_A_DAY } from './routeLimits';
import type { TravelMode } from '../travelTime';

// Every edit returns a new route. One that cannot be made leaves the route as it was.

function changeDay(route: Route, dayIndex: number, change: (day: RouteDay) => Partial<RouteDay>): Route {
  const days = route.days.map((day, index) => (index === dayIndex ? { ...day, ...change(day) } : day));
  return { ...route, days };
}

function isBooking({ kind }: Stop): boolean {
  return kind === 'booking';
}

export function allStops({ days }: Route): Stop[] {
  return days.flatMap(({ stops }) => stops);
}

function dayOfStop({ days }: Route, stopId: string): number {
  return days.findIndex(({ stops }) => stops.some(({ id }) => id === stopId));
}

export function hasRoom({ days }: Route, dayIndex: number): boolean {
  return (days[dayIndex]?.stops.length ?? Infinity) < MAX_STOPS_A_DAY;
}

export function removeStop(route: Route, stopId: string): Route {
  return changeDay(route, dayOfStop(route, stopId), ({ stops }) => ({
    stops: stops.filter(({ id }) => id !== stopId),
  }));
}

/** Adds the stop at a position in a day, or moves it there if the route has it already. */
export function putStop(route: Route, stop: Stop, dayIndex: number, position: number): Route {
  const without = removeStop(route, stop.id);
  if (!hasRoom(without, dayIndex)) return route;
  const cut = Math.max(position, 0);
  return changeDay(without, dayIndex, ({ stops }) => ({
    stops: [...stops.slice(0, cut), stop, ...stops.slice(cut)],
  }));
}

export function changeStop(route: Route, stopId: string, change: (stop: Stop) => Stop): Route {
  return changeDay(route, dayOfStop(route, stopId), ({ stops }) => ({
    stops: stops.map((stop) => (stop.id === stopId ? { ...change(stop), id: stopId } : stop)),
  }));
}

/** Sorts a day by a list of ids. The list may be out of date: stops that it lacks go last. */
export function reorderDay(route: Route, dayIndex: number, stopIds: string[]): Route {
  const rank = ({ id }: Stop): number => (stopIds.includes(id) ? stopIds.indexOf(id) : stopIds.length);
  return changeDay(route, dayIndex, ({ stops }) => ({ stops: [...stops].sort((a, b) => rank(a) - rank(b)) }));
}

/** Sets the mode of the leg that leaves a stop, or that leaves the stay when `fromStopId` is null. */
export function setLegMode(
  route: Route,
  dayIndex: number,
  fromStopId: string | null,
  travelMode: TravelMode,
): Route {
  if (fromStopId === null)
    return changeDay(route, dayIndex, () => ({ startMode: travelMode, farMode: undefined }));
  return changeDay(route, dayIndex, ({ stops }) => {
    // Whoever walks to the last stop has no car there, so its way on follows suit.
    const changed = stops.at(-2)?.id === fromStopId ? [fromStopId, stops.at(-1)?.id] : [fromStopId];
    return {
      stops: stops.map((stop) =>
        changed.includes(stop.id) ? { ...stop, travelMode, farMode: undefined } : stop,
      ),
    };
  });
}

export function setStartTime(route: Route, dayIndex: number, startTime: string): Route {
  return changeDay(route, dayIndex, () => ({ startTime }));
}

export function addDay(route: Route, day = EMPTY_DAY, dayIndex = route.days.length): Route {
  if (route.days.length >= MAX_DAYS) return route;
  return { ...route, days: [...route.days.slice(0, dayIndex), day, ...route.days.slice(dayIndex)] };
}

/** Removing a day brings the later ones forward, which would give their bookings the wrong dates. */
export function canRemoveDay({ days }: Route, dayIndex: number): boolean {
  return days.length > 1 && !days.slice(dayIndex).some(({ stops }) => stops.some(isBooking));
}

export function removeDay(route: Route, dayIndex: number): Route {
  if (!canRemoveDay(route, dayIndex)) return route;
  return { ...route, days: route.days.filter((_, index) => index !== dayIndex) };
}
