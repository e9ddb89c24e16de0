import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  variant?: 'section' | 'row';
  /** Sits opposite the title, or under it when there is no room. */
  aside?: ReactNode;
}

export function Heading({ title, variant = 'section', aside }: Props): ReactNode {
  return (
    <View style={[styles.line, variant === 'section' && styles.section]}>
      <Text role="heading" aria-level={2} variant={variant} style={styles.title}>
        {title}
      </Text>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  section: { marginTop: 6 },
  title: { flexShrink: 1 },
});
