import { memo, use, useRef, type ReactNode, type RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { SearchContext } from './search';
import { useStyles } from './styles';

const MAX_QUERY_LENGTH = 100;

interface ButtonsProps {
  input: RefObject<TextInput | null>;
  isOpen: boolean;
  isEmpty: boolean;
  setTyped: (typed: null) => void;
}

const Buttons = memo(function Buttons({ input, isOpen, isEmpty, setTyped }: ButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const close = (): void => {
    input.current?.blur();
    setTyped(null);
  };
  return (
    <>
      {isOpen && (
        <IconButton icon="close" color="secondary" label={t('explore.clearSearch')} onPress={close} />
      )}
      <Tap
        depth={-0.04}
        onPress={() => (isEmpty ? input.current?.focus() : input.current?.blur())}
        style={styles.searchButton}
      >
        <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
          {t('explore.search')}
        </Text>
      </Tap>
    </>
  );
});

export function SearchField({ onOpen }: { onOpen: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { typed, setTyped } = use(SearchContext);
  const input = useRef<TextInput>(null);
  const open = (): void => {
    setTyped(typed ?? '');
    onOpen();
  };
  return (
    <View style={[styles.search, typed !== null && styles.searchOpen]}>
      <Icon name="magnify" size={22} color="secondary" />
      <Input
        ref={input}
        role="searchbox"
        aria-label={t('explore.searchLabel')}
        placeholder={t('explore.searchHint')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={typed ?? ''}
        onChangeText={setTyped}
        onFocus={open}
        style={styles.searchInput}
      />
      <Buttons input={input} isOpen={typed !== null} isEmpty={!typed} setTyped={setTyped} />
    </View>
  );
}
