import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function SafetyScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
