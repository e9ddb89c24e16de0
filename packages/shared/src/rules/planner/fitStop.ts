import type { Route, Stop } from '../../schemas/route';
import { bookedMinute, scheduleDay, type Planning } from './daySchedule';
import { allStops, putStop, removeStop } from './routeEdits';
import { closingSunset } from './visits';

/** The latest position that still reaches the booking in time, or else the one that the clock suggests. */
function bookingPosition(
  route: Route,
  booking: Stop,
  bookedAt: number,
  dayIndex: number,
  planning: Planning,
): number {
  const stops = route.days[dayIndex]?.stops ?? [];
  const afterEarlier = stops.findLastIndex((stop) => (bookedMinute(stop) ?? Infinity) <= bookedAt) + 1;
  for (let position = stops.length; position > afterEarlier; position--) {
    const { visits, sunset } = scheduleDay(putStop(route, booking, dayIndex, position), dayIndex, planning);
    const spoilsSunset = visits[position - 1] === closingSunset(visits) && !isEvening(bookedAt, sunset);
    if (visits[position]?.arrival === bookedAt && !spoilsSunset) return position;
  }
  return afterEarlier;
}

/** At the end of the day's sightseeing, ahead of a closing sunset point and of evening bookings. */
function sightPosition(route: Route, dayIndex: number, planning: Planning): number {
  const { visits, sunset } = scheduleDay(route, dayIndex, planning);
  const closing = closingSunset(visits);
  const evening = visits.findIndex(
    (visit) => visit === closing || isEvening(bookedMinute(visit.stop), sunset),
  );
  return evening < 0 ? visits.length : evening;
}

/** Whether a booking comes after the sunset. A route without a date has none, so 18:00 stands for it. */
export function isEvening(bookedAt: number | null, sunset: number | null): boolean {
  return bookedAt !== null && bookedAt >= (sunset ?? 18 * 60);
}

/** Adds a stop to a day, or moves it there, at the position that suits it. */
export function fitStop(route: Route, stop: Stop, dayIndex: number, planning: Planning): Route {
  const without = removeStop(route, stop.id);
  const bookedAt = bookedMinute(stop);
  const position =
    bookedAt === null
      ? sightPosition(without, dayIndex, planning)
      : bookingPosition(without, stop, bookedAt, dayIndex, planning);
  return putStop(route, stop, dayIndex, position);
}

/** Adds a new stop, which goes on by car if the day has one, or else as its last stop does. */
export function addStop(route: Route, stop: Stop, dayIndex: number, planning: Planning): Route {
  const day = route.days[dayIndex];
  const like = day?.stops.find(({ travelMode }) => travelMode === 'drive') ?? day?.stops.at(-1);
  const wayOn = {
    travelMode: like?.travelMode ?? day?.startMode ?? stop.travelMode,
    farMode: (like ?? day)?.farMode,
  };
  return fitStop(route, { ...stop, ...wayOn }, dayIndex, planning);
}

/** Exchanges two days' plans. Bookings stay on their dates, fitted in among the stops that arrive. */
export function swapDays(route: Route, first: number, second: number, planning: Planning): Route {
  const [firstDay, secondDay] = [route.days[first], route.days[second]];
  if (!firstDay || !secondDay || first === second) return route;

  const days = route.days.map((day, index) => {
    if (index !== first && index !== second) return day;
    const other = index === first ? secondDay : firstDay;
    return { ...other, stops: other.stops.filter(({ kind }) => kind !== 'booking') };
  });
  let swapped = { ...route, days };
  for (const [dayIndex, { stops }] of [
    [first, firstDay],
    [second, secondDay],
  ] as const) {
    for (const stop of stops)
      if (stop.kind === 'booking') swapped = fitStop(swapped, stop, dayIndex, planning);
  }
  // A full day has no room for the other's bookings.
  return allStops(swapped).length === allStops(route).length ? swapped : route;
}
