import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function MuseumPassScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
