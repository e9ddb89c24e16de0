import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useChangeSettings, useSetting } from '../../stores/settings';

/** The way back from a "no" tapped by mistake. */
export function AiGuideSetting(): ReactNode {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  if (useSetting('aiAgeConfirmed') !== false) return null;
  return (
    <Card title={t('tools.ai.title')}>
      <Text color="secondary">{t('tools.ai.age.hidden')}</Text>
      <Button label={t('tools.ai.age.reset')} onPress={() => changeSettings({ aiAgeConfirmed: null })} />
    </Card>
  );
}
