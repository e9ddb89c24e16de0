import type { ReactNode } from 'react';
import { AfterFirstScreen } from '../loading/AfterFirstScreen';
import { lazyPart } from '../loading/lazyPart';
import { WarmUp } from './WarmUp';

const CHORES = [
  WarmUp,
  lazyPart(async () => (await import('./AlertUpkeep')).AlertUpkeep),
  lazyPart(async () => (await import('./PackUpkeep')).PackUpkeep),
  lazyPart(async () => (await import('./DeletionUpkeep')).DeletionUpkeep),
];

/** Work that draws nothing and waits until the first screen is up. */
export function Background(): ReactNode {
  return CHORES.map((Chore, index) => (
    <AfterFirstScreen key={index}>
      <Chore />
    </AfterFirstScreen>
  ));
}
