/** The options of `useInfiniteQuery` for a `{items, nextCursor}` list. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};
