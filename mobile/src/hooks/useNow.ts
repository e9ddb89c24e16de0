import { useEffect, useReducer } from 'react';
import { useServices } from '../services/context';
import { useIsOnScreen } from './useIsOnScreen';

/** The app's clock, read at every draw. The caller is redrawn at this interval while it is on screen. */
export function useNow(everyMs = 15_000): Date {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return;
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isOnScreen]);
  return useServices().clock.now();
}
