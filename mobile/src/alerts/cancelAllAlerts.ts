import type { Services } from '../services/createServices';
import { settingsStore } from '../stores/settings';
import { scheduleAlerts } from './alertTasks';

/** The phone's part of "Delete my data". It needs no signal and never rejects. */
export async function cancelAllAlerts(services: Services): Promise<void> {
  const { stores, loadAdapter } = services;
  await stores
    .open(settingsStore)
    .update((settings) => ({ ...settings, notifyEvening: false, notifyMorning: false }));
  await scheduleAlerts(services, []).catch(() => undefined);
  // Not awaited, because on Android it waits for Google's servers.
  loadAdapter('notifications')
    .then((notifications) => notifications.dropPushToken())
    .catch(() => undefined);
}
