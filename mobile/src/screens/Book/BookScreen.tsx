import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function BookScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Book')}>{null}</Screen>;
}
