import type { Localized } from '@periyol/shared/rules/guide/localize';
import type { TourCategory, TourGuide } from '@periyol/shared/schemas/advice';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { Citation } from '../../components/entry/Citation';
import { Hero } from '../../components/Hero';
import { EntryWarnings, Sources } from '../../components/Provenance';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

function TypicalPrices({ prices }: { prices: Localized<TourGuide>['typicalPrices'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('book.typicalPrices')}>
      {prices.map((price) => (
        <View key={price.label}>
          <Text variant="section" color="accent">
            {t('book.euros', {
              amount: [...new Set([price.euros.low, price.euros.high])]
                .map((euros) => format.number(euros))
                .join('–'),
            })}
          </Text>
          <Text>{`${price.label} · ${t(`book.per.${price.per}`)}`}</Text>
          <Citation quote={price} />
        </View>
      ))}
      <Text variant="small" color="secondary">
        {t(prices.length > 0 ? 'book.askingPrices' : 'book.noTypicalPrice')}
      </Text>
    </Card>
  );
}

/** `brief` folds the tips away, to leave room for the offers below. */
export function TourAdvice({ category, brief }: { category: TourCategory; brief: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const tour = useGuide().tours.find(({ id }) => id === category);
  if (!tour) return null;
  const advice = (
    <>
      <Text>{tour.description}</Text>
      <Bullets items={tour.tips} icon="lightbulb-on-outline" />
      <Bullets items={tour.doubts} icon="help-circle-outline" color="warning" />
      <Sources entry={tour} />
    </>
  );
  return (
    <>
      <View style={styles.picture}>
        <Hero
          picture={tour.picture}
          minHeight={brief ? 150 : 200}
          eyebrow={t('book.beforeYouBook')}
          title={t(`book.category.${category}`)}
        />
      </View>
      <EntryWarnings entry={tour} />
      {brief ? (
        <Card>
          <Disclosure icon="lightbulb-on-outline" title={t('book.advice')}>
            {advice}
          </Disclosure>
        </Card>
      ) : (
        <Card title={t('book.advice')}>{advice}</Card>
      )}
      <TypicalPrices prices={tour.typicalPrices} />
    </>
  );
}
