import type { Language } from '@periyol/shared/rules/languages';
import type { TextStyle } from 'react-native';

// The fonts are built into the app. iOS finds one by its PostScript name and Android by its file's, so they are the same.
export const TEXT_FONTS = {
  '400': 'Inter-Regular',
  '600': 'Inter-SemiBold',
  '800': 'Inter-ExtraBold',
} as const;
export const ICON_FONT = 'MaterialDesignIcons';

const OUTSIDE_INTER: Language[] = ['zh', 'ja', 'ko', 'ar'];

/** Scripts that Inter lacks use the system's font outright, since a fallback glyph would lose its weight. */
export function fontFor(language: Language, weight: keyof typeof TEXT_FONTS): TextStyle {
  return OUTSIDE_INTER.includes(language) ? { fontWeight: weight } : { fontFamily: TEXT_FONTS[weight] };
}
