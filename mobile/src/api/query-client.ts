import { DAY } from '@hypno/contract/time';
import type { Topic } from '@hypno/contract/topics';
import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import { toast } from '@/ui/toast';
import { ApiError, errorMessage } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is fetched again when the server announces one of these. */
      topics?: Topic[];
      /** False keeps the answer out of the device's storage. */
      persist?: false;
    };
    mutationMeta: {
      /** Fetched again before the mutation counts as done. */
      topics?: Topic[];
      /** The screen shows the failure itself, so no toast is needed. */
      inlineError?: true;
    };
  }
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // Requests are always tried, so that a screen learns at once that there is no connection.
    queries: {
      networkMode: 'always',
      gcTime: 7 * DAY,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _result, { meta }) => refreshTopics(...(meta?.topics ?? [])),
    onError: (error, _variables, _result, { meta, options }) => {
      if (!meta?.inlineError && !options.onError) toast(errorMessage(error), { tone: 'danger' });
    },
  }),
});

async function refresh(predicate: (query: Query) => boolean): Promise<void> {
  // A first load is not restarted by invalidation, yet it may have been answered before the change.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  for (const { promise, queryKey } of firstLoads) {
    const again = (): void => void queryClient.invalidateQueries({ queryKey, exact: true });
    promise?.then(again, again);
  }
  await queryClient.invalidateQueries({ predicate });
}

export function refreshTopics(...topics: Topic[]): Promise<void> {
  return refresh(({ meta }) => meta?.topics?.some((topic) => topics.includes(topic)) ?? false);
}

/** After a gap in the connection, any announcement may have been missed. */
export function refreshMissed(): Promise<void> {
  return refresh(({ meta, state }) => Boolean(meta?.topics?.length) || state.status === 'error');
}
