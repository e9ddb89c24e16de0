import type { ScannedDish } from '@periyol/shared/schemas/translationJob';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useFormat } from '../../i18n/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { LookUp } from '../../translation/dishLookUp';
import { DishPrices } from './DishPrices';
import { styles } from './styles';

const MAX_TERMS = 3;

interface Props {
  dish: ScannedDish;
  lookUp: LookUp;
  /** The backend cannot be asked just now. */
  isCutOff: boolean;
  onEditPrice: (index: number) => void;
}

export function DishCard({ dish, lookUp, isCutOff, onEditPrice }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const { name, detail, explanation, doubt } = dish;
  const { entries, complete, usuallyContains } = lookUp(name);
  const foodstuffs = [...new Set([...usuallyContains, ...lookUp(detail ?? '').usuallyContains])];

  const terms = entries
    .slice(0, MAX_TERMS)
    .map((entry) =>
      complete && entries.length === 1 ? entry.explanation : `${entry.turkish}: ${entry.explanation}`,
    );
  const lines = explanation ? [explanation] : terms;
  const description = lines.map((line) => (
    <Text key={line} color="secondary">
      {line}
    </Text>
  ));
  const isAwaited = !complete && explanation === null;

  const tags = [
    doubt && <Tag key="doubt" tone="danger" icon="alert-outline" label={t('tools.price.check')} />,
    foodstuffs.length > 0 && (
      <Tag
        key="contains"
        label={t('tools.result.contains', {
          list: format.list(foodstuffs.map((each) => t(`guide.foodstuff.${each}`))),
        })}
      />
    ),
    explanation && (
      <Tag key="machine" tone="secondary" icon="creation-outline" label={t('tools.result.byAi')} />
    ),
    isAwaited && isCutOff && (
      <Tag key="offline" tone="secondary" icon="wifi-off" label={t('online.needsInternet')} />
    ),
    isAwaited && !isCutOff && (
      <Tag key="waiting" tone="secondary" icon="timer-sand" label={t('tools.translating')} />
    ),
    !isAwaited && lines.length === 0 && <Tag key="unknown" tone="secondary" label={t('common.notKnown')} />,
  ].filter(Boolean);

  return (
    <Card role="group" aria-label={name} style={styles.dish}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="row" language="tr">
            {name}
          </Text>
          {detail !== null && (
            <Text variant="small" language="tr">
              {detail}
            </Text>
          )}
          {!isCramped && description}
        </View>
        <DishPrices dish={dish} onEdit={onEditPrice} />
      </View>
      {isCramped && description}
      {tags.length > 0 && <Cluster>{tags}</Cluster>}
    </Card>
  );
}
