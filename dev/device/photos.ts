import type { PhotosAdapter } from '@periyol/mobile/src/device/photos/types';

export const adapter: PhotosAdapter = {};
