import { loadListing } from '../guide/useGuide';
import { translatorFor } from '../i18n/translator';
import { settingsStore } from '../stores/settings';
import type { Services } from './createServices';

/** Loads what the first screen needs side by side. Nothing here touches the network. */
export async function startUp(services: Services): Promise<void> {
  const settings = services.stores.open(settingsStore);
  await settings.loaded;
  const { lang } = settings.state.getState();
  // A screen reports its own failure, with the 112 button still in reach.
  await Promise.allSettled([translatorFor(lang), loadListing(services, lang)]);
}
