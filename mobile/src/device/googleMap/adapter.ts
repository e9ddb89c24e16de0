import type { GoogleMapAdapter } from './types';

export const adapter: GoogleMapAdapter = {};
