/** The options of an infinite query over a route that takes `offset` and gives `nextOffset`. */
export const byOffset = {
  pageParamName: 'offset',
  initialPageParam: 0,
  getNextPageParam: (page: { nextOffset: number | null }): number | null => page.nextOffset,
};
