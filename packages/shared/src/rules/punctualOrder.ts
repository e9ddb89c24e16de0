import { arrivalMinute } from './arrival';
import { improveOrder } from './improveOrder';
import { EXACT_STOPS, type MinuteMatrix } from './shortestOrder';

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
  previous: Progress | null;
  row: number;
  count: number;
  /** The row of the last errand that had a position. */
  at: number;
  freeAt: number;
  cost: number;
}

// No saving in travel makes up for a minute's lateness.
export const LATE_MINUTE_COST = 1e6;
const SETTING_OUT: Progress = { previous: null, row: 0, count: 0, at: 0, freeAt: -Infinity, cost: 0 };

/** Moves `progress` on by one errand, in place, because the search does this millions of times. */
function advance({ minutes, dayStart, breakAfter }: TimedDay, progress: Progress, errand: Errand): Progress {
  const { row, bookedAt } = errand;
  const pause = breakAfter[progress.count] ?? 0;
  const freeAt = pause > 0 ? Math.max(progress.freeAt, dayStart) + pause : progress.freeAt;
  const travel = minutes[progress.at]?.[row] ?? 0;
  const arrival = arrivalMinute({ freeAt, travel, dayStart, bookedAt });
  progress.row = row;
  progress.count += 1;
  progress.freeAt = arrival + errand.visitMinutes;
  progress.cost += travel + (arrival - (bookedAt ?? arrival)) * LATE_MINUTE_COST;
  if (errand.hasPosition) progress.at = row;
  return progress;
}

function finalCost({ minutes }: TimedDay, { at, cost }: Progress): number {
  return cost + (minutes[at]?.at(-1) ?? 0);
}

function isNoWorse(a: Progress, b: Progress): boolean {
  return a.at === b.at && a.cost <= b.cost && a.freeAt <= b.freeAt;
}

/** For each set of errands done, keeps every way of doing them that no other beats on both cost and clock. */
function exactOrder(day: TimedDay): number[] {
  const ways: Progress[][] = Array.from({ length: 2 ** day.errands.length }, () => []);
  ways[0] = [SETTING_OUT];
  for (let done = 0; done < ways.length; done++) {
    const left = day.errands.filter(({ row }) => !(done & (1 << (row - 1))));
    const nextRank = Math.min(...left.map(({ rank }) => rank));
    for (const errand of left.filter(({ rank }) => rank === nextRank)) {
      const target = done | (1 << (errand.row - 1));
      for (const previous of ways[done] ?? []) {
        const way = advance(day, { ...previous, previous }, errand);
        const rivals = ways[target] ?? [];
        if (rivals.some((rival) => isNoWorse(rival, way))) continue;
        ways[target] = rivals.filter((rival) => !isNoWorse(way, rival)).concat(way);
      }
    }
  }

  const order: number[] = [];
  let step = ways.at(-1)?.sort((a, b) => finalCost(day, a) - finalCost(day, b))[0] ?? null;
  for (; step; step = step.previous) order.unshift(step.row);
  return order;
}

function costOfOrder(day: TimedDay, order: number[]): number {
  const progress = { ...SETTING_OUT };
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
  if (day.errands.length <= EXACT_STOPS) return exactOrder(day);
  const byRank = [...day.errands].sort((a, b) => a.rank - b.rank).map(({ row }) => row);
  return improveOrder([0, ...byRank], (order) => costOfOrder(day, order));
}
