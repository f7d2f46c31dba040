import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import EmptyState, { type EmptyStateProps } from './EmptyState'
import List, { type ListProps } from './List'
import ListEnd from './ListEnd'
import QueryState from './QueryState'

interface PagedListProps<Item> extends Pick<ListProps<Item>, 'renderItem' | 'header' | 'footer' | 'onRefresh'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
  /** Rows above the pages. One that is also on a page shows there alone. */
  leading?: Item[]
  /** Null when the header or the footer says enough. */
  empty: EmptyStateProps | null
}

const PagedList = <Item extends { id: string }>({ query, leading, empty, footer, ...list }: PagedListProps<Item>) => {
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } = query
  const items = useMemo(() => {
    const paged = data?.pages.flatMap((page) => page.items) ?? []
    const pagedIds = new Set(paged.map(({ id }) => id))
    const notPaged = leading?.filter(({ id }) => !pagedIds.has(id)) ?? []
    return [...notPaged, ...paged]
  }, [data, leading])

  const loadMore = () => {
    if (hasNextPage && !isFetchingNextPage) {
      void fetchNextPage()
    }
  }

  return (
    <List
      items={items}
      keyOf={(item) => item.id}
      empty={data ? <>{empty && <EmptyState {...empty} />}</> : <QueryState query={query} />}
      footer={
        <>
          {!data && items.length > 0 && <QueryState query={query} />}
          <ListEnd
            query={query}
            loadingMore={isFetchingNextPage}
            onRetry={isFetchNextPageError ? fetchNextPage : refetch}
          />
          {footer}
        </>
      }
      onRefresh={refetch}
      onEndReached={loadMore}
      {...list}
    />
  )
}

export default PagedList
