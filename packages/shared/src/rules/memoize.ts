const MAX_RESULTS = 2000;

/** Remembers a pure function's results. It starts afresh when full, so that a server's memory stays bounded. */
export function memoize<Args extends (string | number | undefined)[], T>(
  make: (...args: Args) => T,
): (...args: Args) => T {
  const made = new Map<string, T>();
  return (...args) => {
    const key = args.join('|');
    if (!made.has(key)) {
      if (made.size >= MAX_RESULTS) made.clear();
      made.set(key, make(...args));
    }
    return made.get(key) as T;
  };
}
