import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/types';
import type { StoreDefinition } from './defineStore';
import { slotsOf, STORE_KEYS, type StoreKey } from './keys';
import { openStore, type OpenStore } from './openStore';

export interface Stores {
  open<T>(definition: StoreDefinition<T>): OpenStore<T>;
  trouble: StoreApi<{ unreadable: boolean; unsaved: boolean }>;
  retrySaving(): void;
  /** Erases every store but those kept. The erased ones take no more writes, so restart the app afterwards. */
  wipe(keep?: StoreKey[]): Promise<void>;
}

export function createStores(device: Pick<Device, 'storage' | 'system'>): Stores {
  const opened = new Map<StoreKey, OpenStore<unknown>>();
  const unsaved = new Set<StoreKey>();
  const erased = new Set<string>();
  const storage: Device['storage'] = {
    getItem: (slot) => device.storage.getItem(slot),
    removeItem: (slot) => device.storage.removeItem(slot),
    // A reply that arrives after "Delete my data" must not put anything back.
    setItem: async (slot, text) => (erased.has(slot) ? undefined : device.storage.setItem(slot, text)),
  };
  const trouble = createStore(() => ({ unreadable: false, unsaved: false }));

  return {
    trouble,
    open<T>(definition: StoreDefinition<T>): OpenStore<T> {
      const { key } = definition;
      if (!opened.has(key)) {
        const store = openStore(
          definition,
          { storage, system: device.system },
          {
            unreadable: () => trouble.setState({ unreadable: true }),
            saved(succeeded) {
              if (succeeded) unsaved.delete(key);
              else unsaved.add(key);
              trouble.setState({ unsaved: unsaved.size > 0 });
            },
          },
        );
        opened.set(key, store as OpenStore<unknown>);
      }
      return opened.get(key) as OpenStore<T>;
    },
    retrySaving() {
      for (const key of unsaved) void opened.get(key)?.update((value) => value);
    },
    async wipe(keep = []) {
      // Settings go last, so that a wipe that is cut short never opens on First run as if it had finished.
      const slots = STORE_KEYS.filter((key) => !keep.includes(key))
        .sort((a, b) => Number(a === 'settings') - Number(b === 'settings'))
        .flatMap((key) => Object.values(slotsOf(key)));
      for (const slot of slots) erased.add(slot);
      try {
        await Promise.all([...opened.values()].map((store) => store.settled()));
        for (const slot of slots) await storage.removeItem(slot);
      } catch (error) {
        // The app runs on, so what is saved from now on has to be kept.
        erased.clear();
        throw error;
      }
    },
  };
}
