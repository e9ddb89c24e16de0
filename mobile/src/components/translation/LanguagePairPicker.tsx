import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@periyol/shared/rules/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../i18n/useTranslation';
import type { LanguagePair } from '../../stores/toolChoices';
import { RADIUS } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { reversed } from '../../translation/useLanguagePair';
import { Chip, ChipGroup } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Tap } from '../Tap';
import { Text } from '../Text';

type Side = keyof LanguagePair;

interface Props {
  pair: LanguagePair;
  labels: Record<Side, string>;
  onChange: (pair: LanguagePair) => void;
  onSwap?: () => void;
}

export function LanguagePairPicker({ pair, labels, onChange, onSwap }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const sheet = useSheet<Side>();
  const openSide = sheet.subject ?? 'sourceLang';

  const choose = (language: Language): void => {
    const next = { ...pair, [openSide]: language };
    onChange(next.sourceLang === next.targetLang ? reversed(pair) : next);
    sheet.control.onClose();
  };
  const swap = (): void => {
    onChange(reversed(pair));
    onSwap?.();
  };
  const picker = (side: Side): ReactNode => (
    <Tap onPress={() => sheet.show(side)} style={styles.picker}>
      <View style={styles.words}>
        <Text variant="caption" color="secondary">
          {labels[side]}
        </Text>
        <Text variant="label" language={pair[side]}>
          {LANGUAGE_NAMES[pair[side]]}
        </Text>
      </View>
      <Icon name="chevron-down" color="secondary" />
    </Tap>
  );

  return (
    <View style={styles.row}>
      {picker('sourceLang')}
      <IconButton icon="swap-horizontal" color="accent" label={t('tools.swap')} onPress={swap} />
      {picker('targetLang')}
      <Sheet {...sheet.control} title={labels[openSide]}>
        <ChipGroup label={labels[openSide]}>
          {LANGUAGES.map((language) => (
            <Chip
              key={language}
              label={LANGUAGE_NAMES[language]}
              language={language}
              chosen={language === pair[openSide]}
              onPress={() => choose(language)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    paddingEnd: 6,
    paddingVertical: 8,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
