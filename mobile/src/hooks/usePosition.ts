import { FIX_PATIENCE_MS, isStaleFix, type Fix } from '@periyol/shared/rules/map/positionFix';
import { useEffect, useState } from 'react';
import { useServices } from '../services/context';
import { positionTracker } from '../services/positionTracker';
import { useIsOnScreen } from './useIsOnScreen';
import { useNow } from './useNow';

export type Position = { now: Date; requestAccess: () => void } & (
  { status: 'unasked' | 'off' | 'searching' | 'no-fix'; fix: null } | { status: 'fresh' | 'stale'; fix: Fix }
);

/** Follows the phone's position while the caller is on screen. It never asks for permission by itself. */
export function usePosition(): Position {
  const tracker = positionTracker(useServices());
  const isOnScreen = useIsOnScreen();
  // Subscribed only while on screen, so that a hidden map is not redrawn at every fix.
  const [{ access, fix, searchingSince }, setTracking] = useState(tracker.state.getState);
  useEffect(() => (isOnScreen ? tracker.follow(setTracking) : undefined), [tracker, isOnScreen]);
  const now = useNow(2000);
  const always = { now, requestAccess: (): void => void tracker.requestAccess() };

  if (access === 'unasked' || access === 'off') return { ...always, status: access, fix: null };
  if (fix) return { ...always, status: isStaleFix(fix, now) ? 'stale' : 'fresh', fix };
  const waitedMs = now.getTime() - searchingSince.getTime();
  return { ...always, status: waitedMs < FIX_PATIENCE_MS ? 'searching' : 'no-fix', fix };
}
