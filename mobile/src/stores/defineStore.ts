import type { SystemAdapter } from '../device/system/types';
import type { StoreKey } from './keys';

export interface StoreDefinition<T> {
  key: StoreKey;
  version: number;
  initial: (system: SystemAdapter) => T;
  /** Checks stored data and brings it up from an earlier version. Throws when it cannot. */
  parse: (data: unknown, storedVersion: number) => T;
  /** The parts that are still sound in data that `parse` refuses. */
  salvage?: (data: unknown) => T;
  /** Joins a value that can be read again with what was saved meanwhile. Without it the newer one wins. */
  merge?: (recovered: T, newer: T) => T;
}

export function defineStore<T>(definition: StoreDefinition<T>): StoreDefinition<T> {
  return definition;
}
