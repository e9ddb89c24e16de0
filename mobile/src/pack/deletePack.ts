import type { Services } from '../services/createServices';
import { installedPackOf } from './installedPack';
import { packDownloadOf } from './packDownload';
import { removeAllBut } from './packFolder';
import { packStore } from './packStore';

/** Stops any download and removes every file of the pack. The app goes back to its own edition. */
export function deletePack(services: Services): Promise<void> {
  return packDownloadOf(services).abandon(async () => {
    // A full disk may refuse this write. The files go regardless, and a record without them counts as no pack.
    await services.stores.open(packStore).update((record) => ({ ...record, installed: null }));
    await installedPackOf(services).reopen();
    await removeAllBut(await services.loadAdapter('packFiles'), []);
  });
}
