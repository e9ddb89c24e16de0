import { BALLOON_ALERT_CHANNEL } from '@periyol/shared/rules/balloons/sectors';
import * as Notifications from 'expo-notifications';
import { accessOf } from '../permissionAccess';
import type { NotificationsAdapter } from './types';

// Without a handler, an alert that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

// Not `granted`, which on Android 13 can be true while the app's notifications are switched off.
function isGranted({ status, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return (
    status === Notifications.PermissionStatus.GRANTED ||
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  );
}

export const adapter: NotificationsAdapter = {
  async access() {
    const permission = await Notifications.getPermissionsAsync();
    return accessOf({ ...permission, granted: isGranted(permission) });
  },

  async nameChannel(name) {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(BALLOON_ALERT_CHANNEL, { name, importance });
  },

  requestAccess: async () =>
    isGranted(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

  async schedule(alerts) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { at, title, body } of alerts) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: BALLOON_ALERT_CHANNEL,
        },
      });
    }
  },

  pushToken: async () => (await Notifications.getExpoPushTokenAsync()).data,

  async dropPushToken() {
    // Otherwise the library would hand Expo a new token at the next start.
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
  },

  watchTaps(onTap) {
    const handleTap = (): void => {
      Notifications.clearLastNotificationResponse();
      onTap();
    };
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
