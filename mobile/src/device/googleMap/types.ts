import type { ComponentType } from 'react';
import type { MapViewProps } from '../../components/map/scene';

export interface GoogleViewProps extends MapViewProps {
  /** How much of the map's lower edge is hidden. Google's logo has to stay above it. */
  coveredBelow: number;
  /** Never called on a phone without Play services. */
  onReady: () => void;
}

export interface GoogleMapAdapter {
  /** Without a key the view must not be mounted: it crashes on Android. */
  hasKey(): boolean;
  View: ComponentType<GoogleViewProps>;
}
