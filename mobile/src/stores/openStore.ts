import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/types';
import { loadOnce } from '../loading/arrivals';
import type { StoreDefinition } from './defineStore';
import { slotsOf } from './keys';

// Android cannot read back a value over about 2 MB, so saving one would lose all of it.
const MAX_VALUE_BYTES = 1_900_000;
const MOST_BYTES_A_CHARACTER = 3;

function isTooLarge(text: string): boolean {
  const mightBe = text.length * MOST_BYTES_A_CHARACTER > MAX_VALUE_BYTES;
  return mightBe && new TextEncoder().encode(text).length > MAX_VALUE_BYTES;
}

export interface OpenStore<T> {
  /** Holds nothing until `loaded`. */
  state: Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;
  loaded: Promise<void>;
  /** Applies at once when loaded, otherwise after loading. Resolves to whether the change was saved. */
  update: (change: (value: T) => T) => Promise<boolean>;
  /** Resolves once no write is in progress. */
  settled: () => Promise<unknown>;
}

export interface StoreReports {
  unreadable(): void;
  saved(succeeded: boolean): void;
}

type Reading<T> =
  { status: 'empty' } | { status: 'read'; value: T } | { status: 'unreadable'; data: unknown };

export function openStore<T>(
  { key, version, initial, parse, salvage, merge }: StoreDefinition<T>,
  { storage, system }: Pick<Device, 'storage' | 'system'>,
  report: StoreReports,
): OpenStore<T> {
  const slots = slotsOf(key);
  const state = createStore<T>(() => undefined as T);
  let isLoaded = false;
  let writableSlot: string | null = null;
  let savedValue: { value: T } | undefined;
  let writing = Promise.resolve(true);

  async function read(slot: string): Promise<Reading<T>> {
    let data: unknown;
    try {
      const text = await storage.getItem(slot);
      if (text === null) return { status: 'empty' };
      const stored = JSON.parse(text) as { version: number; data: unknown };
      if (stored.version <= version) {
        data = stored.data;
        return { status: 'read', value: parse(data, stored.version) };
      }
    } catch {
      // Reported below, like a value from a later release.
    }
    report.unreadable();
    return { status: 'unreadable', data };
  }

  async function write(): Promise<boolean> {
    const value = state.getState();
    if (savedValue && savedValue.value === value) return true;
    const text = JSON.stringify({ version, data: value });
    if (!writableSlot || isTooLarge(text)) return false;
    await storage.setItem(writableSlot, text);
    savedValue = { value };
    return true;
  }

  function save(): Promise<boolean> {
    writing = writing.then(async () => {
      const succeeded = await write().catch(() => false);
      report.saved(succeeded);
      return succeeded;
    });
    return writing;
  }

  const loaded = loadOnce(async () => {
    const [main, spare] = await Promise.all([read(slots.main), read(slots.spare)]);
    if (main.status !== 'unreadable') writableSlot = slots.main;
    else if (spare.status !== 'unreadable') writableSlot = slots.spare;

    const found = [main, spare].flatMap((slot) => (slot.status === 'read' ? [slot.value] : []));
    const join = (recovered: T, newer: T): T => merge?.(recovered, newer) ?? newer;
    if (found.length > 0) state.setState(found.reduce(join), true);
    else state.setState(salvage && main.status === 'unreadable' ? salvage(main.data) : initial(system), true);
    const spareIsRedundant = spare.status === 'read' && writableSlot === slots.main && (await save());
    if (spareIsRedundant) await storage.removeItem(slots.spare).catch(() => report.saved(false));
    isLoaded = true;
  })();

  function update(change: (value: T) => T): Promise<boolean> {
    if (!isLoaded) return loaded.then(() => update(change));
    state.setState(change(state.getState()), true);
    return save();
  }

  return { state, loaded, update, settled: () => loaded.then(() => writing) };
}
