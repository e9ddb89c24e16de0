import { formatMoney, usableRate } from '@periyol/shared/rules/money';
import { readTypedAmount } from '@periyol/shared/rules/typedAmount';
import { useState, type ReactNode } from 'react';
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
import { useTranslation } from '../../i18n/useTranslation';
import { CommonAmounts } from './CommonAmounts';
import { useStyles } from './styles';

const EXAMPLE_AMOUNT = '100';
const LARGE_RESULT_CHARACTERS = 10;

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
  const result = rate || query.isLoading ? shown(converted, to) : t('online.rateUnavailable');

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
      <View role="status" aria-live="polite" style={styles.result}>
        <View style={styles.source}>
          <Text variant="row">{shown(amount, from)}</Text>
          <IconButton
            kind="floating"
            icon="swap-vertical"
            label={t('converter.swap')}
            onPress={() => setIsFromLira(!isFromLira)}
          />
        </View>
        <Text variant={result.length > LARGE_RESULT_CHARACTERS ? 'title' : 'display'} color="accent">
          {result}
        </Text>
        {rate && <RateNote rate={rate} />}
        <Text variant="small" color="secondary">
          {t(rate ? 'converter.midRate' : 'converter.noRate')}
        </Text>
      </View>
      {rate && <CommonAmounts rate={rate} />}
      <CurrencyCard />
    </Screen>
  );
}
