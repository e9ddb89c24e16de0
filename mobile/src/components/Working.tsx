import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

/** A small spinner that says what is being waited for. */
export function Working({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.accentEdge} />
      <Text color="secondary" style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flexShrink: 1 },
});
