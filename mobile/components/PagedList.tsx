import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { t } from '@/lang/i18n'
import { messageOf } from '@/services/apiError'
import EmptyState, { type EmptyStateProps } from './EmptyState'
import List, { type ListProps } from './List'
import Loading from './Loading'
import Notice from './Notice'
import QueryState from './QueryState'

interface PagedListProps<Item> extends Pick<ListProps<Item>, 'renderItem' | 'header' | 'footer' | 'onRefresh'> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
  /** Null when the header or the footer says enough. */
  empty: EmptyStateProps | null
}

const PagedList = <Item extends { id: string }>({ query, empty, footer, ...list }: PagedListProps<Item>) => {
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } = query
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data])
  const retry = { label: t('common.retry'), onPress: isFetchNextPageError ? fetchNextPage : refetch }

  return (
    <List
      items={items}
      keyOf={(item) => item.id}
      empty={data ? <>{empty && <EmptyState {...empty} />}</> : <QueryState query={query} />}
      footer={(
        <>
          {isFetchingNextPage && <Loading />}
          {data && error && !isFetching && <Notice tone="danger" message={messageOf(error)} action={retry} />}
          {footer}
        </>
      )}
      onRefresh={refetch}
      onEndReached={() => hasNextPage && !isFetchingNextPage && void fetchNextPage()}
      {...list}
    />
  )
}

export default PagedList
