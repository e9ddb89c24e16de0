import { useState } from 'react';
import type { OnlineProblem } from '../api/problems';
import { useOnlineAction } from '../api/useOnlineAction';
import { useLanguage } from '../i18n/useLanguage';
import { useTranslation } from '../i18n/useTranslation';
import { useServices } from '../services/context';
import { useChangeSettings } from '../stores/settings';
import { registerForPush, scheduleAlerts } from './alertTasks';

export type AlertSetting = 'notifyEvening' | 'notifyMorning';

/** How far the last attempt to turn an alert on has got. */
interface Attempt {
  setting: AlertSetting;
  step: 'explaining' | 'denied' | 'unregistered';
}

interface AlertSwitches {
  attempt: Attempt | null;
  problem: OnlineProblem | null;
  turn: (setting: AlertSetting, isOn: boolean) => Promise<void>;
  askSystem: (setting: AlertSetting) => Promise<void>;
  giveUp: () => void;
}

export function useAlertSwitches(): AlertSwitches {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const changeSettings = useChangeSettings();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const registration = useOnlineAction(() => registerForPush(services, language).then(() => true), {
    repeatable: true,
  });

  async function askSystem(setting: AlertSetting): Promise<void> {
    setAttempt(null);
    const notifications = await services.loadAdapter('notifications');
    await notifications.nameChannel(t('alerts.title'));
    if (!(await notifications.requestAccess())) return setAttempt({ setting, step: 'denied' });

    changeSettings({ [setting]: true });
    if (setting === 'notifyEvening' || (await registration.run())) return setAttempt(null);
    changeSettings({ notifyMorning: false });
    setAttempt({ setting, step: 'unregistered' });
  }

  async function turn(setting: AlertSetting, isOn: boolean): Promise<void> {
    if (isOn) {
      const access = await (await services.loadAdapter('notifications')).access();
      return access === 'unasked' ? setAttempt({ setting, step: 'explaining' }) : askSystem(setting);
    }
    setAttempt(null);
    changeSettings({ [setting]: false });
    if (setting === 'notifyEvening') await scheduleAlerts(services, []);
  }

  const problem = attempt?.step === 'unregistered' ? registration.problem : null;
  return { attempt, problem, turn, askSystem, giveUp: () => setAttempt(null) };
}
