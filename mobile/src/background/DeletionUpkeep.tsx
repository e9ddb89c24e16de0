import { MINUTE_MS } from '@periyol/shared/rules/plainDate';
import { useEffect } from 'react';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../services/context';
import { sendDeletionRequests } from '../services/deleteMyData';
import { pendingDeletionsStore } from '../stores/pendingDeletions';
import { useStored } from '../stores/useStored';

/** Sends waiting deletion requests once there is a signal. One that fails stays in the queue. */
export function DeletionUpkeep(): null {
  const services = useServices();
  const isWaiting = useStored(pendingDeletionsStore, (ids) => ids.length > 0);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isWaiting || !isOnline) return;
    const send = (): void => void sendDeletionRequests(services).catch(() => undefined);
    send();
    const timer = setInterval(send, 15 * MINUTE_MS);
    return () => clearInterval(timer);
  }, [services, isWaiting, isOnline]);
  return null;
}
