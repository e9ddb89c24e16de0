import { adapter as browserStorage } from '@periyol/mobile/src/device/storage/adapter';
import type { StorageAdapter } from '@periyol/mobile/src/device/storage/types';
import { controls } from '../controls';

export const adapter: StorageAdapter = {
  async getItem(key) {
    const { storageDelayMs } = controls.getState();
    if (storageDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, storageDelayMs));
    return browserStorage.getItem(key);
  },
  async setItem(key, value) {
    if (controls.getState().storageFull) throw new Error('database or disk is full');
    await browserStorage.setItem(key, value);
  },
  removeItem: (key) => browserStorage.removeItem(key),
};
