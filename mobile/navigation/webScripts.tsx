import { QueryClient, queryOptions, useQuery } from '@tanstack/react-query'
import { createElement, type ComponentType } from 'react'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'

// Separate from the account's query client, which is cleared at sign-out.
export const scriptClient = new QueryClient()
scriptClient.mount()

export const scriptQuery = <Script,>(name: string, load: () => Promise<Script>) =>
  queryOptions({
    queryKey: [name],
    queryFn: load,
    // The browser may have the script cached. If not, the download resumes once it is online.
    networkMode: 'offlineFirst',
    retry: 3,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  })

/** A component that stands in for one of the script's while that downloads. */
export const fromScript = <Script, Props extends object>(
  script: ReturnType<typeof scriptQuery<Script>>,
  pick: (from: Script) => ComponentType<Props>,
  quiet = false,
) =>
  function LazyComponent(props: Props) {
    const query = useQuery(script, scriptClient)
    if (query.data) {
      return createElement(pick(query.data), props)
    }
    // Retry reloads the page, because a newer release may have replaced the script with one of another name.
    return quiet ? null : (
      <Screen>
        <QueryState query={{ ...query, refetch: () => location.reload() }} />
      </Screen>
    )
  }
