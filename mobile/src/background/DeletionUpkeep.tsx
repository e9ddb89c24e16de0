import type { ReactNode } from 'react';

export function DeletionUpkeep(): ReactNode {
  return null;
}
