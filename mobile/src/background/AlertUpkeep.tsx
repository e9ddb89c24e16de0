import type { ReactNode } from 'react';
import { alertsStore } from '../alerts/alertsStore';
import { lazyPart } from '../loading/lazyPart';
import { useSetting } from '../stores/settings';
import { useStored } from '../stores/useStored';

// Both alerts are off by default, so most visitors never load these.
const NotificationKeeper = lazyPart(async () => (await import('../alerts/keepers')).NotificationKeeper);
const EveningKeeper = lazyPart(async () => (await import('../alerts/keepers')).EveningKeeper);
const PushKeeper = lazyPart(async () => (await import('../alerts/keepers')).PushKeeper);

export function AlertUpkeep(): ReactNode {
  const evening = useSetting('notifyEvening');
  const morning = useSetting('notifyMorning');
  const { serverMayHaveToken } = useStored(alertsStore);
  return (
    <>
      {(evening || morning) && <NotificationKeeper />}
      {evening && <EveningKeeper />}
      {(morning || serverMayHaveToken) && <PushKeeper />}
    </>
  );
}
