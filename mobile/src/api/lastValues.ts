import * as z from 'zod/mini';
import { defineStore } from '../stores/defineStore';

export interface Fetched<T> {
  value: T;
  /** By the app's clock, in milliseconds. */
  at: number;
}

type LastValues = Partial<Record<string, Fetched<unknown>>>;

/** One long list must not make the whole store too big to save. */
const MAX_VALUE_CHARACTERS = 500_000;
const VERSION = 1;

const lastValuesSchema = z.catch(z.record(z.string(), z.object({ value: z.unknown(), at: z.number() })), {});

/** Raise the version when a kept reply changes shape: the old ones are then dropped and fetched again. */
export const lastValuesStore = defineStore<LastValues>({
  key: 'lastValues',
  version: VERSION,
  initial: () => ({}),
  parse: (data, storedVersion) => (storedVersion === VERSION ? lastValuesSchema.parse(data) : {}),
});

export function withLastValue(values: LastValues, name: string, fetched: Fetched<unknown>): LastValues {
  return { ...values, [name]: JSON.stringify(fetched).length <= MAX_VALUE_CHARACTERS ? fetched : undefined };
}
