import { MEGABYTE } from '@hypno/contract/limits';
import { SECOND } from '@hypno/contract/time';
import { dehydrate, hydrate, type DehydratedState, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { PersonStorage } from '@/device/storage';
import { fitToBudget } from './cache-budget';
import { isRefusal } from './errors';
import { queryClient } from './query-client';

const FOLDER = 'cache/';
/** Android cannot read back a stored value of more than 2 MB, and base64 adds a third. */
const BUDGET_BYTES = MEGABYTE;
const GATHER_FOR = SECOND / 4;
const release = Constants.expoConfig?.version;

/** A refetch that failed for want of a connection leaves the last answer worth keeping. */
function isWorthKeeping({ meta, state }: Query): boolean {
  return meta?.persist !== false && state.data !== undefined && !isRefusal(state.error);
}

/** Fills the query cache with `queries`, and keeps their stored copy up to date until stopped. */
function openCache(storage: PersonStorage, key: string, queries: DehydratedState['queries']): () => void {
  hydrate(queryClient, { queries, mutations: [] });

  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    timer = undefined;
    const current = dehydrate(queryClient, { shouldDehydrateQuery: isWorthKeeping });
    void storage.set(key, { release, queries: fitToBudget(current.queries, BUDGET_BYTES) });
  };
  const stopWatching = queryClient.getQueryCache().subscribe((event) => {
    const answered = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if (answered || event.type === 'removed') timer ??= setTimeout(save, GATHER_FOR);
  });

  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}

/** Reads a person's copy for a practice, and gives the function that puts it to use. */
export async function readCache(storage: PersonStorage, practiceId: string): Promise<() => () => void> {
  const key = FOLDER + practiceId;
  const saved = await storage.get<Pick<DehydratedState, 'queries'> & { release?: string }>(key);
  // Another release may expect other shapes.
  return () => openCache(storage, key, saved && saved.release === release ? saved.queries : []);
}

export async function eraseCaches(storage: PersonStorage): Promise<void> {
  await Promise.all((await storage.keys(FOLDER)).map((key) => storage.remove(key)));
}
