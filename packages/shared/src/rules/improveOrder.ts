type Cost = (order: number[]) => number;

const LONGEST_MOVED_RUN = 3;
const SHAKES = 6;

/** Reverses runs and moves short ones until nothing helps. Each try is costed whole, so any cost will do. */
function descend(start: number[], cost: Cost): number[] {
  let best = start;
  let lowest = cost(start);
  const offer = (order: number[]): void => {
    const offered = cost(order);
    if (offered < lowest) [best, lowest] = [[...order], offered];
  };

  for (let before = Infinity; lowest < before;) {
    before = lowest;
    for (let from = 1; from < best.length; from++) {
      for (let to = from + 2; to <= best.length; to++) {
        offer(best.slice(0, from).concat(best.slice(from, to).reverse(), best.slice(to)));
      }
      for (let length = 1; length <= LONGEST_MOVED_RUN && from + length <= best.length; length++) {
        const order = [...best];
        order.splice(1, 0, ...order.splice(from, length));
        offer(order);
        // The run slides along in place, which spares a new array for every try.
        for (let at = 1; at + length < order.length; at++) {
          const passed = order[at + length] ?? 0;
          for (let index = at + length; index > at; index--) order[index] = order[index - 1] ?? 0;
          order[at] = passed;
          offer(order);
        }
      }
    }
  }
  return best;
}

/** A cheap order with the same first index, never dearer than the one given, and the same on every run. */
export function improveOrder(start: number[], cost: Cost): number[] {
  let best = descend(start, cost);
  for (let shake = 1; shake <= SHAKES; shake++) {
    // Exchanging two long runs leaves a dip that no small change gets out of.
    const [a, b, c] = [0.618, 0.414, 0.732]
      .map((stride) => 1 + Math.floor(((shake * stride) % 1) * best.length))
      .sort((x, y) => x - y);
    const shaken = descend(best.slice(0, a).concat(best.slice(b, c), best.slice(a, b), best.slice(c)), cost);
    if (cost(shaken) < cost(best)) best = shaken;
  }
  return best;
}
