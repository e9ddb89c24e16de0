import type { ReactNode } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { deletePack } from '../../pack/deletePack';
import { useServices } from '../../services/context';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { useToast } from '../Toast';

export function DeletePackButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const toast = useToast();
  const question = useSheet();
  return (
    <>
      <Button icon="delete-outline" label={t('pack.delete')} onPress={() => question.show()} />
      <ConfirmSheet
        destructive
        {...question.control}
        title={t('pack.delete')}
        message={t('pack.deleteWarning')}
        confirmLabel={t('common.delete')}
        onConfirm={() => void deletePack(services).catch(() => toast({ message: t('pack.notDeleted') }))}
      />
    </>
  );
}
