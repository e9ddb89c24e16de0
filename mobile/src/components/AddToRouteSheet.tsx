import type { ReactNode } from 'react';
import type { SheetControl } from './Sheet';

export function AddToRouteSheet(
  _props: SheetControl & { target: { kind: 'place' | 'region' | 'trail'; id: string } },
): ReactNode {
  return null;
}
