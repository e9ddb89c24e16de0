import type { ReactNode } from 'react';

export function FlagSection(): ReactNode {
  return null;
}
