import type { LocationAdapter } from '@periyol/mobile/src/device/location/types';
import type { Fix } from '@periyol/shared/rules/map/positionFix';
import { askPermission, controls, previewClock } from '../controls';

const ACCESS = { unasked: 'unasked', granted: 'on', denied: 'off' } as const;

let lastFix: Fix | null = null;

export const adapter: LocationAdapter = {
  access: async () => ACCESS[controls.getState().locationPermission],
  requestAccess: async () => void askPermission('locationPermission'),
  lastKnown: async () => lastFix,
  async watch(onFix) {
    const report = (): void => {
      const { position } = controls.getState();
      if (position) onFix((lastFix = { ...position, at: previewClock.now() }));
    };
    report();
    const timer = setInterval(report, 3000);
    const unsubscribe = controls.subscribe(report);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
