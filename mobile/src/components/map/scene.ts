import type { Ref } from 'react';
import type { Point } from '@periyol/shared/rules/geo';
import type { Camera, Size } from '@periyol/shared/rules/map/mercator';
import type { Fix } from '@periyol/shared/rules/map/positionFix';
import type { Segment } from '@periyol/shared/schemas/trail';
import type { IconName } from '../Icon';

export const ZOOM = { min: 8, max: 18 } as const;

export function limitZoom(zoom: number): number {
  'worklet';
  return Math.max(ZOOM.min, Math.min(ZOOM.max, zoom));
}

/** Our view reports its camera once it has moved this far, and again when it comes to rest. */
export const REPORT_POINTS = 128;

export interface MapPin extends Point {
  id: string;
  /** What a screen reader says. */
  label: string;
  /** Written under the pin. */
  caption?: string;
  look: 'place' | 'trail' | 'chosen' | 'cluster' | 'trailEnd';
  icon?: IconName;
  /** A stop's number or a cluster's size, in place of an icon. */
  figure?: string;
  /** Never joins a cluster. */
  alone?: boolean;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  /** `legs` are straight lines between stops, dashed because nobody can travel along them. */
  look: 'trail' | 'chosenTrail' | 'legs' | 'footpath';
  segments: Segment[];
}

export interface MapDot {
  fix: Fix;
  isStale: boolean;
}

export interface Scene {
  pins: readonly MapPin[];
  lines: readonly MapLine[];
  dot: MapDot | null;
}

export interface MapViewHandle {
  moveTo(camera: Camera): void;
  zoomBy(levels: number): void;
  /** The zoom that the view has or is gliding to. */
  zoom(): number;
}

/** The props of both base maps: our tiles and Google's. */
export interface MapViewProps extends Scene {
  ref: Ref<MapViewHandle>;
  /** Where the view starts, and afterwards what it last reported. */
  camera: Camera;
  size: Size;
  onCameraChange: (camera: Camera) => void;
  onDrag?: () => void;
  onPressGround?: (point: Point) => void;
}

/** Tiles are enlarged sooner than shrunk, since shrunken lettering cannot be read. */
export function tileLevel(zoom: number): number {
  return Math.floor(zoom + 0.25);
}

export function legsBetween(stops: readonly Point[]): MapLine[] {
  return stops.length > 1
    ? [{ id: 'legs', look: 'legs', segments: [stops.map(({ lat, lon }) => [lat, lon])] }]
    : [];
}

/** Marks the two ends of a line, which need not be the trail's own. */
export function lineEndPins(segments: readonly Segment[]): MapPin[] {
  return [segments[0]?.[0], segments.at(-1)?.at(-1)].flatMap((end, index) => {
    const figure = index === 0 ? 'A' : 'B';
    return end
      ? { id: figure, label: figure, figure, look: 'trailEnd', alone: true, lat: end[0], lon: end[1] }
      : [];
  });
}
