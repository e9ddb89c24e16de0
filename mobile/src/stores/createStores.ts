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
  const trouble = createStore(() => ({ unreadable: false, unsaved: false }));

  return {
    trouble,
    open<T>(definition: StoreDefinition<T>): OpenStore<T> {
      const { key } = definition;
      if (!opened.has(key)) {
        const store = openStore(definition, device, {
          unreadable: () => trouble.setState({ unreadable: true }),
          saved(succeeded) {
            if (succeeded) unsaved.delete(key);
            else unsaved.add(key);
            trouble.setState({ unsaved: unsaved.size > 0 });
          },
        });
        opened.set(key, store as OpenStore<unknown>);
      }
      return opened.get(key) as OpenStore<T>;
    },
    retrySaving() {
      for (const key of unsaved) void opened.get(key)?.update((value) => value);
    },
    async wipe(keep = []) {
      for (const key of STORE_KEYS.filter((each) => !keep.includes(each))) {
        await opened.get(key)?.close();
        await Promise.all(Object.values(slotsOf(key)).map((slot) => device.storage.removeItem(slot)));
      }
    },
  };
}
