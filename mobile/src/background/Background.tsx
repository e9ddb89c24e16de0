import type { ReactNode } from 'react';
import { AfterFirstScreen } from '../loading/AfterFirstScreen';
import { laterPart } from '../loading/laterPart';

const CHORES = [
  laterPart('WarmUp'),
  laterPart('AlertUpkeep'),
  laterPart('PackUpkeep'),
  laterPart('RateUpkeep'),
  laterPart('DeletionUpkeep'),
];

/** Work that draws nothing and waits until the first screen is up. */
export function Background(): ReactNode {
  return CHORES.map((Chore, index) => (
    <AfterFirstScreen key={index}>
      <Chore />
    </AfterFirstScreen>
  ));
}
