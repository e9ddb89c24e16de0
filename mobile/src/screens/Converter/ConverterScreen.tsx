import { formatMoney, usableRate } from '@periyol/shared/rules/money';
import { readTypedAmount } from '@periyol/shared/rules/typedAmount';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OnlineNotice } from '../../api/OnlineNotice';
import { useHomeRate } from '../../api/useHomeRate';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { CurrencyCard } from '../../components/preferences/CurrencyCard';
import { RateNote } from '../../components/RateNote';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n/useLanguage';
import { CommonAmounts } from './CommonAmounts';
import { useStyles } from './styles';

const EXAMPLE_AMOUNT = '100';

export function ConverterScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [text, setText] = useState('');
  const [isFromLira, setIsFromLira] = useState(true);
  const { currency, query } = useHomeRate();

  // Tours and museums here are priced in euros, so that is what a Turkish visitor converts.
  const foreign = currency === 'TRY' ? 'EUR' : currency;
  const rate = usableRate(query.data ?? [], foreign, useNow());
  const [from, to] = isFromLira ? ['TRY', foreign] : [foreign, 'TRY'];
  const amount = readTypedAmount(text.trim() || EXAMPLE_AMOUNT, from);
  const converted = rate && amount !== null ? amount * (isFromLira ? rate.rate : 1 / rate.rate) : null;
  const shown = (value: number | null, code: string): string =>
    value === null ? '…' : formatMoney(value, code, language);

  return (
    <Screen title={t('converter.title')}>
      <OnlineNotice problem={query.problem} fetchedAt={query.fetchedAt} onRetry={query.refresh} />
      <Field
        label={t('converter.amount', { currency: from })}
        value={text}
        onChangeText={setText}
        placeholder={EXAMPLE_AMOUNT}
        inputMode="decimal"
        error={amount === null ? t('converter.invalid') : undefined}
        style={styles.amount}
      />
      <View style={styles.result}>
        <View role="status" aria-live="polite" style={styles.words}>
          <Text variant="row">{shown(amount, from)}</Text>
          {rate || query.isLoading ? (
            <Text variant="display" color="accent">
              {shown(converted, to)}
            </Text>
          ) : (
            <Text variant="figure">{t('online.rateUnavailable')}</Text>
          )}
          {rate && <RateNote rate={rate} />}
          <Text variant="small" color="secondary">
            {t(rate ? 'converter.midRate' : 'converter.noRate')}
          </Text>
        </View>
        <IconButton
          kind="floating"
          icon="swap-vertical"
          label={t('converter.swap')}
          onPress={() => setIsFromLira(!isFromLira)}
        />
      </View>
      {rate && <CommonAmounts rate={rate} />}
      <CurrencyCard />
    </Screen>
  );
}
