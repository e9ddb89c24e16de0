import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { useEffect } from 'react';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/context';
import { sendDeletionRequests } from '../services/deleteMyData';
import { pendingDeletionsStore } from '../stores/pendingDeletions';
import { useSetting } from '../stores/settings';
import { useStored } from '../stores/useStored';

/** Sends waiting deletion requests once there is a signal. One that fails stays in the queue. */
export function DeletionUpkeep(): null {
  const services = useServices();
  const installId = useSetting('installId');
  // An id is sent only once it is out of use, or a call still under way could register it again.
  const isWaiting = useStored(pendingDeletionsStore, (ids) => ids.some((id) => id !== installId));
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isWaiting || !isOnline) return;
    const send = (): void => void sendDeletionRequests(services).catch(() => undefined);
    send();
    const timer = setInterval(send, MINUTE_MS);
    return () => clearInterval(timer);
  }, [services, isWaiting, isOnline]);
  return null;
}
