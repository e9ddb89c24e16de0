import { createPeriyolClient, type PeriyolClient } from '@periyol/shared/client';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';
import { settingsStore } from '../stores/settings';

export function clientFor(baseUrl: string, installId: string): PeriyolClient {
  return createPeriyolClient({ baseUrl, fetch: (url, init) => fetch(url, init), installId });
}

export const apiOf = perApp(({ apiUrl, stores }) =>
  clientFor(apiUrl, stores.open(settingsStore).state.getState().installId),
);

export function useApi(): PeriyolClient {
  return apiOf(useServices());
}
