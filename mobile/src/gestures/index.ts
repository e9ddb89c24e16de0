// Reanimated and gesture-handler weigh as much as the first screen, so what needs them loads apart.
import { useEffect } from 'react';
import { lazyPart } from '../loading/lazyPart';
import type * as parts from './parts';

const sortableList = lazyPart(async () => (await import('./parts')).SortableList);

export const SortableList = sortableList as typeof parts.SortableList;
export const MapStage = lazyPart(async () => (await import('./parts')).MapStage);

/** For a screen from which the route editor is the likely next step. */
export function useGestureWarmUp(): void {
  useEffect(() => void requestIdleCallback(() => void sortableList.preload()), []);
}
