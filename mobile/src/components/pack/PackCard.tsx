import type { ReactNode } from 'react';

export function PackCard(_props: { placement: 'firstRun' | 'settings' | 'explore' }): ReactNode {
  return null;
}
