import { formatMoney } from '@periyol/shared/rules/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHomeRate } from '../api/useHomeRate';
import { useLanguage } from '../i18n/useLanguage';
import { useTranslation } from '../i18n/useTranslation';
import { Text } from './Text';

interface Props {
  lira: number;
  size?: 'large';
  align?: 'start' | 'end';
}

/** The home currency over the lira. Without a fresh rate, the lira over "rate unavailable". */
export function Price({ lira, size, align }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { currency, rate, query } = useHomeRate();
  const inLira = formatMoney(lira, 'TRY', language);
  const noRate = query.isLoading ? '…' : t('online.rateUnavailable');

  return (
    <View accessible>
      <Text variant={size === 'large' ? 'figure' : 'section'} color="accent" align={align}>
        {rate ? formatMoney(lira * rate.rate, currency, language) : inLira}
      </Text>
      {currency !== 'TRY' && (
        <Text variant="small" color="secondary" align={align}>
          {rate ? inLira : noRate}
        </Text>
      )}
    </View>
  );
}
