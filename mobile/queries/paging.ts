import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query'

export interface Page<Item> {
  items: Item[]
  next: string | null
}

type FetchPage<Item> = (query: { cursor?: string, limit?: number }) => Promise<Page<Item>>

/** Options for `useInfiniteQuery`, whose result `PagedList` shows. */
export const pagedQuery = <Item>(queryKey: QueryKey, fetchPage: FetchPage<Item>) => infiniteQueryOptions({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.next,
})

/** For a list that is only of use whole, such as the stations on the map. */
export const allPages = async <Item>(fetchPage: FetchPage<Item>, cursor?: string): Promise<Item[]> => {
  const { items, next } = await fetchPage({ cursor, limit: 200 })
  return next ? [...items, ...await allPages(fetchPage, next)] : items
}
