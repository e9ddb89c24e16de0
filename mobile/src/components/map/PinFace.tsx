import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { MapPin } from './scene';

const INKS = {
  place: 'onAccent',
  trail: 'accent',
  chosen: 'card',
  cluster: 'text',
  trailEnd: 'card',
} as const;

export function PinFace({ look, icon, figure }: Pick<MapPin, 'look' | 'icon' | 'figure'>): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.disc, styles[look]]}>
        {figure === undefined ? (
          <Icon name={icon ?? 'circle-medium'} size={look === 'chosen' ? 21 : 17} color={INKS[look]} />
        ) : (
          <Text variant="caption" color={INKS[look]} language="en" allowFontScaling={false}>
            {figure}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minWidth: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: SHADOW.floating,
  },
  place: { backgroundColor: colors.accentFill },
  trail: { backgroundColor: colors.raised, borderColor: colors.accentEdge, borderRadius: RADIUS.tag },
  chosen: {
    minWidth: 38,
    height: 38,
    backgroundColor: colors.text,
    borderColor: colors.accentFill,
    borderWidth: 3,
  },
  cluster: { backgroundColor: colors.raised, borderColor: colors.accentFill, borderWidth: 3 },
  trailEnd: { minWidth: 24, height: 24, backgroundColor: colors.text },
}));
