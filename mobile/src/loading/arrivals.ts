import { createStore } from 'zustand/vanilla';

const outcomes = new WeakMap<Promise<unknown>, PromiseSettledResult<unknown>>();
const failedLoads = new Set<() => void>();

/** Counts finished loads. Boundaries redraw on it, because React alone would hold their spinner for 300 ms. */
export const arrivals = createStore(() => 0);

/** Makes a load run once, and remembers its result for `useLoaded`. */
export function loadOnce<T>(load: () => Promise<T>): () => Promise<T> {
  let pending: Promise<T> | undefined;
  return () => {
    if (pending) return pending;
    const started = (pending = load());
    const record = (outcome: PromiseSettledResult<T>): void => {
      outcomes.set(started, outcome);
      if (outcome.status === 'rejected') failedLoads.add(() => (pending = undefined));
      arrivals.setState((count) => count + 1);
    };
    started.then(
      (value) => record({ status: 'fulfilled', value }),
      (reason: unknown) => record({ status: 'rejected', reason }),
    );
    return started;
  };
}

/** `loadOnce` for each key. */
export function loadOncePer<Key, T>(load: (key: Key) => Promise<T>): (key: Key) => Promise<T> {
  const loads = new Map<Key, () => Promise<T>>();
  return (key) => {
    const forKey = loads.get(key) ?? loadOnce(() => load(key));
    loads.set(key, forKey);
    return forKey();
  };
}

export function forgetFailedLoads(): void {
  for (const forget of failedLoads) forget();
  failedLoads.clear();
}

/** The result of a `loadOnce` promise. Until it arrives, the nearest `Boundary` shows its spinner. */
export function useLoaded<T>(promise: Promise<T>): T {
  const outcome = outcomes.get(promise);
  if (outcome?.status === 'fulfilled') return outcome.value as T;
  // React's `use` would suspend once even for a promise that has long been fulfilled.
  throw outcome ? outcome.reason : promise;
}
