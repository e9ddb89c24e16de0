import type { GoogleMapAdapter } from '@periyol/mobile/src/device/googleMap/types';

export const adapter: GoogleMapAdapter = {};
