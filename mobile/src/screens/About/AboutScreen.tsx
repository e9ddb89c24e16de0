import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function AboutScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
