import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import type { ReactNode } from 'react';
import { useHomeRate } from '../api/useHomeRate';
import { useFormat } from '../i18n/useFormat';
import { useMoment } from '../i18n/useMoment';
import { useTranslation } from '../i18n/useTranslation';
import { Text } from './Text';

/** Says how old a rate is. By default, the one behind every `Price`. */
export function RateNote(props: { rate?: ExchangeRate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const moment = useMoment();
  const home = useHomeRate();
  const rate = props.rate ?? home.rate;
  return (
    rate && (
      <Text variant="small" color="secondary">
        {t('online.rateOf', { date: format.date(rate.date), time: moment(new Date(rate.fetchedAt)) })}
      </Text>
    )
  );
}
