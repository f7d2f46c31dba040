import { QueryClient, queryOptions, useQuery } from '@tanstack/react-query'
import { createElement } from 'react'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { lazyComponent as onPhone } from './lazyComponent'

// Apart from the account's cache, which is wiped at sign-out.
const client = new QueryClient()

const screensQuery = queryOptions({
  queryKey: ['screens'],
  queryFn: () => import('./pastWelcome'),
  // The browser may hold the script. If not, the download goes on when the signal is back.
  networkMode: 'offlineFirst',
  retry: 3,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
})

client.mount()
void client.prefetchQuery(screensQuery)

export const lazyComponent: typeof onPhone = (pick) =>
  function LazyComponent(props) {
    const query = useQuery(screensQuery, client)
    // A newer release may have removed the script, and only a new page names its successor.
    return query.data ? (
      createElement(pick(query.data), props)
    ) : (
      <Screen>
        <QueryState query={{ ...query, refetch: () => location.reload() }} />
      </Screen>
    )
  }
