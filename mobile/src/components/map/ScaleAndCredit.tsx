import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Camera } from '@periyol/shared/rules/map/mercator';
import { scaleBar } from '@periyol/shared/rules/map/scaleBar';
import { useLinks } from '../../hooks/useLinks';
import { useFormat } from '../../i18n/useFormat';
import { TARGET } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Tap } from '../Tap';
import { Lettering } from './Lettering';
import { MapCredit } from './MapCredit';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';
const LONGEST_BAR = 110;

export const ScaleAndCredit = memo(function ScaleAndCredit({ camera }: { camera: Camera }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const links = useLinks();
  const { metres, points } = scaleBar(camera, LONGEST_BAR);
  return (
    <Tap role="link" onPress={() => links.open(LICENCE_URL)} style={styles.corner}>
      <View testID="map-scale" style={{ width: Math.round(points) }}>
        <Lettering variant="caption" color="secondary" text={format.distance(metres / 1000)} />
        <View style={styles.bar} />
      </View>
      <MapCredit />
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  corner: { minHeight: TARGET, flexShrink: 1, justifyContent: 'flex-end', gap: 4 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
}));
