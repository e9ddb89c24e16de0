import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function RegionScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
