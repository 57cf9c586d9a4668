import { keepPreviousData } from '@tanstack/react-query';

/** Options for a list that the server pages by `offset`. Its rows stay while a new search loads. */
export const BY_OFFSET = {
  pageParamName: 'offset',
  initialPageParam: 0,
  getNextPageParam: (page: { nextOffset: number | null }): number | null => page.nextOffset,
  placeholderData: keepPreviousData,
};
