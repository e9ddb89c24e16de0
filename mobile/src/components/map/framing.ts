import type { LayoutRectangle } from 'react-native';
import type { Point } from '@periyol/shared/rules/geo';
import { fitCamera, fromScreen, type Camera, type Size } from '@periyol/shared/rules/map/mercator';
import { TARGET } from '../../theme/tokens';
import { tileLevel, ZOOM } from './scene';

/** What a map should show: all of these points, from no closer than `zoom`. */
export interface Framing {
  points: readonly Point[];
  zoom: number;
}

/** The strip of the map that chips and cards leave open. */
export type Opening = Pick<LayoutRectangle, 'y' | 'height'>;

const PADDING = 28;

export function frame({ points, zoom }: Framing, size: Size, opening: Opening): Camera {
  const fitted = fitCamera(points, { width: size.width - 2 * TARGET, height: opening.height }, PADDING, zoom);
  // Steps back a little rather than show tiles at their most enlarged.
  const sharp = fitted.zoom < zoom ? Math.min(fitted.zoom, tileLevel(fitted.zoom) + 0.3) : zoom;
  const camera = { ...fitted, zoom: Math.max(sharp, ZOOM.min) };
  const middle = { x: size.width / 2, y: size.height - opening.y - opening.height / 2 };
  return { ...camera, ...fromScreen(middle, camera, size) };
}
