import { QueryClient, queryOptions, useQuery } from '@tanstack/react-query'
import { createElement } from 'react'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import type { lazyComponent as onPhone } from './lazyComponent'

// Separate from the account's query client, which is cleared at sign-out.
const client = new QueryClient()

const screensQuery = queryOptions({
  queryKey: ['screens'],
  queryFn: () => import('./lazyScreens'),
  // The browser may have the script cached. If not, the download resumes once it is online.
  networkMode: 'offlineFirst',
  retry: 3,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
})

client.mount()
void client.prefetchQuery(screensQuery)

export const lazyComponent: typeof onPhone = (pick, options) =>
  function LazyComponent(props) {
    const query = useQuery(screensQuery, client)
    if (query.data) {
      return createElement(pick(query.data), props)
    }
    // Retry reloads the page, because a newer release may have replaced the script with one of another name.
    return options?.quiet ? null : (
      <Screen>
        <QueryState query={{ ...query, refetch: () => location.reload() }} />
      </Screen>
    )
  }
