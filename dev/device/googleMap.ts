import type { GoogleMapAdapter } from '@periyol/mobile/src/device/googleMap/types';
import { controls } from '../controls';

/** A build with no key or, with `playServices` missing, one whose Google view stays blank and never gets ready. */
export const adapter: GoogleMapAdapter = {
  hasKey: () => controls.getState().missing.includes('playServices'),
  View: () => null,
};
