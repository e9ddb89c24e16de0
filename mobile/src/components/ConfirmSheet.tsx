import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { Sheet, type SheetControl } from './Sheet';
import { Text } from './Text';

interface Props extends SheetControl {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone, or explains a permission before the system asks. */
export function ConfirmSheet({ message, confirmLabel, destructive, onConfirm, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = (): void => {
    sheet.onClose();
    onConfirm();
  };
  return (
    <Sheet {...sheet}>
      <Text variant="prose">{message}</Text>
      <Button large kind={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
      <Button large label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
