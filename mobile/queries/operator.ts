import { api } from '@rental/contract'
import { HOUR_MS, MINUTE_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'

const operatorQuery = { queryKey: ['operator'], queryFn: () => call(api.operator), meta: { persist: true } }

export const useOperator = () => useQuery({ ...operatorQuery, staleTime: HOUR_MS })

/** Whether the service is paused after a restore. It is polled only while it is. */
export const usePaused = () =>
  useQuery({
    ...operatorQuery,
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) => Boolean(state.data?.paused) && MINUTE_MS / 2,
  }).data?.paused === true
