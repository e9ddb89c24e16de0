import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isInGuideArea } from '@periyol/shared/rules/geo';
import type { Position } from '../../hooks/usePosition';
import { PositionNotice } from './PositionNotice';
import { useStyles } from './styles';

/** Gives the age of a dot that is no longer live. */
export function StaleBanner({ position }: { position: Position }): ReactNode {
  const styles = useStyles();
  if (position.status !== 'stale' || !isInGuideArea(position.fix)) return null;
  return (
    <View style={styles.banner}>
      <PositionNotice position={position} />
    </View>
  );
}
