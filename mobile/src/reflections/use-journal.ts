import type { Reflection } from '@hypno/contract/reflections/schemas';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { byOffset } from '@/api/offset-pages';
import { journalEntries, type JournalEntry } from './entries';
import { reflectionWrites } from './reflection-writes';

interface Journal {
  entries: JournalEntry[];
  query: UseInfiniteQueryResult<InfiniteData<{ reflections: Reflection[] }>, unknown>;
}

export function useJournal(clientProfileId: string): Journal {
  const query = api.useInfiniteQuery(
    'get',
    '/clients/{id}/reflections',
    { params: { path: { id: clientProfileId } } },
    { ...byOffset, meta: { topics: ['reflections'] } },
  );
  const queued = reflectionWrites
    .usePending()
    .filter(({ payload }) => payload.clientProfileId === clientProfileId);
  return {
    query,
    entries: journalEntries(query.data?.pages.flatMap((page) => page.reflections) ?? [], queued),
  };
}
