import type { SharedReflection } from '@hypno/contract/reflections/schemas';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { byOffset } from '@/api/offset-pages';

type SharedPages = InfiniteData<{ clientName: string; reflections: SharedReflection[] }>;

/** Never stored, and forgotten with the screen, so that an unsharing leaves no copy behind. */
export function useSharedReflections(clientProfileId: string): UseInfiniteQueryResult<SharedPages, unknown> {
  return api.useInfiniteQuery(
    'get',
    '/clients/{id}/shared-reflections',
    { params: { path: { id: clientProfileId } } },
    { ...byOffset, gcTime: 0, meta: { topics: ['reflections', 'clients'], persist: false } },
  );
}
