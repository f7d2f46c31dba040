import { api } from '@rental/contract'
import { HOUR_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'

export const useOperator = (enabled = true) =>
  useQuery({ queryKey: ['operator'], queryFn: () => call(api.operator), enabled, staleTime: HOUR_MS, meta: { persist: true } })
