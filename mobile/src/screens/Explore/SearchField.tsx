import { useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useStyles } from './styles';

const MAX_QUERY_LENGTH = 100;

interface Props {
  /** Null while the search is closed. */
  value: string | null;
  onChange: (value: string | null) => void;
  onOpen: () => void;
}

export function SearchField({ value, onChange, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const open = (): void => {
    onChange(value ?? '');
    onOpen();
  };
  return (
    <View style={[styles.search, value !== null && styles.searchOpen]}>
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
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={open}
        style={styles.searchInput}
      />
      {value !== null && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('explore.clearSearch')}
          onPress={() => {
            input.current?.blur();
            onChange(null);
          }}
        />
      )}
      <Tap
        depth={-0.04}
        onPress={() => (value ? input.current?.blur() : input.current?.focus())}
        style={styles.searchButton}
      >
        <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3}>
          {t('explore.search')}
        </Text>
      </Tap>
    </View>
  );
}
