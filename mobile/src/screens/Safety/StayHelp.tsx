import type { ReactNode } from 'react';
import type { Position } from '../../hooks/usePosition';

export function StayHelp(_props: { position: Position }): ReactNode {
  return null;
}
