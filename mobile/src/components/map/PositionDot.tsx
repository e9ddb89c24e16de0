import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/useTranslation';
import { RADIUS, SHADOW } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

export const HALO_POINTS = 160;

/** Solid blue while the fix is fresh; a hollow grey ring once it is old. */
export function PositionDot({ isStale }: { isStale: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isStale ? 'map.position.stale' : 'map.position.fresh')}
      style={[styles.dot, isStale && styles.staleDot]}
    />
  );
}

export function AccuracyHalo({ isStale }: { isStale: boolean }): ReactNode {
  const styles = useStyles();
  return <View testID="map-accuracy" style={[styles.halo, isStale && styles.staleHalo]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onDark,
    backgroundColor: colors.travel,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  staleDot: { borderWidth: 4, borderColor: colors.secondary, backgroundColor: colors.card },
  halo: {
    width: HALO_POINTS,
    height: HALO_POINTS,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.travel,
    opacity: 0.18,
    pointerEvents: 'none',
  },
  staleHalo: { backgroundColor: colors.secondary },
}));
