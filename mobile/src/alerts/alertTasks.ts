import type { Language } from '@periyol/shared/rules/languages';
import { apiOf } from '../api/useApi';
import type { NotificationsAdapter, ScheduledAlert } from '../device/notifications/types';
import type { Services } from '../services/createServices';
import { perApp } from '../services/perApp';
import { alertsStore } from './alertsStore';

const TOKEN_TIMEOUT_MS = 15_000;

type InTurn = (task: (notifications: NotificationsAdapter) => Promise<unknown>) => Promise<unknown>;

/** Runs tasks one after another, so that a switch flicked off and on ends as it was left. */
function takeTurns({ loadAdapter }: Services): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) =>
    (last = last.catch(() => undefined).then(async () => task(await loadAdapter('notifications'))));
}

const scheduleTurns = perApp(takeTurns);
const pushTurns = perApp(takeTurns);

/** Where Apple's or Google's servers are blocked, the phone may never answer. */
function pushTokenInTime(notifications: NotificationsAdapter): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No push token came.')), TOKEN_TIMEOUT_MS);
    void notifications
      .pushToken()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function scheduleAlerts(services: Services, alerts: ScheduledAlert[]): Promise<void> {
  await scheduleTurns(services)((notifications) => notifications.schedule(alerts));
}

export async function registerForPush(services: Services, language: Language): Promise<void> {
  await pushTurns(services)(async (notifications) => {
    const token = await pushTokenInTime(notifications);
    await services.stores.open(alertsStore).update(() => ({ serverMayHaveToken: true }));
    await apiOf(services).push.register(token, language);
  });
}

export async function unregisterFromPush(services: Services): Promise<void> {
  await pushTurns(services)(async () => {
    await apiOf(services).push.unregister();
    await services.stores.open(alertsStore).update(() => ({ serverMayHaveToken: false }));
  });
}
