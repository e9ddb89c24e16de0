import type { LazyAdapters } from '../device/types';
import { useLoaded } from '../loading/arrivals';
import { useServices } from '../services/context';

/** A device capability for use while drawing. Suspends until its code has loaded. */
export function useAdapter<Name extends keyof LazyAdapters>(name: Name): LazyAdapters[Name] {
  return useLoaded(useServices().loadAdapter(name));
}
