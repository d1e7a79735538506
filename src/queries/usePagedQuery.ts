import type { Page } from '@surimono/contracts/paging';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';

type InfiniteOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, number>;

interface PagedQueryOptions<Item> extends Omit<
  InfiniteOptions<Item>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> {
  /** `signal` aborts when the key changes or the last observer unmounts. */
  fetchPage(page: number, signal: AbortSignal): Promise<Page<Item>>;
}

/** An item added between two requests shifts the later page, which then repeats an item. */
function listDistinctItems<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>) {
  return [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()];
}

/** Queries a paged route. `data` has the items of every loaded page. */
export function usePagedQuery<Item extends { id: string }>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: page => page.next,
    select: listDistinctItems<Item>,
  });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isPlaceholderData) {
      void query.fetchNextPage();
    }
  }

  return { ...query, loadNextPage };
}

export type PagedQuery<Item extends { id: string }> = ReturnType<typeof usePagedQuery<Item>>;
