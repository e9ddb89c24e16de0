import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  label: string;
  value: string;
}

/** A label over its value. In a `Cluster`, up to three share a line. */
export const Fact = memo(function Fact({ icon, label, value }: Props): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.words}>
        <Text variant="small" color="secondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  fact: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
  },
  words: { flexShrink: 1 },
});
