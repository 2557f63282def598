import {
  type InfiniteData,
  keepPreviousData,
  onlineManager,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

import { cursorPaging } from '../api/paging';

/** Runs a generated `...InfiniteOptions` result by cursor. That result alone leaves `data` untyped. */
export function usePagedQuery<Page extends { next_cursor: string | null }, Key extends QueryKey>(
  {
    queryKey,
    queryFn,
  }: Pick<
    UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, Key, string>,
    'queryKey' | 'queryFn'
  >,
  { shouldKeepPreviousRows = false } = {},
) {
  return useInfiniteQuery<Page, Error, InfiniteData<Page>, Key, string>({
    queryKey,
    queryFn,
    // Offline, the previous rows would stay and pass for the new query's result.
    placeholderData:
      shouldKeepPreviousRows && onlineManager.isOnline() ? keepPreviousData : undefined,
    ...cursorPaging,
  });
}
