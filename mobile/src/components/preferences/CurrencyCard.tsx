import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Boundary } from '../../loading/Boundary';
import { laterPart } from '../../loading/laterPart';
import { useSetting } from '../../stores/settings';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

const CurrencySheet = laterPart('CurrencySheet');

export function CurrencyCard(): ReactNode {
  const { t } = useTranslation();
  const chosen = useSetting('homeCurrency');
  // Null until first asked for, so that First run does not wait for the sheet's code.
  const [open, setOpen] = useState<boolean | null>(null);
  return (
    <Card title={t('settings.currency.title')}>
      <ListRow
        icon="cash-multiple"
        title={`${t(`currencies.${chosen}`)} · ${chosen}`}
        caption={t('settings.currency.why')}
        onPress={() => setOpen(true)}
      />
      {open !== null && (
        <Boundary>
          <CurrencySheet open={open} onClose={() => setOpen(false)} />
        </Boundary>
      )}
    </Card>
  );
}
