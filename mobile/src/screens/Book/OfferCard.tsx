import { localize } from '@periyol/shared/rules/guide/localize';
import type { Offer } from '@periyol/shared/schemas/offer';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookButton } from '../../components/BookButton';
import { Chip } from '../../components/Chip';
import { Cluster } from '../../components/Cluster';
import { Eyebrow } from '../../components/Eyebrow';
import { Fact } from '../../components/Fact';
import { Price } from '../../components/Price';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TiltedCover } from '../../components/TiltedCover';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme/useTheme';
import { useStyles } from './styles';

const TIER_PASTELS = { budget: 'sage', comfort: 'sky', private: 'lilac' } as const;

interface Props {
  offer: Offer;
  picked: boolean;
  pickable: boolean;
  onPick: (id: string) => void;
}

export const OfferCard = memo(function OfferCard({ picked, pickable, onPick, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const offer = localize(props.offer, useLanguage());
  return (
    <View
      role="group"
      aria-label={offer.title}
      style={[styles.offer, { backgroundColor: colors[TIER_PASTELS[offer.tier]] }]}
    >
      <TiltedCover picture={{ kind: 'illustration', id: `tours-${offer.category}` }} side={84} degrees={12} />
      <View style={styles.offerHead}>
        <View style={styles.offerNames}>
          <Eyebrow>{`${t(`book.tier.${offer.tier}`)} · ${format.duration(offer.durationMinutes)}`}</Eyebrow>
          <Text variant="section">{offer.title}</Text>
          <Text variant="small" color="secondary">
            {offer.operator}
          </Text>
        </View>
        <View>
          <Price lira={offer.priceTry} align="end" />
          <Text variant="caption" align="end">
            {t(`book.per.${offer.per}`)}
          </Text>
        </View>
      </View>
      {offer.partlyEnglish && <Tag tone="secondary" icon="translate" label={t('guide.partlyEnglish')} />}
      {offer.includes.length > 0 && (
        <Fact icon="check-circle-outline" label={t('book.includes')} value={format.list(offer.includes)} />
      )}
      <Fact icon="calendar-remove-outline" label={t('book.cancellation')} value={offer.cancellation} />
      <View style={styles.offerFoot}>
        <Text variant="small" color="secondary">
          {t('book.priceOf', { date: format.date(offer.updatedAt, 'full') })}
        </Text>
        <Cluster>
          <BookButton offer={offer} />
          <Chip
            role="checkbox"
            icon={picked ? 'check' : 'plus'}
            label={t('book.compare')}
            chosen={picked}
            disabled={!picked && !pickable}
            onPress={() => onPick(offer.id)}
          />
        </Cluster>
      </View>
    </View>
  );
});
