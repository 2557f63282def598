/** Spread into `useInfiniteQuery` beside a generated `...InfiniteOptions` result. */
export const cursorPaging = {
  initialPageParam: {},
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
};
