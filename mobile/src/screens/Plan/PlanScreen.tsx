import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Plan')}>{null}</Screen>;
}
