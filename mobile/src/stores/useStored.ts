import { useStore } from 'zustand';
import { useLoaded } from '../loading/arrivals';
import { useServices } from '../services/context';
import type { StoreDefinition } from './defineStore';
import type { OpenStore } from './openStore';

/** A store's value, or a stable part of it. Suspends until the store has loaded. */
export function useStored<T, Part = T>(
  definition: StoreDefinition<T>,
  select: (value: T) => Part = (value) => value as unknown as Part,
): Part {
  const store = useServices().stores.open(definition);
  useLoaded(store.loaded);
  return useStore(store.state, select);
}

export function useStoreUpdate<T>(definition: StoreDefinition<T>): OpenStore<T>['update'] {
  return useServices().stores.open(definition).update;
}
