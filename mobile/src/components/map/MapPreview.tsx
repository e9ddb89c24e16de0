import type { ReactNode } from 'react';
import type { MapFocus } from '../../navigation/screens/map';

export function MapPreview(_props: { focus: MapFocus }): ReactNode {
  return null;
}
