import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import { useTabletScale } from '../../hooks/useTabletScale';
import { Boundary } from '../../loading/Boundary';
import { RADIUS } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { MapCredit } from './MapCredit';
import { StillMap, type Subject } from './StillMap';
import { useLayout } from './useLayout';

interface Props extends Subject {
  label: string;
  /** On a phone. */
  height?: number;
  onPress?: () => void;
}

/** A small map that ignores gestures, so that the page around it scrolls. */
export function MapPreview({ label, height = 190, onPress, ...subject }: Props): ReactNode {
  const styles = useStyles();
  const [size, measure] = useLayout();
  const style = [
    styles.frame,
    { height: height * useTabletScale(), backgroundColor: MAP_COLOURS[useTheme().scheme].ground },
  ];
  const picture = (
    <View aria-hidden onLayout={measure} style={styles.picture}>
      <Boundary>{size && <StillMap {...subject} size={size} />}</Boundary>
      <MapCredit />
      {onPress && (
        <View style={styles.expand}>
          <Icon name="arrow-expand" size={16} />
        </View>
      )}
    </View>
  );
  return onPress ? (
    <Tap aria-label={label} depth={0.015} onPress={onPress} style={style}>
      {picture}
    </Tap>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {picture}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.inset, borderWidth: 1, borderColor: colors.hairline },
  picture: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'none' },
  expand: {
    position: 'absolute',
    top: 8,
    end: 8,
    padding: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
  },
}));
