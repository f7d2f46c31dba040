import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import ListEnd from '@/components/ListEnd'
import QueryState from '@/components/QueryState'
import Table, { type TableProps } from './Table'

interface PagedTableProps<Item> extends Omit<TableProps<Item>, 'items' | 'more'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
}

/** A table of what the server sends a page at a time, with its loading and failed states. */
const PagedTable = <Item extends { id: string }>({ query, ...table }: PagedTableProps<Item>) => {
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } = query
  if (!data) {
    return <QueryState query={query} />
  }
  return (
    <>
      <Table
        items={data.pages.flatMap((page) => page.items)}
        more={hasNextPage ? { load: fetchNextPage, loading: isFetchingNextPage } : undefined}
        {...table}
      />
      <ListEnd query={query} loadingMore={false} onRetry={isFetchNextPageError ? fetchNextPage : refetch} />
    </>
  )
}

export default PagedTable
