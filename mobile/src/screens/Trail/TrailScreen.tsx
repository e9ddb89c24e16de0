import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function TrailScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
