import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** True while this screen is in front and the app is open. */
export function useIsOnScreen(): boolean {
  const appIsOpen = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && appIsOpen;
}
