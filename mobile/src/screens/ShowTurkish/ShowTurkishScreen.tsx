import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ShowTurkishScreen(): ReactNode {
  return <Screen title="">{null}</Screen>;
}
