import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/mapColours';
import type { ColorName } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

interface Props {
  text: string;
  variant: 'caption' | 'label';
  color: ColorName;
}

/** A name written on the ground. Like those in the tiles, it has a halo and a fixed size. */
export function Lettering({ text, ...look }: Props): ReactNode {
  const textShadowColor = MAP_COLOURS[useTheme().scheme].ground;
  return (
    <Text {...look} align="center" numberOfLines={2} allowFontScaling={false} style={[styles.name, styles[look.variant], { textShadowColor, textShadowRadius: 3 }]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { pointerEvents: 'none', userSelect: 'none' },
  caption: { lineHeight: 15 },
  label: { lineHeight: 18 },
});
