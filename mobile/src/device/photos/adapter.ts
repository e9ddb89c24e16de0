import type { PhotosAdapter } from './types';

export const adapter: PhotosAdapter = {};
