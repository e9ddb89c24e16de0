import type { Localized } from '@periyol/shared/rules/guide/localize';
import { formatMoney } from '@periyol/shared/rules/money';
import type { Fee } from '@periyol/shared/schemas/place';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { Card } from '../Card';
import { Cluster } from '../Cluster';
import { Fact } from '../Fact';
import { EntryWarnings } from '../Provenance';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Citation } from './Citation';

interface Props {
  title: string;
  fee: Localized<Fee> | null;
  /** Stands beside the fee. */
  fact: ReactNode;
  children?: ReactNode;
}

export function FeeDetails({ title, fee, fact, children }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const amount =
    fee && (fee.amount === 0 ? t('guide.fee.free') : formatMoney(fee.amount, fee.currency, language));
  return (
    <Card
      title={title}
      aside={fee?.status === 'unverified' && <Tag icon="alert-outline" label={t('guide.unverified')} />}
    >
      <Cluster>
        <Fact icon="ticket-outline" label={t('guide.fee.label')} value={amount ?? t('common.notKnown')} />
        {fact}
      </Cluster>
      {fee?.status === 'verified' && <EntryWarnings entry={{ verifiedAt: fee.checkedAt }} />}
      {fee?.note && (
        <Text variant="small" color="secondary">
          {fee.note}
        </Text>
      )}
      {fee && <Citation quote={fee} />}
      {children}
    </Card>
  );
}
