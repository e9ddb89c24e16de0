import { istanbulDate } from '@periyol/shared/rules/istanbulTime';
import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { Place } from '@periyol/shared/schemas/place';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/context';

export function ClosureNotice({ closure }: { closure: NonNullable<Localized<Place>['closure']> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = istanbulDate(useServices().clock.now());
  if (closure.until && closure.until < today) return null;

  const from = closure.from && closure.from > today && format.date(closure.from, 'full');
  const until = closure.until && format.date(closure.until, 'full');
  const headline = (): string => {
    if (from) return until ? t('guide.closure.between', { from, until }) : t('guide.closure.from', { from });
    return until ? t('guide.closure.until', { until }) : t('guide.closure.now');
  };
  return <Notice tone="danger" icon="door-closed-lock" title={headline()} detail={closure.notice} />;
}
