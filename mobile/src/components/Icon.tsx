import { writingDirection } from '@periyol/shared/rules/languages';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import icons from '../generated/icons.json';
import { useLanguage } from '../i18n/useLanguage';
import { ICON_FONT } from '../theme/fonts';
import type { ColorName } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';

/** A Material Design Icons name. `npm run generate` adds any new one that the source mentions. */
export type IconName = keyof typeof icons;

const POINTS_ALONG_THE_LINE = /^(arrow|chevron)-(left|right)$|^(send|undo)$/;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const mirrored = writingDirection(useLanguage()) === 'rtl' && POINTS_ALONG_THE_LINE.test(name);
  const look = { fontSize: size, lineHeight: size, width: size, color: useTheme().colors[color] };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look, mirrored && styles.mirrored]}>
      {icons[name]}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT, flexShrink: 0, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
