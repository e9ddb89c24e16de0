import { arrivalMinute } from './arrival';
import { improveOrder, type Between } from './improveOrder';
import { EXACT_STOPS, quickestFinishes, type MinuteMatrix } from './shortestOrder';

export interface Errand {
  /** Its row in the matrix, counted from 1. */
  row: number;
  /** Errands of a lower rank come first. */
  rank: number;
  visitMinutes: number;
  bookedAt: number | null;
  hasPosition: boolean;
}

export interface TimedDay {
  /** Row 0 is where the day sets out, and the last row where it ends. */
  minutes: MinuteMatrix;
  errands: Errand[];
  dayStart: number;
  /** Minutes of break taken once that many errands are done. */
  breakAfter: number[];
}

interface Progress {
  count: number;
  /** The row of the last errand that had a position. */
  at: number;
  freeAt: number;
  cost: number;
}

// No saving in travel makes up for a minute's lateness.
export const LATE_MINUTE_COST = 1e6;

function settingOut(): Progress {
  return { count: 0, at: 0, freeAt: -Infinity, cost: 0 };
}

/** Moves `progress` on by one errand, in place, because the search does this millions of times. */
function advance({ minutes, dayStart, breakAfter }: TimedDay, progress: Progress, errand: Errand): Progress {
  const { row, bookedAt } = errand;
  const pause = breakAfter[progress.count] ?? 0;
  const freeAt = pause > 0 ? Math.max(progress.freeAt, dayStart) + pause : progress.freeAt;
  const travel = minutes[progress.at]?.[row] ?? 0;
  const arrival = arrivalMinute({ freeAt, travel, dayStart, bookedAt });
  progress.count += 1;
  progress.freeAt = arrival + errand.visitMinutes;
  progress.cost += travel + (arrival - (bookedAt ?? arrival)) * LATE_MINUTE_COST;
  if (errand.hasPosition) progress.at = row;
  return progress;
}

function finalCost({ minutes }: TimedDay, { at, cost }: Progress): number {
  return cost + (minutes[at]?.at(-1) ?? 0);
}

function inRankOrder({ errands }: TimedDay): Errand[] {
  return [...errands].sort((a, b) => a.rank - b.rank);
}

/** Lateness that can no longer be avoided, for the bookings among the errands left. */
function overdueCost({ freeAt }: Progress, bookings: Errand[], left: number): number {
  let minutes = 0;
  for (const { row, bookedAt } of bookings) {
    if (left & (1 << (row - 1))) minutes += Math.max(0, freeAt - (bookedAt ?? freeAt));
  }
  return minutes * LATE_MINUTE_COST;
}

/**
 * Tries every order that could beat the one known. A branch is dropped when even the quickest finish would cost
 * too much, or when the same errands have been done sooner and cheaper.
 */
function exactOrder(day: TimedDay, between: Between, known: number[]): number[] {
  const size = day.errands.length + 1;
  const { toFinish } = quickestFinishes(size, between);
  const bookings = day.errands.filter(({ bookedAt }) => bookedAt !== null);
  const byRank = inRankOrder(day);
  const seen = new Map<number, Progress[]>();
  const order = [0];
  let [best, lowest] = [known, costOfOrder(day, known)];

  const explore = (progress: Progress, left: number): void => {
    const { count, at, freeAt, cost } = progress;
    const state = left * size + at;
    if (cost + (toFinish[state] ?? 0) + overdueCost(progress, bookings, left) >= lowest) return;
    const rivals = seen.get(state) ?? [];
    if (rivals.some((rival) => rival.cost <= cost && rival.freeAt <= freeAt)) return;
    seen.set(state, [progress, ...rivals]);
    if (left === 0 && finalCost(day, progress) < lowest)
      [best, lowest] = [[...order], finalCost(day, progress)];

    let turn: number | undefined;
    for (const errand of byRank) {
      const bit = 1 << (errand.row - 1);
      if (!(left & bit) || (turn ??= errand.rank) !== errand.rank) continue;
      order.push(errand.row);
      explore(advance(day, { count, at, freeAt, cost }, errand), left ^ bit);
      order.pop();
    }
  };
  explore(settingOut(), 2 ** day.errands.length - 1);
  return best;
}

function costOfOrder(day: TimedDay, order: number[]): number {
  const progress = settingOut();
  let rank = -Infinity;
  for (let index = 1; index < order.length; index++) {
    const errand = day.errands[(order[index] ?? 0) - 1];
    if (!errand || errand.rank < rank) return Infinity;
    rank = errand.rank;
    advance(day, progress, errand);
  }
  return finalCost(day, progress);
}

/** Row 0, then the errands' rows in the order that is least late for bookings and then travels least. */
export function punctualOrder(day: TimedDay): number[] {
  const between: Between = (from, to) => day.minutes[from]?.[to] ?? 0;
  const start = [0, ...inRankOrder(day).map(({ row }) => row)];
  const good = improveOrder(start, between, (order) => costOfOrder(day, order));
  return day.errands.length <= EXACT_STOPS ? exactOrder(day, between, good) : good;
}
