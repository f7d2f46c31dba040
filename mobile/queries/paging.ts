import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query'

export interface Page<Item> {
  items: Item[]
  next: string | null
}

type FetchPage<Item> = (query: { cursor?: string; limit?: number }) => Promise<Page<Item>>

/** Options for `useInfiniteQuery`, whose result `PagedList` shows. */
export const pagedQuery = <Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
  })

const LARGEST_PAGE = 200

/** Whether a list from `fetchAllPages` with this many rows may have more pages on the way. */
export const isLoadingMore = ({ isFetching }: { isFetching: boolean }, rows: number) =>
  isFetching && rows >= LARGEST_PAGE

/** Fetches every page, as for the stations on the map. `onPartial` lets a long list show before it is complete. */
export const fetchAllPages = async <Item>(fetchPage: FetchPage<Item>, onPartial?: (items: Item[]) => unknown) => {
  let { items, next } = await fetchPage({ limit: LARGEST_PAGE })
  while (next) {
    await onPartial?.(items)
    const page = await fetchPage({ cursor: next, limit: LARGEST_PAGE })
    items = [...items, ...page.items]
    next = page.next
  }
  return items
}
