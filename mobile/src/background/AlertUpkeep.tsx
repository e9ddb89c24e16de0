import type { ReactNode } from 'react';
import { alertsStore } from '../alerts/alertsStore';
import { EveningKeeper, NotificationKeeper, PushKeeper } from '../alerts/keepers';
import { useSetting } from '../stores/settings';
import { useStored } from '../stores/useStored';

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
