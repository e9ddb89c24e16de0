import type { ReactNode } from 'react';

export function BookedMornings(): ReactNode {
  return null;
}
