import { rateOutlook, type OutlookValues } from '@periyol/shared/rules/balloons/outlook';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/useTranslation';
import { Tag } from './Tag';

// Not the flag's colours or shapes, so that a forecast is never taken for a decision.
const LOOKS = {
  good: { icon: 'weather-sunny', tone: 'travel' },
  marginal: { icon: 'weather-partly-cloudy', tone: 'secondary' },
  poor: { icon: 'weather-windy-variant', tone: 'accent' },
  none: { tone: 'secondary' },
} as const;

export function OutlookPill({ outlook }: { outlook: OutlookValues | undefined }): ReactNode {
  const { t } = useTranslation();
  const rating = (outlook && rateOutlook(outlook)) ?? 'none';
  return <Tag label={t(`balloons.outlook.rating.${rating}`)} {...LOOKS[rating]} />;
}
