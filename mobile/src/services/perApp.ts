import type { Services } from './createServices';

/** A service made on first use and dropped on a restart, so that a lazily loaded feature can bring its own. */
export function perApp<T>(create: (services: Services) => T): (services: Services) => T {
  const made = new WeakMap<Services, T>();
  return (services) => {
    if (!made.has(services)) made.set(services, create(services));
    return made.get(services) as T;
  };
}
