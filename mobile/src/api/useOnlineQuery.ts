import type { PeriyolClient } from '@periyol/shared/client';
import { useQuery } from '@tanstack/react-query';
import { useIsOnScreen } from '../hooks/useIsOnScreen';
import { useServices } from '../services/context';
import { useStored, useStoreUpdate } from '../stores/useStored';
import { lastValuesStore, withLastValue, type Fetched } from './lastValues';
import { problemOf, type OnlineProblem } from './problems';
import { queryClientOf } from './queryClient';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';

export interface OnlineQueryOptions<T> {
  key: readonly unknown[];
  load: (api: PeriyolClient) => Promise<T>;
  /** The last value is kept under this name across restarts, so it must be plain JSON. */
  keepAs?: string;
  /** For this long, coming back to the screen or the app does not ask again. */
  freshMs?: number;
  refreshMs?: number;
  enabled?: boolean;
}

export interface OnlineQuery<T> {
  data: T | undefined;
  fetchedAt: Date | null;
  /** Asking, with nothing to show yet. */
  isLoading: boolean;
  isFetching: boolean;
  problem: OnlineProblem | null;
  refresh: () => Promise<void>;
}

/** Reads from the backend while the caller is on screen and online, and holds on to the last value otherwise. */
export function useOnlineQuery<T>(options: OnlineQueryOptions<T>): OnlineQuery<T> {
  const { key, load, keepAs, freshMs = 0, refreshMs, enabled = true } = options;
  const services = useServices();
  const api = useApi();
  const keep = useStoreUpdate(lastValuesStore);
  const isOnline = useIsOnline();
  const isOnScreen = useIsOnScreen();
  const kept = useStored(lastValuesStore, (values) => values[keepAs ?? ''] as Fetched<T> | undefined);

  const queries = queryClientOf(services);
  const request = {
    queryKey: key,
    async queryFn(): Promise<Fetched<T>> {
      const fetched = { value: await load(api), at: services.clock.now().getTime() };
      if (keepAs) void keep((values) => withLastValue(values, keepAs, fetched));
      return fetched;
    },
  };
  const isWanted = enabled && isOnline && isOnScreen;
  // Left to useQuery, a first call would set out only after the whole screen had been drawn.
  if (isWanted && !queries.getQueryState(key)) void queries.prefetchQuery(request);
  const query = useQuery(
    { ...request, enabled: isWanted, staleTime: freshMs, refetchInterval: refreshMs },
    queries,
  );

  const fetched = query.data ?? kept;
  return {
    data: fetched?.value,
    fetchedAt: fetched ? new Date(fetched.at) : null,
    isLoading: query.isFetching && !fetched,
    isFetching: query.isFetching,
    problem: problemOf(isOnline, query.error),
    async refresh() {
      if (isOnline) await query.refetch({ cancelRefetch: false });
    },
  };
}
