import type { ScheduledAlert } from '@periyol/mobile/src/device/notifications/types';
import { createStore } from 'zustand/vanilla';

/** The simulated phone's pending alerts. The panel and the browser tests tap one by raising `taps`. */
export const notificationCentre = createStore(() => ({ scheduled: [] as ScheduledAlert[], taps: 0 }));

declare global {
  interface Window {
    periyolNotifications?: typeof notificationCentre;
  }
}

window.periyolNotifications = notificationCentre;
