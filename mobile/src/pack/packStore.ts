import type { PackManifest } from '@periyol/shared/schemas/pack';
import { defineStore } from '../stores/defineStore';

export interface PackRecord {
  /** Saving this is the swap: until then, the pack that it named before is whole on the disk. */
  installed: PackManifest | null;
  /** A download was asked for and has not finished, so it carries on when it can. */
  wanted: boolean;
}

export const packStore = defineStore<PackRecord>({
  key: 'pack',
  version: 1,
  initial: () => ({ installed: null, wanted: false }),
  // Read before the first screen, so without zod. Opening the pack checks the rest against the disk.
  parse(data) {
    const { installed, wanted } = data as PackRecord;
    if (typeof wanted !== 'boolean' || (installed !== null && !Array.isArray(installed.parts))) {
      throw new TypeError('Bad pack record');
    }
    return { installed, wanted };
  },
});
