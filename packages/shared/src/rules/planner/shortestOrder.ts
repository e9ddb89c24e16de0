import { improveOrder, type Between } from './improveOrder';

export type MinuteMatrix = readonly (readonly number[])[];

export const EXACT_STOPS = 12;
// A day's matrix also has a row for setting out and one for coming back.
const EXACT_SIZE = EXACT_STOPS + 2;

/** Held–Karp: the quickest way to finish from each stop, for each set of stops left, at `set * size + stop`. */
export function quickestFinishes(
  size: number,
  between: Between,
): { toFinish: Float64Array; nextStop: Uint8Array } {
  const everyStop = 2 ** (size - 1) - 1;
  const toFinish = new Float64Array((everyStop + 1) * size);
  const nextStop = new Uint8Array(toFinish.length);
  for (let left = 1; left <= everyStop; left++) {
    for (let to = 1; to < size; to++) {
      const bit = 1 << (to - 1);
      if (!(left & bit)) continue;
      const onward = toFinish[(left ^ bit) * size + to] ?? 0;
      for (let from = 0; from < size; from++) {
        const state = left * size + from;
        const total = between(from, to) + onward;
        if (nextStop[state] === 0 || total < (toFinish[state] ?? 0)) {
          toFinish[state] = total;
          nextStop[state] = to;
        }
      }
    }
  }
  return { toFinish, nextStop };
}

function exactOrder(size: number, between: Between): number[] {
  const { nextStop } = quickestFinishes(size, between);
  const order = [0];
  for (let left = 2 ** (size - 1) - 1, at = 0; left !== 0; left ^= 1 << (at - 1)) {
    at = nextStop[left * size + at] ?? 0;
    order.push(at);
  }
  return order;
}

function nearestFirst(size: number, between: Between): number[] {
  const order = [0];
  let left = Array.from({ length: size - 1 }, (_, index) => index + 1);
  while (left.length > 0) {
    const at = order.at(-1) ?? 0;
    const nearest = left.reduce((best, to) => (between(at, to) < between(at, best) ? to : best));
    order.push(nearest);
    left = left.filter((index) => index !== nearest);
  }
  return order;
}

/**
 * The quickest order of all indices that starts at 0 and ends anywhere. The matrix need not be symmetric.
 * It is exact up to 14 rows, and near the quickest beyond.
 */
export function shortestOrder(minutes: MinuteMatrix): number[] {
  const size = minutes.length;
  if (minutes.some((row) => row.length !== size || row.some(Number.isNaN))) {
    throw new RangeError('Travel minutes must be a square matrix of numbers.');
  }
  if (size === 0) return [];

  const cells = Float64Array.from(minutes.flat());
  const between: Between = (from, to) => cells[from * size + to] ?? 0;
  return size <= EXACT_SIZE ? exactOrder(size, between) : improveOrder(nearestFirst(size, between), between);
}
