import { HOUR_MS, MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useOnlineQuery } from '../api/useOnlineQuery';
import type { ScheduledAlert } from '../device/notifications/types';
import { useAdapter } from '../hooks/useAdapter';
import { useIsOnScreen } from '../hooks/useIsOnScreen';
import { useLanguage } from '../i18n/useLanguage';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';
import { useChangeSettings, useSetting } from '../stores/settings';
import { registerForPush, scheduleAlerts, unregisterFromPush } from './alertTasks';
import { useEveningAlerts } from './useEveningAlerts';

/** Opens Balloons on a tap, and turns both switches off once the permission has been taken away. */
export function NotificationKeeper(): null {
  const services = useServices();
  const notifications = useAdapter('notifications');
  const navigation = useNavigation();
  const changeSettings = useChangeSettings();
  const isAppOpen = useIsOnScreen();
  const channelName = useTranslation().t('alerts.title');

  useEffect(
    () => notifications.watchTaps(() => navigation.navigate('Tabs', { screen: 'Balloons' }, { pop: true })),
    [navigation, notifications],
  );
  useEffect(() => void notifications.nameChannel(channelName), [channelName, notifications]);
  useEffect(() => {
    if (!isAppOpen) return;
    void notifications.access().then(async (access) => {
      if (access === 'granted') return;
      changeSettings({ notifyEvening: false, notifyMorning: false });
      await scheduleAlerts(services, []);
    });
  }, [changeSettings, isAppOpen, notifications, services]);
  return null;
}

/** Schedules the evenings again whenever their dates or texts change. */
export function EveningKeeper(): null {
  const services = useServices();
  const alerts = JSON.stringify(useEveningAlerts());
  useEffect(() => void scheduleAlerts(services, JSON.parse(alerts) as ScheduledAlert[]), [alerts, services]);
  return null;
}

/** Brings the backend in line with the switch, the language and the phone's token, whenever there is a signal. */
export function PushKeeper(): null {
  const services = useServices();
  const language = useLanguage();
  const isWanted = useSetting('notifyMorning');
  useOnlineQuery({
    key: ['pushRegistration', isWanted, language],
    async load() {
      await (isWanted ? registerForPush(services, language) : unregisterFromPush(services));
      return isWanted;
    },
    refreshMs: isWanted ? HOUR_MS : MINUTE_MS,
  });
  return null;
}
