import { api } from '@rental/contract'
import { HOUR_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'

export const useOperator = () =>
  useQuery({ queryKey: ['operator'], queryFn: () => call(api.operator), staleTime: HOUR_MS, meta: { persist: true } })
