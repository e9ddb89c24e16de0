import type { Language } from '@periyol/shared/rules/languages';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import Icons from '../generated/fonts/Icons.ttf';
import Inter400 from '../generated/fonts/Inter400Regular.ttf';
import Inter600 from '../generated/fonts/Inter600SemiBold.ttf';
import Inter800 from '../generated/fonts/Inter800ExtraBold.ttf';

export type Weight = '400' | '600' | '800';

const OUTSIDE_INTER: Language[] = ['zh', 'ja', 'ko', 'ar'];

export function loadFonts(): Promise<void> {
  return loadAsync({ Icons, Inter400, Inter600, Inter800 });
}

/** Scripts that Inter lacks use the system's font outright, since a fallback glyph would lose its weight. */
export function fontFor(language: Language, weight: Weight): TextStyle {
  return OUTSIDE_INTER.includes(language) ? { fontWeight: weight } : { fontFamily: `Inter${weight}` };
}
