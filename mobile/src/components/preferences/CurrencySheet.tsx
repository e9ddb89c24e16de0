import { foldForSearch } from '@periyol/shared/rules/foldForSearch';
import { HOME_CURRENCIES, type HomeCurrency } from '@periyol/shared/rules/homeCurrencies';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { useChangeSettings, useSetting } from '../../stores/settings';
import { Field } from '../Field';
import { ListRow } from '../ListRow';
import { Sheet, type SheetControl } from '../Sheet';
import { Text } from '../Text';

function CurrencyList({
  chosen,
  onChoose,
}: {
  chosen: HomeCurrency;
  onChoose: (code: HomeCurrency) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matching = HOME_CURRENCIES.filter((code) =>
    foldForSearch(`${code} ${t(`currencies.${code}`)}`).includes(foldForSearch(query)),
  );
  return (
    <>
      <Field
        label={t('settings.currency.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {matching.length === 0 && <Text color="secondary">{t('settings.currency.none')}</Text>}
      <View role="radiogroup" aria-label={t('settings.currency.title')}>
        {matching.map((code) => (
          <ListRow
            key={code}
            role="radio"
            aria-checked={code === chosen}
            title={t(`currencies.${code}`)}
            caption={code}
            color={code === chosen ? 'accent' : undefined}
            endIcon={code === chosen ? 'check' : null}
            onPress={() => onChoose(code)}
          />
        ))}
      </View>
    </>
  );
}

export function CurrencySheet(sheet: SheetControl): ReactNode {
  const { t } = useTranslation();
  const chosen = useSetting('homeCurrency');
  const change = useChangeSettings();
  const choose = (homeCurrency: HomeCurrency): void => {
    change({ homeCurrency });
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} title={t('settings.currency.title')}>
      <CurrencyList chosen={chosen} onChoose={choose} />
    </Sheet>
  );
}
