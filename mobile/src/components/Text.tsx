import { writingDirection, type Language } from '@periyol/shared/rules/languages';
import { memoize } from '@periyol/shared/rules/memoize';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { keepOrder } from '../i18n/keepOrder';
import { useLanguage } from '../i18n/useLanguage';
import { fontFor } from '../theme/fonts';
import type { ColorName } from '../theme/palettes';
import { TYPE_SCALE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface Look {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** The text's own language, where it is not the app's. `en` keeps coordinates and times in order in Arabic. */
  language?: Language;
}

const styleFor = memoize(
  (
    variant: keyof typeof TYPE_SCALE,
    color: string,
    textAlign: TextStyle['textAlign'],
    language: Language,
  ): TextStyle => {
    const { weight, ...size } = TYPE_SCALE[variant];
    return StyleSheet.create({
      text: {
        ...size,
        ...fontFor(language, weight),
        color,
        textAlign,
        writingDirection: writingDirection(language),
      },
    }).text;
  },
);

export function useTextStyle({
  variant = 'body',
  color = 'text',
  align = 'start',
  language,
}: Look): TextStyle {
  const appLanguage = useLanguage();
  // Phones swap left and right in a mirrored layout by themselves; browsers do not.
  const swap = Platform.OS === 'web' && writingDirection(appLanguage) === 'rtl';
  const side = (align === 'start') === swap ? 'right' : 'left';
  return styleFor(
    variant,
    useTheme().colors[color],
    align === 'center' ? align : side,
    language ?? appLanguage,
  );
}

export const Text = memo(function Text({
  variant,
  color,
  align,
  language,
  style,
  children,
  ...rest
}: Look & TextProps): ReactNode {
  const look = useTextStyle({ variant, color, align, language });
  const ordered =
    look.writingDirection === 'rtl' && typeof children === 'string' ? keepOrder(children) : null;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      accessibilityLanguage={language}
      {...rest}
      style={[look, ordered && { writingDirection: ordered.direction }, style]}
    >
      {ordered?.text ?? children}
    </NativeText>
  );
});
