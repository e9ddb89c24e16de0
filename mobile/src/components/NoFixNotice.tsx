import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { Notice } from './Notice';

export function NoFixNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice icon="crosshairs-question" title={t('safety.lost.noFix')} detail={t('safety.lost.noFixDetail')} />
  );
}
