import type { ReactNode } from 'react';
import { Grid } from '../../components/Grid';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { pastelOf, type Pastel } from '../../theme/palettes';

const LOOKS: Record<string, { icon: IconName; pastel: Pastel }> = {
  vegetarian: { icon: 'carrot', pastel: 'apricot' },
  vegan: { icon: 'leaf', pastel: 'sage' },
  coeliac: { icon: 'barley', pastel: 'lilac' },
  nuts: { icon: 'seed-outline', pastel: 'rose' },
  peanuts: { icon: 'peanut-outline', pastel: 'sage' },
  sesame: { icon: 'grain', pastel: 'apricot' },
  milk: { icon: 'cow', pastel: 'sky' },
  egg: { icon: 'egg-outline', pastel: 'lilac' },
  'fish-shellfish': { icon: 'fish', pastel: 'rose' },
};

export function DietCardsScreen({ navigation }: ScreenProps<'DietCards'>): ReactNode {
  const { t } = useTranslation();
  const { dietCards } = useGuide();
  return (
    <Screen title={t('tools.diet.title')}>
      <Text variant="prose" color="secondary">
        {t('tools.diet.intro')}
      </Text>
      <Grid>
        {dietCards.map(({ id, title }) => (
          <Tile
            key={id}
            title={title}
            {...(LOOKS[id] ?? { icon: 'silverware-fork-knife', pastel: pastelOf(id) })}
            onPress={() => navigation.navigate('DietCard', { id })}
          />
        ))}
      </Grid>
      <Notice title={t('tools.diet.caution')} />
    </Screen>
  );
}
