import { createPeriyolClient, type PeriyolClient } from '@periyol/shared/client';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';
import { settingsStore } from '../stores/settings';

export const apiOf = perApp(({ apiUrl, stores }) =>
  createPeriyolClient({
    baseUrl: apiUrl,
    fetch: (url, init) => fetch(url, init),
    installId: stores.open(settingsStore).state.getState().installId,
  }),
);

export function useApi(): PeriyolClient {
  return apiOf(useServices());
}
