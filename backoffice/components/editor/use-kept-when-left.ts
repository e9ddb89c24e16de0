import { useEffect, useRef } from 'react';
import { useLeaveWarning } from '@/lib/use-leave-warning';
import { keepUnsavedWork, type UnsavedWork } from '@/stores/unsaved-work';

/** Hands unsaved work to the store when its form closes, whether by a link or by the Back button. */
export function useKeptWhenLeft(href: string, work: UnsavedWork | undefined): void {
  const latest = useRef(work);
  useLeaveWarning(work !== undefined);
  useEffect(() => {
    latest.current = work;
  });
  useEffect(() => {
    keepUnsavedWork(href, undefined);
    return () => keepUnsavedWork(href, latest.current);
  }, [href]);
}
