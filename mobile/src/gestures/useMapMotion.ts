import { useMemo } from 'react';
import {
  cancelAnimation,
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GUIDE_AREA } from '@periyol/shared/rules/geo';
import { TILE_POINTS, toWorld, type Camera, type Offset } from '@periyol/shared/rules/map/mercator';
import type { Spot } from '../components/map/placement';
import { limitZoom, REPORT_POINTS } from '../components/map/scene';

const NORTH_WEST = toWorld({ lat: GUIDE_AREA.north, lon: GUIDE_AREA.west });
const SOUTH_EAST = toWorld({ lat: GUIDE_AREA.south, lon: GUIDE_AREA.east });
const GLIDE_MS = 280;
const LONGEST_GLIDE_POINTS = 1500;

export type Viewpoint = Required<Spot>;
export type SharedViewpoint = Record<keyof Viewpoint, SharedValue<number>>;

/** The camera of a moving map. It lives on the UI thread, and every method is a worklet. */
export interface MapMotion {
  view: SharedViewpoint;
  now: () => Viewpoint;
  /** Where the camera is heading, so that two quick presses of a zoom button make two whole steps. */
  goal: () => Viewpoint;
  jumpTo: (view: Viewpoint) => void;
  glideTo: (view: Viewpoint) => void;
  coast: (pointsPerSecond: Offset) => void;
  rest: () => void;
}

/** The view after the ground is dragged by some points. */
export function dragged(view: Viewpoint, by: Offset): Viewpoint {
  'worklet';
  const side = TILE_POINTS * 2 ** view.zoom;
  return { x: view.x - by.x / side, y: view.y - by.y / side, zoom: view.zoom };
}

/** The view after zooming about a pivot, which is given in points from the middle and stays where it is. */
export function zoomed(view: Viewpoint, levels: number, pivot: Offset): Viewpoint {
  'worklet';
  const onPivot = dragged(view, { x: -pivot.x, y: -pivot.y });
  return dragged({ ...onPivot, zoom: limitZoom(view.zoom + levels) }, pivot);
}

function withinRegion({ x, y, zoom }: Viewpoint): Viewpoint {
  'worklet';
  return {
    x: clamp(x, NORTH_WEST.x, SOUTH_EAST.x),
    y: clamp(y, NORTH_WEST.y, SOUTH_EAST.y),
    zoom: limitZoom(zoom),
  };
}

function createMotion(
  view: SharedViewpoint,
  heading: SharedValue<Viewpoint | null>,
  report: (view: Viewpoint) => void,
): MapMotion {
  const { x, y, zoom } = view;
  const now = (): Viewpoint => {
    'worklet';
    return { x: x.get(), y: y.get(), zoom: zoom.get() };
  };
  const goal = (): Viewpoint => {
    'worklet';
    return heading.get() ?? now();
  };
  const arrive = (finished?: boolean): void => {
    'worklet';
    if (!finished) return;
    heading.set(null);
    scheduleOnRN(report, now());
  };
  const rest = (): void => {
    'worklet';
    for (const value of [x, y, zoom]) cancelAnimation(value);
    arrive(true);
  };
  const jumpTo = (wanted: Viewpoint): void => {
    'worklet';
    const next = withinRegion(wanted);
    x.set(next.x);
    y.set(next.y);
    zoom.set(next.zoom);
  };
  const glideTo = (wanted: Viewpoint): void => {
    'worklet';
    const [from, next] = [now(), withinRegion(wanted)];
    const points =
      Math.hypot(next.x - from.x, next.y - from.y) * TILE_POINTS * 2 ** Math.min(from.zoom, next.zoom);
    const timing = {
      duration: points > LONGEST_GLIDE_POINTS ? 0 : GLIDE_MS,
      easing: Easing.out(Easing.cubic),
    };
    x.set(withTiming(next.x, timing, arrive));
    y.set(withTiming(next.y, timing, arrive));
    zoom.set(withTiming(next.zoom, timing, arrive));
    // Set last: a value that need not move arrives at once, and would clear it.
    heading.set(next);
  };
  const coast = (speed: Offset): void => {
    'worklet';
    const side = TILE_POINTS * 2 ** zoom.get();
    // The speed stays in points, because the decay stops once it falls below one.
    const decay = { deceleration: 0.996, velocityFactor: 1 / side };
    x.set(withDecay({ ...decay, velocity: -speed.x, clamp: [NORTH_WEST.x, SOUTH_EAST.x] }, arrive));
    y.set(withDecay({ ...decay, velocity: -speed.y, clamp: [NORTH_WEST.y, SOUTH_EAST.y] }, arrive));
  };
  return { view, now, goal, jumpTo, glideTo, coast, rest };
}

export function useMapMotion(start: Camera, report: (view: Viewpoint) => void): MapMotion {
  const x = useSharedValue(toWorld(start).x);
  const y = useSharedValue(toWorld(start).y);
  const zoom = useSharedValue(start.zoom);
  const heading = useSharedValue<Viewpoint | null>(null);
  const reported = useSharedValue<Viewpoint>({ ...toWorld(start), zoom: start.zoom });

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (view) => {
      const last = reported.get();
      const moved = Math.hypot(view.x - last.x, view.y - last.y) * TILE_POINTS * 2 ** view.zoom;
      if (moved < REPORT_POINTS && Math.abs(view.zoom - last.zoom) < 0.34) return;
      reported.set(view);
      scheduleOnRN(report, view);
    },
    [report],
  );
  return useMemo(() => createMotion({ x, y, zoom }, heading, report), [x, y, zoom, heading, report]);
}
