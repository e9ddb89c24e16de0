import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function TransportLinkScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
