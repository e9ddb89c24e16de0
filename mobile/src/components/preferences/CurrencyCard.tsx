import type { ReactNode } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { Boundary } from '../../loading/Boundary';
import { laterPart } from '../../loading/laterPart';
import { useSetting } from '../../stores/settings';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

const CurrencySheet = laterPart('CurrencySheet');

export function CurrencyCard(): ReactNode {
  const { t } = useTranslation();
  const chosen = useSetting('homeCurrency');
  const sheet = useSheet();
  return (
    <Card title={t('settings.currency.title')}>
      <ListRow
        icon="cash-multiple"
        title={`${t(`currencies.${chosen}`)} · ${chosen}`}
        caption={t('settings.currency.why')}
        onPress={() => sheet.show()}
      />
      {sheet.wasShown && (
        <Boundary>
          <CurrencySheet {...sheet.control} />
        </Boundary>
      )}
    </Card>
  );
}
