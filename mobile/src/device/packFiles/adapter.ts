import type { PackFilesAdapter } from './types';

export const adapter: PackFilesAdapter = {};
