import { memo, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLOURS } from '@periyol/shared/rules/map/mapColours';
import { MapStage } from '../../gestures';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { limitZoom, REPORT_POINTS, type MapViewProps } from './scene';
import { SceneParts } from './SceneParts';
import { StillStage } from './StillStage';

/** Drawn beyond each edge, to last until the next report. */
const SPARE_POINTS = REPORT_POINTS + TARGET;

/** Shows at once, while gestures and pins take several times as long to set up. The buttons already move it. */
function BareGround({
  ref,
  camera,
  size,
  lines,
  dot,
  onCameraChange,
}: Omit<MapViewProps, 'pins'>): ReactNode {
  useImperativeHandle(ref, () => ({
    moveTo: onCameraChange,
    zoomBy: (levels) => onCameraChange({ ...camera, zoom: limitZoom(Math.round(camera.zoom) + levels) }),
    zoom: () => camera.zoom,
  }));
  return <StillStage camera={camera} size={size} pins={[]} lines={lines} dot={dot} />;
}

/** Our own map of the pack's tiles. It needs no network and no map service. */
export const TileMap = memo(function TileMap({ pins, lines, dot, ...stage }: MapViewProps): ReactNode {
  const backgroundColor = MAP_COLOURS[useTheme().scheme].ground;
  const drawn = { width: stage.size.width + 2 * SPARE_POINTS, height: stage.size.height + 2 * SPARE_POINTS };
  const scene = { pins, lines, dot, camera: stage.camera, size: drawn };
  const isMovable = useIsDrawn();
  return (
    <View testID="tile-map" aria-busy={!isMovable} style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      {isMovable ? (
        <MapStage {...stage}>
          {(Placed, press) => <SceneParts {...scene} Placed={Placed} press={press} />}
        </MapStage>
      ) : (
        <BareGround {...stage} lines={lines} dot={dot} />
      )}
    </View>
  );
});
