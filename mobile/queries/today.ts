import { api } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'

export const todayQuery = queryOptions({
  queryKey: ['office', 'today'],
  async queryFn() {
    const [today, { items }] = await Promise.all([call(api.today), call(api.attention)])
    return { ...today, attention: items }
  },
  refetchInterval: MINUTE_MS,
})

export const useToday = () => useQuery(todayQuery)

/** On the web, this lets Today's data load beside the office's script and not after it. */
export const prefetchToday = () => queryClient.prefetchQuery(todayQuery)
