import type { Route, Stay } from '../../schemas/route';
import { addDays, daysBetween, type PlainDate } from '../plainDate';

export type RouteTiming =
  | { phase: 'undated' | 'over' }
  | { phase: 'ahead'; daysToGo: number }
  | { phase: 'underway'; dayIndex: number };

export function dateOfDay({ startDate }: Route, dayIndex: number): PlainDate | null {
  return startDate && addDays(startDate, dayIndex);
}

export function routeTiming({ startDate, days }: Route, today: PlainDate): RouteTiming {
  if (!startDate) return { phase: 'undated' };
  const dayIndex = daysBetween(startDate, today);
  if (dayIndex < 0) return { phase: 'ahead', daysToGo: -dayIndex };
  return dayIndex < days.length ? { phase: 'underway', dayIndex } : { phase: 'over' };
}

/** Of the routes that cover today, the one changed last. */
export function routeUnderway(routes: Route[], today: PlainDate): { route: Route; dayIndex: number } | null {
  for (const route of [...routes].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))) {
    const timing = routeTiming(route, today);
    if (timing.phase === 'underway') return { route, dayIndex: timing.dayIndex };
  }
  return null;
}

/** The stay, unless the date is known to lie outside it. */
export function stayOn(stay: Stay | null, date: PlainDate | null): Stay | null {
  if (!stay || !date) return stay;
  return (stay.checkIn ?? date) <= date && date <= (stay.checkOut ?? date) ? stay : null;
}
