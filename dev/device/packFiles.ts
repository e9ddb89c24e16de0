import type { PackFilesAdapter } from '@periyol/mobile/src/device/packFiles/types';

export const adapter: PackFilesAdapter = {};
