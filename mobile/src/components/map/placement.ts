import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { TILE_POINTS, type Offset, type Tile } from '@periyol/shared/rules/map/mercator';

/** Where a part's middle lies in the world. With a `zoom` it is life-size there and scales with the map. */
export interface Spot extends Offset {
  zoom?: number;
}

export interface PlacedProps extends Spot {
  children: ReactNode;
}

export function spotOfTile({ z, x, y }: Tile): Spot {
  return { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z, zoom: z };
}

export function placement(spot: Spot, view: Required<Spot>): Pick<ViewStyle, 'transform'> {
  'worklet';
  const side = TILE_POINTS * 2 ** view.zoom;
  return {
    transform: [
      { translateX: (spot.x - view.x) * side },
      { translateY: (spot.y - view.y) * side },
      { scale: 2 ** (view.zoom - (spot.zoom ?? view.zoom)) },
    ],
  };
}

// Parts start in the middle and move by transforms, which a right-to-left layout does not mirror.
export const placing = StyleSheet.create({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Reanimated writes styles inline, where a browser knows no `box-none`. Pins opt back in.
  part: { position: 'absolute', pointerEvents: Platform.OS === 'web' ? 'none' : 'box-none' },
});
