import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { useApiClient } from '../../core/session.context';
import { usePollingOptions } from './use-polling-options';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

/** Reads a cursor-paged endpoint, polling while focused. `filters` are its query parameters. */
export function usePagedQuery<Page extends { nextCursor: string | null }>(
  path: string,
  filters: object,
  schema: ZodType<Page>,
): PagedQuery<Page> {
  const { sendRequest } = useApiClient();
  return useInfiniteQuery({
    queryKey: [path, filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      sendRequest({ method: 'GET', path, query: { ...filters, cursor }, schema, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    ...usePollingOptions(),
  });
}
