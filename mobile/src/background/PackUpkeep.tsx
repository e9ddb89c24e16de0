import type { ReactNode } from 'react';

export function PackUpkeep(): ReactNode {
  return null;
}
