import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Explore')}>{null}</Screen>;
}
