import type { ReactNode } from 'react';
import { GOREME, nearestTo, type Point } from '@periyol/shared/rules/geo';
import type { Size } from '@periyol/shared/rules/map/mercator';
import { isStaleFix, type Fix } from '@periyol/shared/rules/map/positionFix';
import { stepOffNames } from '@periyol/shared/rules/map/stepOffNames';
import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import type { Segment } from '@periyol/shared/schemas/trail';
import { useGuide } from '../../guide/useGuide';
import { usePackTiles } from '../../pack/usePackTiles';
import { useServices } from '../../services/context';
import { arrangePins } from './arrangePins';
import { frame } from './framing';
import { legsBetween, lineEndPins, type MapLine, type MapPin } from './scene';
import { StillStage } from './StillStage';

export interface Subject {
  pins?: (Point & { number?: number })[];
  /** Joins the pins with a dashed line. */
  joinPins?: boolean;
  trail?: Segment[];
  fix?: Fix;
}

const CREDIT_HEIGHT = 14;

export function StillMap({
  pins = [],
  joinPins,
  trail = [],
  fix,
  size,
}: Subject & { size: Size }): ReactNode {
  const { clock } = useServices();
  const { regions } = useGuide();
  const points = [...pins, ...pointsOf(trail), ...(fix ? [fix] : [])];
  // With no roads to go by, a wider view takes in the nearest towns.
  const zoom = usePackTiles() ? 15 : 13;
  const camera = frame({ points: points.length > 0 ? points : [GOREME], zoom }, size, {
    y: 0,
    height: size.height - CREDIT_HEIGHT,
  });
  const marks = pins.map(({ lat, lon, number }, index): MapPin => ({
    id: String(index),
    label: '',
    look: 'place',
    figure: number?.toString(),
    lat,
    lon,
  }));
  // These pins take no taps, so they may stand closer together.
  const merged = arrangePins([...marks, ...lineEndPins(trail)], [], camera.zoom + 0.5);
  const drawn = stepOffNames(merged, regions, camera, size);
  const pinOf = (stop: Point): Point => {
    const id = nearestTo(stop, merged)?.id;
    return drawn.find((pin) => pin.id === id) ?? stop;
  };
  const lines: MapLine[] = [
    { id: 'trail', look: 'chosenTrail', segments: trail },
    ...legsBetween(joinPins ? pins.map(pinOf) : []),
  ];
  return (
    <StillStage
      camera={camera}
      size={size}
      pins={drawn}
      lines={lines}
      dot={fix ? { fix, isStale: isStaleFix(fix, clock.now()) } : null}
    />
  );
}
