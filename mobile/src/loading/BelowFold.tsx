import { useDeferredValue, type ReactNode } from 'react';
import { useIsDrawn } from '../hooks/useIsDrawn';

/** For what starts out of view. It is drawn, and redrawn, after the rest has answered the visitor. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const unhurried = useDeferredValue(children);
  return useIsDrawn() && unhurried;
}
