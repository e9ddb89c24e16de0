import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  items: string[];
  icon?: IconName;
  color?: ColorName;
}

export function Bullets({ items, icon = 'circle-medium', color = 'accent' }: Props): ReactNode {
  return items.map((item, index) => (
    <View key={index} style={styles.item}>
      <Icon name={icon} color={color} />
      <Text style={styles.words}>{item}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({ item: { flexDirection: 'row', gap: 8 }, words: { flex: 1 } });
