import { writingDirection } from '@periyol/shared/rules/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useLanguage } from '../i18n/useLanguage';
import { themedStyles, useTheme } from '../theme/useTheme';

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // Paper asks I18nManager, which knows nothing of the app's own mirroring.
  const scaleX = writingDirection(useLanguage()) === 'rtl' ? -1 : 1;
  return (
    <View style={[styles.track, { transform: [{ scaleX }] }]}>
      <ProgressBar aria-label={label} progress={fraction} color={colors.accentFill} style={styles.track} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.hairline },
}));
