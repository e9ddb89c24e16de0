import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarkerProps,
} from 'react-native-maps';
import type { Point } from '@periyol/shared/rules/geo';
import { pointsOf } from '@periyol/shared/rules/map/trailLine';
import { PinFace } from '../../components/map/PinFace';
import { PositionDot } from '../../components/map/PositionDot';
import { limitZoom, ZOOM } from '../../components/map/scene';
import { useLineInks } from '../../components/map/useLineInks';
import { useTheme } from '../../theme/useTheme';
import type { GoogleViewProps } from './types';

const CENTRED = { x: 0.5, y: 0.5 };
const GLIDE = { duration: 280 };
const DRAWING_MS = 500;
const HALO_ALPHA = '2E';

function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

/** Google shows a snapshot of a marker's view, and retakes it every frame for as long as it is tracked. */
function DrawnMarker(props: MapMarkerProps): ReactNode {
  const [isDrawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker anchor={CENTRED} tracksViewChanges={isDrawing} {...props} />;
}

export function GoogleView({
  ref,
  camera,
  size,
  pins,
  lines,
  dot,
  coveredBelow,
  onReady,
  onCameraChange,
  onDrag,
  onPressGround,
}: GoogleViewProps): ReactNode {
  const { colors, scheme } = useTheme();
  const inks = useLineInks();
  const map = useRef<MapView>(null);
  const [initialCamera] = useState({ center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 });
  const zoom = useRef(camera.zoom);

  useImperativeHandle(ref, () => {
    const glide = (to: { zoom: number; center?: LatLng }): void => {
      zoom.current = limitZoom(to.zoom);
      map.current?.animateCamera({ ...to, zoom: zoom.current }, GLIDE);
    };
    return {
      moveTo: (to) => glide({ center: toLatLng(to), zoom: to.zoom }),
      zoomBy: (levels) => glide({ zoom: Math.round(zoom.current) + levels }),
      zoom: () => zoom.current,
    };
  }, []);

  const reportCamera = async (): Promise<void> => {
    // It rejects while the view is starting or closing, when there is nothing to report.
    const resting = await map.current?.getCamera().catch(() => undefined);
    if (!resting) return;
    zoom.current = resting.zoom ?? zoom.current;
    onCameraChange({ ...toPoint(resting.center), zoom: zoom.current });
  };

  // The same above as below, because uneven padding would move the camera off the middle of the view.
  const inset = Math.min(coveredBelow, size.height / 2 - 1);
  const dotColour = dot?.isStale ? colors.secondary : colors.travel;
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      userInterfaceStyle={scheme}
      mapPadding={{ top: inset, bottom: inset, left: 0, right: 0 }}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={onReady}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onDrag?.()}
      onRegionChangeComplete={() => void reportCamera()}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPressGround?.(toPoint(nativeEvent.coordinate))
      }
    >
      {lines.flatMap(({ id, look, segments }) =>
        segments.map((segment, index) => (
          <Polyline
            key={`${id}/${look}/${index}`}
            coordinates={pointsOf([segment]).map(toLatLng)}
            strokeColor={inks[look].colour}
            strokeWidth={inks[look].width}
            lineDashPattern={inks[look].dashes}
          />
        )),
      )}
      {pins.map((pin) => (
        <DrawnMarker
          key={[pin.id, pin.look, pin.icon, pin.figure, scheme].join('/')}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pin.label}
          zIndex={pin.alone ? 1 : 0}
          onPress={pin.onPress}
        >
          <PinFace look={pin.look} icon={pin.icon} figure={pin.figure} />
        </DrawnMarker>
      ))}
      {dot && (
        <Circle
          center={toLatLng(dot.fix)}
          radius={dot.fix.accuracyM ?? 0}
          strokeWidth={0}
          fillColor={`${dotColour}${HALO_ALPHA}`}
        />
      )}
      {dot && (
        <DrawnMarker key={dotColour} coordinate={toLatLng(dot.fix)} zIndex={2} tappable={false}>
          <PositionDot isStale={dot.isStale} />
        </DrawnMarker>
      )}
    </MapView>
  );
}
