import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/context';
import { packDownloadOf } from './packDownload';

/** Carries an unfinished download on when the app starts, comes back to the front, or finds a signal again. */
export function useResumeDownload(): void {
  const { resumeIfWanted, wakeUp } = packDownloadOf(useServices());
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    resumeIfWanted();
    const subscription = AppState.addEventListener('change', (next) => next === 'active' && wakeUp());
    return () => subscription.remove();
  }, [isOnline, resumeIfWanted, wakeUp]);
}
