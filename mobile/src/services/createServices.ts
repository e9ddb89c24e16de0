import type { Device, LazyAdapters } from '../device/types';
import { loadOncePer } from '../loading/arrivals';
import { createStores, type Stores } from '../stores/createStores';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to the app. */
export interface Surroundings {
  device: Device;
  clock: Clock;
  apiUrl: string;
}

export interface Services extends Surroundings {
  stores: Stores;
  loadAdapter: <Name extends keyof LazyAdapters>(name: Name) => Promise<LazyAdapters[Name]>;
  /** Starts the app again from what is in storage. */
  restart: () => void;
}

export function createServices(surroundings: Surroundings, restart: () => void): Services {
  const { device } = surroundings;
  const loadAdapter = loadOncePer(async (name: keyof LazyAdapters) => (await device.lazy[name]()).adapter);
  return {
    ...surroundings,
    stores: createStores(device),
    loadAdapter: loadAdapter as Services['loadAdapter'],
    restart,
  };
}
