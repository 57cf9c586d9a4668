import type { Reflection } from '@hypno/contract/reflections/schemas';
import type { InfiniteData } from '@tanstack/react-query';
import { dataOf, type ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { defineWrite } from '@/api/pending-writes';
import { queryClient } from '@/api/query-client';
import type { ReflectionWrite } from './entries';

async function deliver(write: ReflectionWrite, client: ApiClient): Promise<Reflection | null> {
  const params = { path: { id: write.id } };
  if (write.action === 'edit') return dataOf(client.PUT('/reflections/{id}', { params, body: write }));
  if (write.action === 'share')
    return dataOf(client.PUT('/reflections/{id}/sharing', { params, body: write }));
  await client.DELETE('/reflections/{id}', { params }).catch((error: unknown) => {
    // It never reached the server, or this deletion has been there before.
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  });
  return null;
}

/** Keeps the cached journal whole for the next time it is opened offline, whether or not it is on screen. */
function cacheResult({ id, clientProfileId }: ReflectionWrite, saved: Reflection | null): void {
  queryClient.setQueriesData<InfiniteData<{ reflections: Reflection[] }>>(
    { queryKey: ['get', '/clients/{id}/reflections', { params: { path: { id: clientProfileId } } }] },
    (journal) => {
      const { pages, pageParams } = journal ?? {
        pages: [{ reflections: [], nextOffset: null }],
        pageParams: [0],
      };
      return {
        pageParams,
        pages: pages.map((page, index) => {
          const others = page.reflections.filter((other) => other.id !== (saved?.id ?? id));
          return { ...page, reflections: saved && index === 0 ? [saved, ...others] : others };
        }),
      };
    },
  );
}

/** Edits, sharing and deletion go in one line, so that they reach the server in the order they were made. */
export const reflectionWrites = defineWrite<ReflectionWrite>(
  'reflection',
  async (write, { client, inOpenPractice }) => {
    const saved = await deliver(write, client);
    if (inOpenPractice) cacheResult(write, saved);
  },
);
