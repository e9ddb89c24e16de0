import { IDLE_INSTALL_DAYS } from '@periyol/shared/rules/retention';
import type { ReactNode } from 'react';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Text variant="prose">{t('privacy.intro')}</Text>
      <Card title={t('privacy.stays.title')}>
        <Bullets
          icon="cellphone-lock"
          color="success"
          items={(['plans', 'photos', 'position'] as const).map((item) => t(`privacy.stays.${item}`))}
        />
      </Card>
      <Card title={t('privacy.leaves.title')}>
        <Bullets
          icon="tray-arrow-up"
          color="travel"
          items={(['id', 'text', 'legs', 'push', 'speech', 'map'] as const).map((item) =>
            t(`privacy.leaves.${item}`),
          )}
        />
      </Card>
      <Card title={t('privacy.kept.title')}>
        <Bullets
          icon="database-outline"
          items={[
            t('privacy.kept.counts'),
            t('privacy.kept.push', { days: IDLE_INSTALL_DAYS }),
            t('privacy.kept.nothingElse'),
          ]}
        />
      </Card>
    </Screen>
  );
}
