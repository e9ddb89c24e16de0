import type { ReactNode } from 'react';
import type { Fix } from '@periyol/shared/rules/positionFix';

export function NearestTrail(_props: { fix: Fix }): ReactNode {
  return null;
}
