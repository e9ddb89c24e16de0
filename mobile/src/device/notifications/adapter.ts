import type { NotificationsAdapter } from './types';

export const adapter: NotificationsAdapter = {};
