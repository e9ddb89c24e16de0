import type { ReactNode } from 'react';
import { OnlineNotice } from '../../api/OnlineNotice';
import { problemOf } from '../../api/problems';
import { useIsOnline } from '../../api/useIsOnline';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useChangeSettings, useSetting } from '../../stores/settings';
import { Chat } from './Chat';

export function AiGuideScreen({ navigation }: ScreenProps<'AiGuide'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const changeSettings = useChangeSettings();
  if (useSetting('aiAgeConfirmed')) return <Chat />;

  const decline = (): void => {
    changeSettings({ aiAgeConfirmed: false });
    navigation.goBack();
  };
  return (
    <Screen title={t('tools.ai.title')}>
      <OnlineNotice problem={problemOf(isOnline, null)} />
      <EmptyState
        icon="creation-outline"
        title={t('tools.ai.age.question')}
        message={t('tools.ai.age.why')}
      />
      <Button large label={t('tools.ai.age.yes')} onPress={() => changeSettings({ aiAgeConfirmed: true })} />
      <Button large label={t('tools.ai.age.no')} onPress={decline} />
    </Screen>
  );
}
