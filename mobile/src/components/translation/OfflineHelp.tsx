import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../Button';

export function OfflineHelp(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="message-text-outline"
      label={t('tools.usePhrases')}
      onPress={() => navigation.navigate('Phrases')}
    />
  );
}
