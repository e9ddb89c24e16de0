export type Between = (from: number, to: number) => number;

const LONGEST_MOVED_RUN = 3;
const SHAKES = 16;
/** Orders costed in full before the search settles for what it has. A count, so that every phone agrees. */
const COSTING_BUDGET = 15_000;

/** The travel from the start of an order to each of its positions. */
function runningTravel(order: number[], between: Between): number[] {
  let total = 0;
  return order.map((to, index) => (index === 0 ? 0 : (total += between(order[index - 1] ?? 0, to))));
}

/** Reverses the runs that begin at `first` and moves the short ones, until `accept` takes one such order. */
function findChange(
  order: number[],
  first: number,
  between: Between,
  travelLimit: number,
  accept: (changed: number[]) => boolean,
): number[] | null {
  const forwards = runningTravel(order, between);
  const backwards = runningTravel(order, (from, to) => between(to, from));
  const slack = travelLimit - (forwards.at(-1) ?? 0);
  const leg = (from: number, to: number): number =>
    to < order.length ? between(order[from] ?? 0, order[to] ?? 0) : 0;
  const along = (travel: number[], first: number, last: number): number =>
    (travel[last] ?? 0) - (travel[first] ?? 0);

  for (let last = first; last < order.length; last++) {
    const ends = leg(first - 1, first) + leg(last, last + 1);
    const turning = along(backwards, first, last) - along(forwards, first, last);
    if (last > first && leg(first - 1, last) + leg(first, last + 1) - ends + turning < slack) {
      const changed = order
        .slice(0, first)
        .concat(order.slice(first, last + 1).reverse(), order.slice(last + 1));
      if (accept(changed)) return changed;
    }
    if (last - first >= LONGEST_MOVED_RUN) continue;

    const lifting = leg(first - 1, last + 1) - ends;
    for (let after = 0; after < order.length; after++) {
      if (after >= first - 1 && after <= last) continue;
      if (lifting + leg(after, first) + leg(last, after + 1) - leg(after, after + 1) >= slack) continue;
      const changed = order.slice();
      const run = changed.splice(first, last - first + 1);
      changed.splice(after < first ? after + 1 : after + 1 - run.length, 0, ...run);
      if (accept(changed)) return changed;
    }
  }
  return null;
}

/**
 * A cheap order with the same first index, never dearer than the one given, and the same on every run.
 * `cost` must be at least the order's travel, which lets most changes be dismissed without building them.
 */
export function improveOrder(
  start: number[],
  between: Between,
  cost = (order: number[]): number => runningTravel(order, between).at(-1) ?? 0,
): number[] {
  let costings = 0;
  const descend = (from: number[]): number[] => {
    let order = from;
    let lowest = cost(from);
    const isCheaper = (changed: number[]): boolean => {
      costings += 1;
      return cost(changed) < lowest;
    };
    for (let before = Infinity; lowest < before;) {
      before = lowest;
      for (let first = 1; first < order.length; first++) {
        const changed = findChange(order, first, between, lowest, isCheaper);
        if (changed) [order, lowest] = [changed, cost(changed)];
      }
    }
    return order;
  };

  let best = descend(start);
  for (let shake = 1; shake <= SHAKES && costings < COSTING_BUDGET; shake++) {
    // Exchanging two long runs leaves a dip that no small change gets out of. Irrational strides spread the cuts.
    const [a, b, c] = [Math.SQRT2, Math.E, Math.PI]
      .map((stride) => 1 + Math.floor(((shake * stride) % 1) * (best.length - 1)))
      .sort((x, y) => x - y);
    const shaken = descend(best.slice(0, a).concat(best.slice(b, c), best.slice(a, b), best.slice(c)));
    if (cost(shaken) < cost(best)) best = shaken;
  }
  return best;
}
