import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useIsOnline } from '../../api/useIsOnline';
import { useAdapter } from '../../hooks/useAdapter';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useServices } from '../../services/context';
import { perApp } from '../../services/perApp';
import { mapStore } from '../../stores/map';
import { useStored, useStoreUpdate } from '../../stores/useStored';

const GOOGLE_PATIENCE_MS = 5000;

// Without Play services Google's view reports no error. It only never becomes ready.
const googleFailed = perApp(() => createStore(() => false));

interface BaseMap {
  showsGoogle: boolean;
  onGoogleReady: () => void;
  /** Null unless both maps could be shown. */
  swap: (() => void) | null;
}

/** Google's map when there is a key and a connection, it works on this phone, and the user wants it. */
export function useBaseMap(): BaseMap {
  const failure = googleFailed(useServices());
  const hasFailed = useStore(failure);
  const isOnline = useIsOnline();
  const isOnScreen = useIsOnScreen();
  const isPossible = useAdapter('googleMap').hasKey() && isOnline;
  const prefersOwnMap = useStored(mapStore, (choices) => choices.prefersOwnMap);
  const update = useStoreUpdate(mapStore);
  const [isReady, setReady] = useState(false);
  const showsGoogle = isPossible && !hasFailed && !prefersOwnMap;

  useEffect(() => {
    if (!showsGoogle || isReady || !isOnScreen) return;
    const timer = setTimeout(() => failure.setState(true), GOOGLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [showsGoogle, isReady, isOnScreen, failure]);

  const swap = (): void => {
    failure.setState(false);
    void update((choices) => ({ ...choices, prefersOwnMap: showsGoogle }));
  };
  return { showsGoogle, onGoogleReady: () => setReady(true), swap: isPossible ? swap : null };
}
