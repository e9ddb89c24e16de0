import { Gesture, type ComposedGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Offset, Size } from '@periyol/shared/rules/map/mercator';
import { dragged, zoomed, type MapMotion } from './useMapMotion';

const DRAG_SLOP = 6;
const TAP_SLOP = 16;

interface Listeners {
  /** True from the start of a drag until the next touch. */
  wasDragged: SharedValue<boolean>;
  /** The point between the fingers, from the middle of the map. */
  pivot: SharedValue<Offset>;
  onDrag: () => void;
  /** With the place in the world that was tapped. */
  onTap: (world: Offset) => void;
}

/** `moving` works anywhere on the map; `tapping` belongs on the ground, so that pins keep their own taps. */
export function mapGestures(
  { now, goal, jumpTo, glideTo, coast, rest }: MapMotion,
  { width, height }: Size,
  { wasDragged, pivot, onDrag, onTap }: Listeners,
): Record<'moving' | 'tapping', ComposedGesture> {
  const takeHold = (): void => {
    'worklet';
    wasDragged.set(true);
    rest();
    scheduleOnRN(onDrag);
  };
  const pan = Gesture.Pan()
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .onBegin(() => wasDragged.set(false))
    .onStart(takeHold)
    .onChange(({ changeX, changeY }) => jumpTo(dragged(now(), { x: changeX, y: changeY })))
    .onEnd(({ velocityX, velocityY }) => coast({ x: velocityX, y: velocityY }));
  // A pinch's own focal point is measured from the window in a browser, and from the view on a phone.
  const findPivot = ({ allTouches: [one, other] }: GestureTouchEvent): void => {
    'worklet';
    if (one && other) pivot.set({ x: (one.x + other.x - width) / 2, y: (one.y + other.y - height) / 2 });
  };
  const pinch = Gesture.Pinch()
    .onTouchesDown(findPivot)
    .onTouchesMove(findPivot)
    .onStart(takeHold)
    .onChange(({ scaleChange }) => jumpTo(zoomed(now(), Math.log2(scaleChange), pivot.get())))
    .onEnd(() => rest());
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(TAP_SLOP * 2)
    .onStart(({ x, y }) => glideTo(zoomed(goal(), 1, { x: x - width / 2, y: y - height / 2 })));
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => scheduleOnRN(onTap, dragged(now(), { x: width / 2 - x, y: height / 2 - y })));
  return { moving: Gesture.Simultaneous(pan, pinch), tapping: Gesture.Exclusive(doubleTap, tap) };
}
