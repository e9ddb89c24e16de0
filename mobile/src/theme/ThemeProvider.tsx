import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Appearance, Platform, useColorScheme } from 'react-native';
import { useSetting } from '../stores/settings';
import { PALETTES } from './palettes';
import { ThemeContext, type Theme } from './useTheme';

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  useEffect(() => {
    // So that the phone's own pickers and dialogs follow the choice.
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);
  const reducedMotion = useReducedMotion();
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: PALETTES[scheme], reducedMotion }),
    [scheme, reducedMotion],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
