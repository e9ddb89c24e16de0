import type { Route, Stay, Stop } from '../../schemas/route';
import { arrivalMinute } from './arrival';
import { minuteOfDay } from './dayClock';
import { distanceKm, type Point } from '../geo';
import { istanbulTime } from '../istanbulTime';
import { legMode, type WayOn } from './legMode';
import { EMPTY_DAY } from './newRoute';
import type { PlainDate } from '../plainDate';
import { dateOfDay, stayOn } from './routeDates';
import { LONG_DAY_MINUTES } from './routeLimits';
import { stopWarnings, type StopWarning } from './stopWarnings';
import { sunTimes } from '../sun';
import { estimateTravelMinutes, type TravelMode } from '../travelTime';
import {
  closingSunset,
  hasRoughPin,
  resolveStop,
  sunsetVisit,
  type PlanningGuide,
  type Visit,
} from './visits';

const MINUTES_AFTER_SUNSET = 15;

export interface Journey {
  from: Point;
  to: Point;
  mode: TravelMode;
}

export interface Leg extends Journey {
  /** The stop that holds this leg's mode, or null when it leaves the stay. */
  fromStopId: string | null;
  toName: string;
  endsAtRoughPin: boolean;
  minutes: number;
  isRoadTime: boolean;
  /** Both ends are in the guide, so asking the server about it gives nothing of the visitor's away. */
  isPublic: boolean;
}

interface ReachedVisit extends Visit {
  legIn: Leg | null;
}

/** Times are minutes since the day's midnight, in Istanbul. */
export interface TimedVisit extends ReachedVisit {
  /** Spare time before setting off for this stop. */
  freeMinutes: number;
  leaveAt: number;
  arrival: number;
  departure: number;
  warnings: StopWarning[];
}

export interface DaySchedule {
  date: PlainDate | null;
  sunset: number | null;
  stay: Stay | null;
  visits: TimedVisit[];
  /** Kept out of `travelMinutes`, and counted towards `isLong`. */
  wayBack: (Leg & { arrival: number }) | null;
  visitMinutes: number;
  travelMinutes: number;
  isLong: boolean;
}

export interface Planning {
  guide: PlanningGuide;
  stay: Stay | null;
  roadMinutes?: (journey: Journey) => number | undefined;
}

interface Whereabouts {
  point: Point;
  wayOn: WayOn;
  stopId: string | null;
  inGuide: boolean;
}

export function bookedMinute(stop: Stop): number | null {
  return stop.kind === 'booking' ? minuteOfDay(stop.time) : null;
}

function legTo(
  here: Whereabouts | null,
  { entry, name, inGuide, ...site }: Omit<Visit, 'stop' | 'nameLocal' | 'exit'>,
  { roadMinutes }: Planning,
): Leg | null {
  if (!here || !entry || distanceKm(here.point, entry) === 0) return null;
  const journey = { from: here.point, to: entry, mode: legMode(here.wayOn, here.point, entry) };
  const isPublic = here.inGuide && inGuide;
  const byRoad = isPublic ? roadMinutes?.(journey) : undefined;
  const minutes = byRoad ?? estimateTravelMinutes(here.point, entry, journey.mode);
  return {
    ...journey,
    fromStopId: here.stopId,
    toName: name,
    endsAtRoughPin: hasRoughPin(site),
    minutes,
    isRoadTime: byRoad !== undefined,
    isPublic,
  };
}

/** A closing sunset point waits for the sunset, as far as the bookings after it allow. */
function arrivalForSunset(stop: Stop, later: ReachedVisit[], sunset: number): number {
  const mustLeaveBy = later.reduceRight(
    (deadline, next) =>
      Math.min(deadline - next.stop.visitMinutes, bookedMinute(next.stop) ?? Infinity) -
      (next.legIn?.minutes ?? 0),
    Infinity,
  );
  const afterglow = Math.min(MINUTES_AFTER_SUNSET, Math.floor(stop.visitMinutes / 2));
  return Math.min(sunset + afterglow, mustLeaveBy) - stop.visitMinutes;
}

export function scheduleDay(route: Route, dayIndex: number, planning: Planning): DaySchedule {
  const day = route.days[dayIndex] ?? EMPTY_DAY;
  const date = dateOfDay(route, dayIndex);
  const stay = stayOn(planning.stay, date);
  const sunset = date ? minuteOfDay(istanbulTime(sunTimes(date).sunset)) : null;
  const dayStart = minuteOfDay(day.startTime);
  const resolved = day.stops.map((stop) => resolveStop(stop, planning.guide, stay));
  const forSunset = sunsetVisit(resolved);

  let here: Whereabouts | null = stay && {
    point: stay.point,
    wayOn: { travelMode: day.startMode, farMode: day.farMode },
    stopId: null,
    inGuide: false,
  };
  const reached = resolved.map((visit): ReachedVisit => {
    const legIn = legTo(here, visit, planning);
    const point = visit.exit ?? visit.entry;
    if (point) here = { point, wayOn: visit.stop, stopId: visit.stop.id, inGuide: visit.inGuide };
    return { ...visit, legIn };
  });

  const closing = closingSunset(reached);
  let freeAt = -Infinity;
  const visits = reached.map((visit, index): TimedVisit => {
    const { stop, legIn } = visit;
    const travel = legIn?.minutes ?? 0;
    const arrival = Math.max(
      arrivalMinute({ freeAt, travel, dayStart, bookedAt: bookedMinute(stop) }),
      sunset !== null && visit === closing
        ? arrivalForSunset(stop, reached.slice(index + 1), sunset)
        : -Infinity,
    );
    const leaveAt = arrival - travel;
    const departure = arrival + stop.visitMinutes;
    const freeMinutes = index === 0 ? 0 : leaveAt - freeAt;
    const warnings = stopWarnings(visit, {
      date,
      arrival,
      departure,
      sunset,
      isSunsetStop: stop === forSunset?.stop,
    });
    freeAt = departure;
    return { ...visit, freeMinutes, leaveAt, arrival, departure, warnings };
  });

  const legBack = stay && legTo(here, { entry: stay.point, name: stay.name, inGuide: false }, planning);
  const visitMinutes = visits.reduce((sum, { stop }) => sum + stop.visitMinutes, 0);
  const travelMinutes = visits.reduce((sum, { legIn }) => sum + (legIn?.minutes ?? 0), 0);
  return {
    date,
    sunset,
    stay,
    visits,
    wayBack: legBack && { ...legBack, arrival: freeAt + legBack.minutes },
    visitMinutes,
    travelMinutes,
    isLong: visitMinutes + travelMinutes + (legBack?.minutes ?? 0) > LONG_DAY_MINUTES,
  };
}

export function scheduleRoute(route: Route, planning: Planning): DaySchedule[] {
  return route.days.map((_, dayIndex) => scheduleDay(route, dayIndex, planning));
}
