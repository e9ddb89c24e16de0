import { formatMoney } from '@periyol/shared/rules/money';
import type { ExchangeRate } from '@periyol/shared/schemas/rates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

const LIRA_AMOUNTS = [50, 200, 500, 1000, 5000];

export function CommonAmounts({ rate: { quote, rate } }: { rate: ExchangeRate }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Card title={t('converter.atAGlance')}>
      {LIRA_AMOUNTS.map((lira) => (
        <View key={lira} accessible style={styles.row}>
          <Text color="secondary">{formatMoney(lira, 'TRY', language)}</Text>
          <Text variant="label">{formatMoney(lira * rate, quote, language)}</Text>
        </View>
      ))}
    </Card>
  );
}
