import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services/createServices';
import { perApp } from '../services/perApp';
import { isPassingFault } from './problems';
import { connectionOf } from './useIsOnline';

const MAX_RETRIES = 2;

export function retryPolicy(services: Services): (retries: number, error: Error) => boolean {
  return (retries, error) =>
    retries < MAX_RETRIES && isPassingFault(error) && connectionOf(services).isOnline.getState();
}

export const queryClientOf = perApp((services) => {
  // Query's own online state is global, and would replay an action unasked once the signal is back.
  const shared = { networkMode: 'always', retryDelay: 500 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...shared, retry: retryPolicy(services), gcTime: Infinity, refetchOnWindowFocus: false },
      mutations: { ...shared, gcTime: 0 },
    },
  });
});
