import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import type { ColorName } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

const VEIL_ALPHA = 'CC';

interface Props {
  text: string;
  variant: 'caption' | 'label';
  color: ColorName;
}

/** A name written on the ground. Like those in the tiles, it veils the lines under it and has a fixed size. */
export function Lettering({ text, ...look }: Props): ReactNode {
  const backgroundColor = `${MAP_COLOURS[useTheme().scheme].ground}${VEIL_ALPHA}`;
  return (
    <Text
      {...look}
      align="center"
      numberOfLines={2}
      allowFontScaling={false}
      style={[styles.name, styles[look.variant]]}
    >
      <NativeText style={{ backgroundColor }}>{text}</NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { pointerEvents: 'none', userSelect: 'none' },
  caption: { lineHeight: 15 },
  label: { lineHeight: 18 },
});
