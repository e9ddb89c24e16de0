import { useCallback } from 'react';
import type { HapticsAdapter } from '../device/haptics/types';
import { useServices } from '../services/context';

export function useHaptics(): (...feel: Parameters<HapticsAdapter['play']>) => void {
  const { loadAdapter } = useServices();
  return useCallback(
    // Not every phone can vibrate, and nothing is said by vibration alone.
    (feel) =>
      void loadAdapter('haptics')
        .then((haptics) => haptics.play(feel))
        .catch(() => undefined),
    [loadAdapter],
  );
}
