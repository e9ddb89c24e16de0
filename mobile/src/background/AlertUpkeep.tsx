import type { ReactNode } from 'react';

export function AlertUpkeep(): ReactNode {
  return null;
}
