import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import { MapStage } from '../../gestures';
import { TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { REPORT_POINTS, type MapViewProps } from './scene';
import { SceneParts } from './SceneParts';

/** Drawn beyond each edge, to last until the next report. */
const SPARE_POINTS = REPORT_POINTS + TARGET;

/** Our own map of the pack's tiles. It needs no network and no map service. */
export function TileMap({ pins, lines, dot, ...stage }: MapViewProps): ReactNode {
  const backgroundColor = MAP_COLOURS[useTheme().scheme].ground;
  const drawn = { width: stage.size.width + 2 * SPARE_POINTS, height: stage.size.height + 2 * SPARE_POINTS };
  const scene = { pins, lines, dot, camera: stage.camera, size: drawn };
  return (
    <View testID="tile-map" style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <MapStage {...stage}>
        {(Placed, press) => <SceneParts {...scene} Placed={Placed} press={press} />}
      </MapStage>
    </View>
  );
}
