import type { ReactNode } from 'react';
import { AlertSettings } from '../../alerts/AlertSettings';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PackCard } from '../../components/pack/PackCard';
import { Preferences } from '../../components/preferences/Preferences';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { AiGuideSetting } from './AiGuideSetting';
import { DataSettings } from './DataSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} blocksInView={1}>
      <Preferences />
      <AlertSettings />
      <PackCard placement="settings" />
      <AiGuideSetting />
      <DataSettings />
      <Card>
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          caption={t('settings.about.caption')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
