import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '@periyol/shared/rules/geo';
import { toScreen, type Camera } from '@periyol/shared/rules/map/mercator';
import { useGuide } from '../../guide/useGuide';
import { useAdapter } from '../../hooks/useAdapter';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { useTranslation } from '../../i18n/useTranslation';
import { COLUMN, TARGET } from '../../theme/tokens';
import { arrangePins, partingZoom } from './arrangePins';
import { frame, type Framing, type Opening } from './framing';
import { MapButtons } from './MapButtons';
import { ScaleAndCredit } from './ScaleAndCredit';
import { ZOOM, type MapPin, type MapViewHandle, type Scene } from './scene';
import { TileMap } from './TileMap';
import { useBaseMap } from './useBaseMap';
import { useLayout } from './useLayout';

export interface LiveMapHandle {
  show(framing: Framing): void;
  /** Keeps the present zoom, unless that is wider than `leastZoom`. */
  centreOn(point: Point, leastZoom?: number): void;
}

interface Props extends Scene {
  ref?: Ref<LiveMapHandle>;
  start: Framing;
  /** Is moved into view when a card would cover it. */
  subject?: Point;
  /** Float over the top and the bottom of the map. */
  header?: ReactNode;
  footer?: ReactNode;
  button?: ReactNode;
  onMove?: (centre: Point) => void;
  /** The user took the map somewhere else. */
  onDrag?: () => void;
  onPressGround?: (point: Point, zoom: number) => void;
  /** For pins that no zoom can part. */
  onPressStack?: (pins: MapPin[]) => void;
}

/** A map that can be moved, on whichever base suits the phone, with its buttons, scale and credit. */
export function LiveMap({
  ref,
  start,
  subject,
  pins,
  lines,
  dot,
  header,
  footer,
  button,
  onMove,
  onDrag,
  onPressGround,
  onPressStack,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { regions } = useGuide();
  const google = useAdapter('googleMap');
  const { showsGoogle, onGoogleReady, swap } = useBaseMap();
  const view = useRef<MapViewHandle>(null);
  const frameView = useRef<View>(null);
  const openingView = useRef<View>(null);
  const [size, measure] = useLayout(frameView);
  const [opening, measureOpening] = useLayout(openingView);
  const [camera, setCamera] = useState<Camera>();
  if (!camera && size && opening) setCamera(frame(start, size, opening));

  const show = useCallback(
    (framing: Framing) => size && opening && view.current?.moveTo(frame(framing, size, opening)),
    [size, opening],
  );
  useImperativeHandle(ref, () => ({
    show,
    centreOn: (point, leastZoom = ZOOM.min) =>
      show({ points: [point], zoom: Math.max(view.current?.zoom() ?? 0, leastZoom) }),
  }));

  const uncover = useEffectEvent((point: Point, { y: top, height }: Opening) => {
    if (!camera || !size) return;
    const { y } = toScreen(point, camera, size);
    if (Math.min(y - top, top + height - y) < TARGET) show({ points: [point], zoom: camera.zoom });
  });
  useEffect(() => {
    if (subject && opening) uncover(subject, opening);
  }, [subject, opening]);

  // In steps, so that pins do not regroup at every report of a pinch.
  const zoom = Math.floor((camera?.zoom ?? ZOOM.min) * 4) / 4;
  const isDrawn = useIsDrawn();
  const arranged = useMemo(
    () =>
      arrangePins(isDrawn ? pins : [], regions, zoom, (members) => ({
        label: t('map.cluster', { others: members.length - 1, name: members[0]?.label }),
        onPress() {
          const parting = partingZoom(members, zoom);
          if (parting === undefined) return onPressStack?.(members);
          onDrag?.();
          show({ points: members, zoom: parting });
        },
      })),
    [isDrawn, pins, regions, zoom, t, show, onDrag, onPressStack],
  );
  const onCameraChange = useCallback(
    (moved: Camera) => {
      setCamera(moved);
      onMove?.({ lat: moved.lat, lon: moved.lon });
    },
    [onMove],
  );
  const pressGround = useCallback((point: Point) => onPressGround?.(point, zoom), [onPressGround, zoom]);
  const shared = {
    ref: view,
    pins: arranged,
    lines,
    dot,
    onCameraChange,
    onDrag,
    onPressGround: pressGround,
  };

  return (
    <View ref={frameView} testID="map-frame" onLayout={measure} style={styles.fill}>
      {camera &&
        size &&
        opening &&
        (showsGoogle ? (
          <google.View
            {...shared}
            camera={camera}
            size={size}
            coveredBelow={size.height - opening.y - opening.height + TARGET}
            onReady={onGoogleReady}
          />
        ) : (
          <TileMap {...shared} camera={camera} size={size} />
        ))}
      {header}
      <View ref={openingView} testID="map-opening" onLayout={measureOpening} style={styles.opening}>
        {camera && <ScaleAndCredit camera={camera} />}
        <MapButtons showsGoogle={showsGoogle} swap={swap} onZoom={(levels) => view.current?.zoomBy(levels)}>
          {button}
        </MapButtons>
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  opening: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    margin: 12,
    paddingEnd: TARGET,
    pointerEvents: 'box-none',
  },
  footer: { ...COLUMN, maxHeight: '44%', pointerEvents: 'box-none' },
});
