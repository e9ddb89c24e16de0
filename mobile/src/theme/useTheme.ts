import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palettes';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  reducedMotion: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: PALETTES.light,
  reducedMotion: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Turns styles written against the palette into a hook. Each theme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (colors: Palette): Styles => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(define(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme().colors);
  };
}
