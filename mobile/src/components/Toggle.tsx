import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

// The browser's switch loses its thumb in a mirrored layout. Phones ignore the attribute.
const UNMIRRORED_IN_BROWSERS: object = { dir: 'ltr' };

interface Props {
  label: string;
  caption?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, caption, value, disabled, onChange }: Props): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {caption !== undefined && (
          <Text variant="small" color="secondary">
            {caption}
          </Text>
        )}
      </View>
      <View {...UNMIRRORED_IN_BROWSERS}>
        <Switch
          aria-label={label}
          hitSlop={12}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          color={colors.accentEdge}
          theme={{ dark: scheme === 'dark' }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
