import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PlaceScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
