import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { loadOnce, useLoaded } from '../loading/arrivals';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';
import { settingsStore } from '../stores/settings';
import { openPack, type OpenPack } from './openPack';
import { packStore } from './packStore';

/** The pack that the screens draw from. */
export const installedPackOf = perApp(({ stores, loadAdapter }) => {
  const record = stores.open(packStore);
  const state = createStore<OpenPack | null>(() => null);

  async function openRecorded(): Promise<OpenPack | null> {
    await record.loaded;
    const { installed } = record.state.getState();
    return installed && openPack(await loadAdapter('packFiles'), installed);
  }

  return {
    state,
    // The app is a whole guide without a pack, so one that cannot be opened counts as none.
    loaded: loadOnce(async () => state.setState(await openRecorded().catch(() => null), true))(),
    async reopen(): Promise<void> {
      const pack = await openRecorded();
      const { lang } = stores.open(settingsStore).state.getState();
      // Loaded before the swap, so that no open screen falls back to a spinner.
      await Promise.all([pack?.guide?.listing(lang), pack?.guide?.guide(lang), pack?.tiles()]);
      state.setState(pack, true);
    },
  };
});

/** Suspends until it is known whether there is one. */
export function useInstalledPack(): OpenPack | null {
  const { state, loaded } = installedPackOf(useServices());
  useLoaded(loaded);
  return useStore(state);
}
