import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { toWorld, type Camera, type Size } from '@periyol/shared/rules/map/mercator';
import { placement, placing, type PlacedProps } from './placement';
import type { Scene } from './scene';
import { SceneParts } from './SceneParts';

const ViewContext = createContext({ x: 0, y: 0, zoom: 0 });

function Still({ children, ...spot }: PlacedProps): ReactNode {
  return <View style={[placing.part, placement(spot, use(ViewContext))]}>{children}</View>;
}

/** A scene that cannot be moved, and so needs no gesture library. */
export function StillStage(scene: Scene & { camera: Camera; size: Size }): ReactNode {
  return (
    <ViewContext value={{ ...toWorld(scene.camera), zoom: scene.camera.zoom }}>
      <SceneParts {...scene} Placed={Still} />
    </ViewContext>
  );
}
