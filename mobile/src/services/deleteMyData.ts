import { cancelAllAlerts } from '../alerts/cancelAllAlerts';
import { clientFor } from '../api/useApi';
import { deletePack } from '../pack/deletePack';
import { pendingDeletionsStore } from '../stores/pendingDeletions';
import { settingsStore } from '../stores/settings';
import type { Services } from './createServices';

/** Erases the phone's data and starts afresh. The request to the backend is queued, since there may be no signal. */
export async function deleteMyData(services: Services): Promise<void> {
  const { stores } = services;
  const { installId } = stores.open(settingsStore).state.getState();
  const queueRequest = (): Promise<boolean> =>
    stores.open(pendingDeletionsStore).update((ids) => [...new Set([...ids, installId])]);

  const queued = await queueRequest();
  await cancelAllAlerts(services);
  await deletePack(services);
  (await services.loadAdapter('documents')).clearCopies();
  await stores.wipe(['pendingDeletions']);
  // Storage that was full has room now.
  if (!queued) await queueRequest();
  services.restart();
}

export async function sendDeletionRequests({ apiUrl, stores }: Services): Promise<void> {
  const pending = stores.open(pendingDeletionsStore);
  for (const installId of pending.state.getState()) {
    // Sent under the old id alone, so that nothing links it to the new one.
    await clientFor(apiUrl, installId).deletion.request();
    await pending.update((ids) => ids.filter((id) => id !== installId));
  }
}
