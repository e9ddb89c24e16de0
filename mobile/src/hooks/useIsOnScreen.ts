import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while this screen is in front and the app is open. */
export function useIsOnScreen(): boolean {
  const appIsOpen = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const [isInFront, setInFront] = useState(useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      setInFront(true);
      // With useIsFocused, the next screen would wait while the one being left is redrawn.
      return () => startTransition(() => setInFront(false));
    }, []),
  );
  return isInFront && appIsOpen;
}
