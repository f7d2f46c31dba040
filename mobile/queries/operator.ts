import { api, type Booking } from '@rental/contract'
import { HOUR_MS } from '@rental/rules'
import { useQuery } from '@tanstack/react-query'
import { call } from '@/services/api'

export const useOperator = () =>
  useQuery({ queryKey: ['operator'], queryFn: () => call(api.operator), staleTime: HOUR_MS, meta: { persist: true } })

/** Where the key is. Release 0.1.0 saved this with the operator, and an updated app may start with no signal. */
export const useKeyHint = ({ keyHint }: Partial<Pick<Booking, 'keyHint'>>) => {
  const operator: { name: string; keyHint?: string } | undefined = useOperator().data
  return keyHint === undefined ? operator?.keyHint : keyHint
}
