import type { NotificationsAdapter } from '@periyol/mobile/src/device/notifications/types';
import { askPermission, controls } from '../controls';
import { notificationCentre } from '../notificationCentre';

export const adapter: NotificationsAdapter = {
  access: async () => controls.getState().notificationPermission,
  nameChannel: async () => undefined,
  requestAccess: async () => askPermission('notificationPermission'),
  schedule: async (scheduled) => notificationCentre.setState({ scheduled }),
  async pushToken() {
    if (controls.getState().missing.includes('push')) throw new Error('This phone has no push service.');
    return 'ExponentPushToken[preview]';
  },
  dropPushToken: async () => undefined,
  watchTaps: (onTap) => notificationCentre.subscribe((now, before) => now.taps > before.taps && onTap()),
};
