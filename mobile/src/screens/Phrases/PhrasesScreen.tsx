import type { Phrase } from '@periyol/shared/schemas/phrase';
import { useState, type ReactNode } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { PhraseRow } from '../../components/PhraseRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useGuide } from '../../guide/useGuide';
import { useTranslation } from '../../i18n/useTranslation';

const CATEGORIES: [Phrase['category'], IconName][] = [
  ['greetings', 'hand-wave-outline'],
  ['food', 'silverware-fork-knife'],
  ['help', 'lifebuoy'],
  ['getting-around', 'bus'],
  ['shopping', 'shopping-outline'],
];

export function PhrasesScreen(): ReactNode {
  const { t } = useTranslation();
  const { phrases } = useGuide();
  const [chosen, setChosen] = useState<Phrase['category']>('greetings');
  return (
    <Screen title={t('tools.phrases.title')}>
      <ChipGroup label={t('tools.phrases.title')}>
        {CATEGORIES.map(([category, icon]) => (
          <Chip
            key={category}
            icon={icon}
            label={t(`tools.phrases.category.${category}`)}
            chosen={category === chosen}
            onPress={() => setChosen(category)}
          />
        ))}
      </ChipGroup>
      <Text variant="small" color="secondary">
        {t('tools.phrases.hint')}
      </Text>
      {phrases
        .filter(({ category }) => category === chosen)
        .map((phrase) => (
          <PhraseRow key={phrase.id} phrase={phrase} />
        ))}
    </Screen>
  );
}
