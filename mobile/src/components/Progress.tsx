import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { themedStyles, useTheme } from '../theme/useTheme';

/** `fraction` runs from 0 to 1. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <ProgressBar aria-label={label} progress={fraction} color={colors.accentFill} style={styles.track} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.hairline },
}));
