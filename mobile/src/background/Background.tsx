import type { ReactNode } from 'react';
import { useHasSettled } from '../hooks/useHasSettled';
import { Boundary } from '../loading/Boundary';
import { lazyPart } from '../loading/lazyPart';
import { useWarmUp } from './useWarmUp';

const CHORES = [
  lazyPart(async () => (await import('./AlertUpkeep')).AlertUpkeep),
  lazyPart(async () => (await import('./PackUpkeep')).PackUpkeep),
  lazyPart(async () => (await import('./DeletionUpkeep')).DeletionUpkeep),
];

/** Work that draws nothing and waits until the first screen is up. */
export function Background(): ReactNode {
  const settled = useHasSettled();
  useWarmUp(settled);
  return (
    settled &&
    CHORES.map((Chore, index) => (
      <Boundary key={index}>
        <Chore />
      </Boundary>
    ))
  );
}
