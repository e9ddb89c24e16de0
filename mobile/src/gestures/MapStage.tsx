import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useMemo,
  type ComponentType,
  type ReactNode,
  type WheelEvent,
} from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { fromWorld, toWorld } from '@periyol/shared/rules/map/mercator';
import { placement, placing, type PlacedProps } from '../components/map/placement';
import type { MapViewProps, Scene } from '../components/map/scene';
import { mapGestures } from './mapGestures';
import { useMapMotion, zoomed, type SharedViewpoint, type Viewpoint } from './useMapMotion';

interface Props extends Omit<MapViewProps, keyof Scene> {
  /** `Placed` pins a part to the ground. `press` runs a part's action unless the touch was a drag. */
  children: (Placed: ComponentType<PlacedProps>, press: (action: () => void) => void) => ReactNode;
}

const WHEEL_POINTS_PER_LEVEL = 200;

const ViewContext = createContext<SharedViewpoint | null>(null);

function Moving({ children, x, y, zoom }: PlacedProps): ReactNode {
  const view = use(ViewContext) as SharedViewpoint;
  const style = useAnimatedStyle(() =>
    placement({ x, y, zoom }, { x: view.x.get(), y: view.y.get(), zoom: view.zoom.get() }),
  );
  return <Animated.View style={[placing.part, style]}>{children}</Animated.View>;
}

/** Ground that can be dragged, flung, pinched, double-tapped and wheeled. */
export function MapStage({
  ref,
  camera,
  size,
  onCameraChange,
  onDrag,
  onPressGround,
  children,
}: Props): ReactNode {
  const report = useCallback(
    (view: Viewpoint) => onCameraChange({ ...fromWorld(view), zoom: view.zoom }),
    [onCameraChange],
  );
  const motion = useMapMotion(camera, report);
  const { goal, glideTo, jumpTo, now, rest } = motion;
  const wasDragged = useSharedValue(false);
  const pivot = useSharedValue({ x: 0, y: 0 });
  const gestures = useMemo(
    () =>
      mapGestures(motion, size, {
        wasDragged,
        pivot,
        onDrag: () => onDrag?.(),
        onTap: (world) => onPressGround?.(fromWorld(world)),
      }),
    [motion, size, wasDragged, pivot, onDrag, onPressGround],
  );

  useImperativeHandle(
    ref,
    () => ({
      moveTo: (to) => scheduleOnUI(glideTo, { ...toWorld(to), zoom: to.zoom }),
      zoomBy: (levels) => scheduleOnUI(glideTo, { ...goal(), zoom: Math.round(goal().zoom) + levels }),
      zoom: () => goal().zoom,
    }),
    [goal, glideTo],
  );

  // A pin travels with the pointer, so in a browser a drag that starts on one ends as a click on it.
  const press = useCallback(
    (action: () => void) => {
      if (Platform.OS !== 'web' || !wasDragged.get()) action();
      wasDragged.set(false);
    },
    [wasDragged],
  );

  const wheel = {
    onWheel({ deltaY, clientX, clientY, currentTarget }: WheelEvent): void {
      const box = currentTarget.getBoundingClientRect();
      const pivot = { x: clientX - box.x - box.width / 2, y: clientY - box.y - box.height / 2 };
      jumpTo(zoomed(now(), -deltaY / WHEEL_POINTS_PER_LEVEL, pivot));
      rest();
      onDrag?.();
    },
  };

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures.moving}>
        <View collapsable={false} {...wheel} style={styles.window}>
          <GestureDetector gesture={gestures.tapping}>
            <View collapsable={false} style={StyleSheet.absoluteFill} />
          </GestureDetector>
          <ViewContext value={motion.view}>{children(Moving, press)}</ViewContext>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

// A browser scrolls a merely hidden overflow when a pin beyond the edge takes the focus.
const overflow = (Platform.OS === 'web' ? 'clip' : 'hidden') as ViewStyle['overflow'];
const styles = StyleSheet.create({ window: { flex: 1, overflow } });
