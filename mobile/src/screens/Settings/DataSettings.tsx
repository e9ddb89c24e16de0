import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/context';
import { deleteMyData } from '../../services/deleteMyData';

export function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const question = useSheet();
  const [progress, setProgress] = useState<'deleting' | 'failed'>();
  const erase = (): void => {
    setProgress('deleting');
    deleteMyData(services).catch(() => setProgress('failed'));
  };
  return (
    <Card title={t('privacy.yourData')}>
      <ListRow
        icon="shield-lock-outline"
        title={t('privacy.title')}
        caption={t('privacy.caption')}
        onPress={() => navigation.navigate('Privacy')}
      />
      {progress === 'failed' && (
        <Notice tone="danger" icon="alert-outline" title={t('privacy.deleteFailed')} />
      )}
      <Button
        kind="danger"
        icon="delete-outline"
        label={t('privacy.delete')}
        busy={progress === 'deleting'}
        onPress={() => question.show()}
      />
      <ConfirmSheet
        {...question.control}
        destructive
        title={t('privacy.confirmTitle')}
        message={t('privacy.confirmMessage')}
        confirmLabel={t('privacy.confirm')}
        onConfirm={() => question.closeThen(erase)}
      />
    </Card>
  );
}
