import type { Picture } from '@periyol/shared/schemas/basics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import type { ColorName, Pastel } from '../theme/palettes';
import { RADIUS, SHADOW } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Tap } from './Tap';
import { Text } from './Text';
import { TiltedCover } from './TiltedCover';

interface Props {
  title: string;
  status: string;
  statusColor?: ColorName;
  lines: string[];
  pastel: Pastel;
  picture: Picture;
  onPress: () => void;
  /** A button under the details. It sits beside the card's own target, so that a screen reader reaches both. */
  action?: ReactNode;
}

export function LargeCard({
  title,
  status,
  statusColor = 'accentFill',
  lines,
  pastel,
  picture,
  onPress,
  action,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const side = useIsCramped() ? 92 : 132;
  return (
    <View style={[styles.card, { backgroundColor: colors[pastel] }]}>
      <TiltedCover picture={picture} side={side} degrees={14} />
      <Tap depth={0.015} onPress={onPress} style={styles.body}>
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: colors[statusColor] }]} />
          <Text variant="caption" color="secondary" style={styles.statusWords}>
            {status}
          </Text>
        </View>
        <Text variant="title">{title}</Text>
        <View style={action ? styles.aboveAction : styles.besideCover}>
          <View style={[styles.lines, { marginEnd: side - 8 }]}>
            {lines.map((line) => (
              <Text key={line} variant="small" color="secondary">
                {line}
              </Text>
            ))}
          </View>
        </View>
      </Tap>
      {action && <View style={[styles.action, { marginEnd: side + 8 }]}>{action}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS.large, overflow: 'hidden', boxShadow: SHADOW.pastel },
  body: { gap: 9, paddingHorizontal: 18, paddingTop: 16, paddingBottom: 10 },
  status: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.large,
    backgroundColor: colors.card,
  },
  statusWords: { flexShrink: 1 },
  dot: { width: 6, height: 6, borderRadius: RADIUS.pill },
  besideCover: { minHeight: 104 },
  aboveAction: { minHeight: 44 },
  lines: {
    gap: 3,
    paddingStart: 10,
    borderStartWidth: 2,
    borderColor: `${colors.accentFill}55`,
  },
  action: { alignItems: 'flex-start', paddingStart: 18, paddingBottom: 16 },
}));
