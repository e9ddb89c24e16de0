import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Cluster } from '../../components/Cluster';
import { EntryGone, EntryPage } from '../../components/entry/EntryPage';
import { RelatedEntries } from '../../components/entry/RelatedEntries';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';

export function FoodScreen({ route, navigation }: ScreenProps<'Food'>): ReactNode {
  const { t } = useTranslation();
  const guide = useGuide();
  const dish = guide.food.find(({ id }) => id === route.params.id);
  if (!dish) return <EntryGone />;
  const region = guide.regions.find(({ id }) => id === dish.regionId);
  const hasWarnings = dish.usuallyContains.length > 0;
  return (
    <EntryPage
      title={t('explore.list.food')}
      eyebrow={[t(`guide.category.${dish.category}`), region?.names]}
      entry={dish}
    >
      <Text variant="prose">{dish.description}</Text>
      <Card title={t(hasWarnings ? 'guide.food.usuallyContains' : 'guide.food.ingredients')}>
        {hasWarnings && (
          <Cluster>
            {dish.usuallyContains.map((foodstuff) => (
              <Tag key={foodstuff} label={t(`guide.foodstuff.${foodstuff}`)} />
            ))}
          </Cluster>
        )}
        <Text variant="small" color="secondary">
          {t('guide.food.recipesVary')}
        </Text>
        <ListRow
          icon="card-text-outline"
          title={t('guide.food.askWaiter')}
          onPress={() => navigation.navigate('DietCards')}
        />
      </Card>
      <RelatedEntries title={t('guide.food.from')} entries={{ regions: [{ id: dish.regionId }] }} />
    </EntryPage>
  );
}
