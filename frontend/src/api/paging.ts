/** Spread into `useInfiniteQuery` beside a generated `...InfiniteOptions` result. */
export const cursorPaging = {
  // The server reads an empty cursor as the first page.
  initialPageParam: '',
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
};
