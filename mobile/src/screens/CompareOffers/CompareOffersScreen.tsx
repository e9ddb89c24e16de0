import { localize, type Localized } from '@periyol/shared/rules/guide/localize';
import type { Offer } from '@periyol/shared/schemas/offer';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { BookButton } from '../../components/BookButton';
import { Card } from '../../components/Card';
import { Eyebrow } from '../../components/Eyebrow';
import { Notice } from '../../components/Notice';
import { Price } from '../../components/Price';
import { RateNote } from '../../components/RateNote';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { COLUMN, GUTTER } from '../../theme/tokens';
import { useStyles } from './styles';

const MIN_COLUMN_WIDTH = 116;

export function CompareOffersScreen({ route }: ScreenProps<'CompareOffers'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const window = useWindowDimensions();
  const offers = route.params.offers.map((offer) => localize(offer, language));
  // Wider than the screen, and so scrolling sideways, only when the columns would be too narrow to read.
  const width = Math.max(
    Math.min(window.width, COLUMN.maxWidth) - 2 * GUTTER,
    offers.length * MIN_COLUMN_WIDTH * window.fontScale,
  );

  const cells = (draw: (offer: Localized<Offer>) => ReactNode): ReactNode => (
    <View style={styles.cells}>
      {offers.map((offer) => (
        <View key={offer.id} style={styles.cell}>
          {draw(offer)}
        </View>
      ))}
    </View>
  );
  const row = (label: string, words: (offer: Localized<Offer>) => string): ReactNode => (
    <View style={styles.row}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {cells((offer) => (
        <Text accessibilityHint={offer.title}>{words(offer)}</Text>
      ))}
    </View>
  );

  return (
    <Screen title={t('book.compare')}>
      {new Set(offers.map(({ per }) => per)).size > 1 && <Notice title={t('book.mixedBasis')} />}
      {offers.some(({ partlyEnglish }) => partlyEnglish) && (
        <Tag tone="secondary" icon="translate" label={t('guide.partlyEnglish')} />
      )}
      <ScrollView horizontal>
        <Card style={[styles.table, { width }]}>
          {cells((offer) => (
            <>
              <Eyebrow>{t(`book.tier.${offer.tier}`)}</Eyebrow>
              <Text variant="label">{offer.title}</Text>
            </>
          ))}
          {cells((offer) => (
            <>
              <Price lira={offer.priceTry} />
              <Text variant="caption">{t(`book.per.${offer.per}`)}</Text>
            </>
          ))}
          {row(t('book.operator'), (offer) => offer.operator)}
          {row(t('book.duration'), (offer) => format.duration(offer.durationMinutes))}
          {row(t('book.includes'), (offer) => offer.includes.join('\n') || t('common.notKnown'))}
          {row(t('book.cancellation'), (offer) => offer.cancellation)}
          {row(t('book.priceUpdated'), (offer) => format.date(offer.updatedAt, 'full'))}
          {cells((offer) => (
            <BookButton offer={offer} />
          ))}
        </Card>
      </ScrollView>
      <Text variant="small" color="secondary">
        {t('book.smallPrint')}
      </Text>
      <RateNote />
    </Screen>
  );
}
