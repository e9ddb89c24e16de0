import type { Route } from '../../schemas/route';
import { minuteOfDay } from './dayClock';
import { bookedMinute, scheduleDay, type DaySchedule, type Planning } from './daySchedule';
import { isEvening } from './fitStop';
import { legMode } from './legMode';
import { EMPTY_DAY } from './newRoute';
import { LATE_MINUTE_COST, punctualOrder, type Errand } from './punctualOrder';
import { reorderDay } from './routeEdits';
import { shortestOrder } from './shortestOrder';
import { estimateTravelMinutes } from '../travelTime';
import { sunsetVisit, type Visit } from './visits';

export interface OrderProposal {
  stopIds: string[];
  schedule: DaySchedule;
  /** By the estimates, the way back included. Below zero when a booking or the sunset takes more travel. */
  minutesSaved: number;
}

const OUT_OF_TURN_MINUTES = 1e7;

function totalTravel({ travelMinutes, wayBack }: DaySchedule): number {
  return travelMinutes + (wayBack?.minutes ?? 0);
}

function totalCost(schedule: DaySchedule): number {
  const late = schedule.visits.reduce(
    (sum, { stop, arrival }) => sum + arrival - (bookedMinute(stop) ?? arrival),
    0,
  );
  return totalTravel(schedule) + late * LATE_MINUTE_COST;
}

/** A break, like anything else with neither a position nor a time, keeps its turn in the day. */
function keepsItsTurn({ stop, entry, exit }: Visit): boolean {
  return stop.kind !== 'booking' && !entry && !exit;
}

/** Ticked stops stay first, as they are. The sunset comes last, but for the evening's bookings. */
function toErrands(visits: Visit[], { visits: wholeDay, sunset }: DaySchedule): Errand[] {
  const forSunset = sunsetVisit(wholeDay);
  return visits.map((visit, index) => {
    const { stop, entry, exit } = visit;
    const bookedAt = bookedMinute(stop);
    const laterRank = isEvening(bookedAt, sunset) && forSunset ? 2 : Number(visit === forSunset);
    const rank = stop.done ? index - visits.length : laterRank;
    return {
      row: index + 1,
      rank,
      visitMinutes: stop.visitMinutes,
      bookedAt,
      hasPosition: Boolean(exit ?? entry),
    };
  });
}

/** A better order for the day, or null when there is none. Each stop keeps its way of going on. */
export function proposeOrder(
  route: Route,
  dayIndex: number,
  { guide, stay }: Planning,
): OrderProposal | null {
  const { startMode, farMode, startTime } = route.days[dayIndex] ?? EMPTY_DAY;
  const current = scheduleDay(route, dayIndex, { guide, stay });
  const movable = current.visits.filter((visit) => !keepsItsTurn(visit));
  const errands = toErrands(movable, current);

  const home = {
    entry: current.stay?.point,
    exit: current.stay?.point,
    wayOn: { travelMode: startMode, farMode },
  };
  const ends = [
    home,
    ...movable.map(({ entry, exit, stop }) => ({ entry, exit: exit ?? entry, wayOn: stop })),
    home,
  ];
  const minutes = ends.map(({ exit, wayOn }) =>
    ends.map(({ entry }) =>
      exit && entry ? estimateTravelMinutes(exit, entry, legMode(wayOn, exit, entry)) : 0,
    ),
  );

  let rows: number[];
  if (errands.some(({ bookedAt }) => bookedAt !== null)) {
    const breakAfter = [0];
    for (const visit of current.visits) {
      breakAfter.push(keepsItsTurn(visit) ? (breakAfter.pop() ?? 0) + visit.stop.visitMinutes : 0);
    }
    rows = punctualOrder({ minutes, errands, dayStart: minuteOfDay(startTime), breakAfter });
  } else {
    const ranks = [-Infinity, ...errands.map(({ rank }) => rank), Infinity];
    rows = shortestOrder(
      ranks.map((fromRank, from) =>
        ranks.map((toRank, to) => (toRank < fromRank ? OUT_OF_TURN_MINUTES : (minutes[from]?.[to] ?? 0))),
      ),
    );
  }

  const queue = rows.flatMap((row) => movable[row - 1] ?? []);
  const stopIds = current.visits.map(
    (visit) => (keepsItsTurn(visit) ? visit : (queue.shift() ?? visit)).stop.id,
  );
  const schedule = scheduleDay(reorderDay(route, dayIndex, stopIds), dayIndex, { guide, stay });
  const isOutOfTurn = errands.some(({ rank }, index) => rank < (errands[index - 1]?.rank ?? rank));
  if (!isOutOfTurn && totalCost(schedule) >= totalCost(current)) return null;
  return { stopIds, schedule, minutesSaved: totalTravel(current) - totalTravel(schedule) };
}
