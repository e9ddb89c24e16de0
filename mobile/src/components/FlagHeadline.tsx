import type { ReactNode } from 'react';

export function FlagHeadline(): ReactNode {
  return null;
}
