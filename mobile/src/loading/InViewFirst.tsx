import { Children, type ReactNode } from 'react';
import { useIsDrawn } from '../hooks/useIsDrawn';

/** Draws the first few children, and the rest once those are on screen. */
export function InViewFirst({ count, children }: { count: number; children: ReactNode }): ReactNode {
  return Children.toArray(children).slice(0, useIsDrawn() ? undefined : count);
}
