import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function TerminalScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
