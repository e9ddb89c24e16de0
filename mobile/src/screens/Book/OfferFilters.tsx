import type { OfferChoice } from '@periyol/shared/rules/chooseOffers';
import { offerTierSchema } from '@periyol/shared/schemas/offer';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { useTranslation } from '../../i18n/useTranslation';

interface Props {
  choice: OfferChoice;
  count: number;
  onChange: (choice: OfferChoice) => void;
}

export function OfferFilters({ choice, count, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const reverse = (): void =>
    onChange({ ...choice, order: choice.order === 'cheapest' ? 'dearest' : 'cheapest' });
  return (
    <>
      <Heading
        title={t('book.offers', { count })}
        aside={
          <Button
            kind="plain"
            icon="swap-vertical"
            label={t(`book.order.${choice.order}`)}
            onPress={reverse}
          />
        }
      />
      <ChipGroup scroll label={t('book.tierLabel')}>
        {[null, ...offerTierSchema.options].map((tier) => (
          <Chip
            key={tier}
            label={t(`book.tier.${tier ?? 'all'}`)}
            chosen={tier === choice.tier}
            onPress={() => onChange({ ...choice, tier })}
          />
        ))}
      </ChipGroup>
      {count === 0 && <EmptyState icon="ticket-outline" message={t('book.noneInTier')} />}
    </>
  );
}
