import type { DehydratedState } from '@tanstack/react-query';

type SavedQuery = DehydratedState['queries'][number];

/** A paged list is kept to its first page, which is all that its screen opens on. */
function firstPageOnly(query: SavedQuery): SavedQuery {
  const data = query.state.data as { pages?: unknown[]; pageParams?: unknown[] } | null;
  if (!Array.isArray(data?.pages) || !Array.isArray(data.pageParams)) return query;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data: firstPage } };
}

/** The most recently fetched answers that fit in `bytes`, each as it was last received. */
export function fitToBudget(queries: SavedQuery[], bytes: number): SavedQuery[] {
  const encoder = new TextEncoder();
  let room = bytes;
  return queries
    .map(firstPageOnly)
    .map(({ promise: _promise, ...query }): SavedQuery => {
      const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null } as const;
      return { ...query, state };
    })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = encoder.encode(JSON.stringify(query)).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}
