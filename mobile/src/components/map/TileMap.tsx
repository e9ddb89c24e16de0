import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import { MapStage } from '../../gestures';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { REPORT_POINTS, type MapViewProps } from './scene';
import { SceneParts } from './SceneParts';
import { StillStage } from './StillStage';

/** Drawn beyond each edge, to last until the next report. */
const SPARE_POINTS = REPORT_POINTS + TARGET;

/** Our own map of the pack's tiles. It needs no network and no map service. */
export const TileMap = memo(function TileMap({ pins, lines, dot, ...stage }: MapViewProps): ReactNode {
  const backgroundColor = MAP_COLOURS[useTheme().scheme].ground;
  const drawn = { width: stage.size.width + 2 * SPARE_POINTS, height: stage.size.height + 2 * SPARE_POINTS };
  const ground = { lines, dot, camera: stage.camera };
  // The ground in view shows at once. Gestures and pins take several times as long to set up.
  const isMovable = useIsDrawn();
  return (
    <View testID="tile-map" aria-busy={!isMovable} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {isMovable ? (
        <MapStage {...stage}>
          {(Placed, press) => (
            <SceneParts {...ground} pins={pins} size={drawn} Placed={Placed} press={press} />
          )}
        </MapStage>
      ) : (
        <StillStage {...ground} pins={[]} size={stage.size} />
      )}
    </View>
  );
});
