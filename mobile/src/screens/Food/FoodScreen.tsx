import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function FoodScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
