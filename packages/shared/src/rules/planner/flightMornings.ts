import type { Booking, Route, Stay } from '../../schemas/route';
import type { Planning } from './daySchedule';
import { fitStop } from './fitStop';
import { istanbulDate } from '../istanbulTime';
import { addDays, daysBetween, type PlainDate } from '../plainDate';
import { dateOfDay, stayOn } from './routeDates';
import { addDay } from './routeEdits';
import { MAX_DAYS } from './routeLimits';
import { sunTimes } from '../sun';

export interface BookedFlight {
  route: Route;
  booking: Booking;
  dayIndex: number;
  date: PlainDate;
  /** Dawns still to come on which the visitor is in the region: a week of them at most. */
  morningsLeft: PlainDate[];
}

/** The stay's dates where it has them, or else the route's. The dawn of check-in day is missed. */
function morningsLeft(route: Route, flightDate: PlainDate, stay: Stay | null, now: Date): PlainDate[] {
  const today = istanbulDate(now);
  const nextDawn = now < sunTimes(today).sunrise ? today : addDays(today, 1);
  const afterArrival = stay?.checkIn ? addDays(stay.checkIn, 1) : (route.startDate ?? flightDate);
  const firstInRegion = flightDate < afterArrival ? flightDate : afterArrival;
  const first = nextDawn > firstInRegion ? nextDawn : firstInRegion;
  const last = stay?.checkOut ?? dateOfDay(route, route.days.length - 1) ?? flightDate;
  const length = Math.min(daysBetween(first, last) + 1, MAX_DAYS);
  return Array.from({ length }, (_, index) => addDays(first, index));
}

/** The next flight not ticked off; or the latest past one, while mornings are left to try again. */
export function bookedFlight(routes: Route[], stay: Stay | null, now: Date): BookedFlight | null {
  const flights = routes.flatMap((route) =>
    route.days.flatMap(({ stops }, dayIndex) => {
      const date = dateOfDay(route, dayIndex);
      return stops.flatMap((booking): BookedFlight[] =>
        date && booking.kind === 'booking' && booking.isFlight && !booking.done
          ? [
              {
                route,
                booking,
                dayIndex,
                date,
                morningsLeft: morningsLeft(route, date, stayOn(stay, date), now),
              },
            ]
          : [],
      );
    }),
  );
  flights.sort((a, b) => daysBetween(b.date, a.date));
  const today = istanbulDate(now);
  return (
    flights.find(({ date }) => date >= today) ??
    flights.findLast((flight) => flight.morningsLeft.length > 0) ??
    null
  );
}

/** The route with its flight on another date, lengthened to reach it. Null when a route cannot hold that date. */
export function moveFlight(
  { route, booking }: BookedFlight,
  date: PlainDate,
  planning: Planning,
): Route | null {
  const dayIndex = daysBetween(route.startDate ?? date, date);
  if (dayIndex >= MAX_DAYS) return null;
  let longer = route;
  while (longer.days.length <= dayIndex) longer = addDay(longer);
  const moved = fitStop(longer, booking, dayIndex, planning);
  return moved === longer ? null : moved;
}
