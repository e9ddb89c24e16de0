import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OnlineNotice } from '../api/OnlineNotice';
import { Card } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Notice } from '../components/Notice';
import { Toggle } from '../components/Toggle';
import { useLinks } from '../hooks/useLinks';
import { useTranslation } from '../i18n/useTranslation';
import { settingsStore } from '../stores/settings';
import { useStored } from '../stores/useStored';
import { useAlertSwitches, type AlertSetting } from './useAlertSwitches';

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const settings = useStored(settingsStore);
  const { attempt, problem, turn, askSystem, giveUp } = useAlertSwitches();

  const toggleFor = (setting: AlertSetting, name: 'evening' | 'morning'): ReactNode => (
    <Toggle
      label={t(`alerts.${name}`)}
      caption={t(`alerts.${name}When`)}
      value={settings[setting]}
      onChange={(isOn) => void turn(setting, isOn)}
    />
  );

  return (
    <Card role="group" aria-label={t('alerts.title')} title={t('alerts.title')}>
      {toggleFor('notifyEvening', 'evening')}
      {toggleFor('notifyMorning', 'morning')}
      {attempt?.step === 'denied' && (
        <View role="alert">
          <Notice
            icon="bell-off-outline"
            title={t('alerts.denied')}
            detail={t('alerts.deniedDetail')}
            action={{ label: t('common.openSettings'), onPress: links.openAppSettings }}
          />
        </View>
      )}
      {problem?.code === 'device' ? (
        <Notice title={t('alerts.noPush')} />
      ) : (
        <OnlineNotice problem={problem} />
      )}
      <ConfirmSheet
        open={attempt?.step === 'explaining'}
        title={t('alerts.title')}
        message={t('alerts.explain')}
        confirmLabel={t('alerts.continue')}
        onClose={giveUp}
        onConfirm={() => attempt && void askSystem(attempt.setting)}
      />
    </Card>
  );
}
