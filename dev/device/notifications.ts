import type { NotificationsAdapter } from '@periyol/mobile/src/device/notifications/types';

export const adapter: NotificationsAdapter = {};
