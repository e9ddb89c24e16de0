import type { ReactNode } from 'react';
import { useIsOnline } from '../api/useIsOnline';
import { useLinks } from '../hooks/useLinks';
import { useTranslation } from '../i18n/useTranslation';
import { Button } from './Button';
import { useToast } from './Toast';

/** Opens the partner's own page. */
export function BookButton({ offer }: { offer: { title: string; bookingUrl: string } }): ReactNode {
  const { t } = useTranslation();
  const links = useLinks();
  const toast = useToast();
  const isOnline = useIsOnline();
  const open = (): void =>
    isOnline ? links.open(offer.bookingUrl) : toast({ message: t('online.needsInternet') });
  return (
    <Button
      role="link"
      kind="primary"
      icon="open-in-new"
      label={t('book.book')}
      aria-label={t('book.bookOffer', { title: offer.title })}
      onPress={open}
    />
  );
}
