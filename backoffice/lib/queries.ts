import { ApiError } from '@periyol/shared/client/apiError';
import type {
  EditableCollection,
  EditionSummary,
  EntrySummary,
  GuideChanges,
  Review,
} from '@periyol/shared/schemas/editing';
import { MutationCache, QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { officeApi } from './office-api';

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        networkMode: 'always',
        retry: (failures, error) => failures < 1 && !(error instanceof ApiError),
      },
      mutations: { networkMode: 'always' },
    },
    // Any write can change the lists, the to-do page and what there is to publish.
    mutationCache: new MutationCache({ onSettled: (): void => void client.invalidateQueries() }),
  });
  return client;
}

export function useEntries(...collections: EditableCollection[]): UseQueryResult<EntrySummary[]> {
  return useQuery({
    queryKey: ['entries', collections],
    queryFn: async () => (await Promise.all(collections.map(officeApi.entries))).flat(),
  });
}

export function useReview(): UseQueryResult<Review> {
  return useQuery({ queryKey: ['review'], queryFn: officeApi.review, staleTime: 0 });
}

export function countChanges({ entries, reordered }: GuideChanges): number {
  return entries.length + reordered.length;
}

export function useWaitingChanges(): number | undefined {
  const changes = useReview().data?.changes;
  return changes && countChanges(changes);
}

export function useEditions(): UseQueryResult<EditionSummary[]> {
  return useQuery({ queryKey: ['editions'], queryFn: officeApi.editions, staleTime: 0 });
}
