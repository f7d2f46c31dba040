import { api, type OnWire, type StaffClaim } from '@rental/contract'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { write } from '@/services/writes'
import { whileCharging } from './claims'
import { refreshOffice } from './office'
import { pagedQuery } from './paging'

export type ClaimFilter = OnWire<typeof api.allClaims, 'query'>['state']

export const useReturnsToInspect = () =>
  useInfiniteQuery({
    ...pagedQuery(['office', 'returns'], (query) => call(api.returnsToInspect, { query })),
    staleTime: 0,
  })

export const useAllClaims = (state: ClaimFilter) =>
  useInfiniteQuery({
    ...pagedQuery(['office', 'claims', state], (page) => call(api.allClaims, { query: { ...page, state } })),
    staleTime: 0,
  })

export const useBookingClaims = (id: string) =>
  useQuery({
    queryKey: ['office', 'bookingClaims', id],
    queryFn: ({ signal }) => call(api.bookingClaims, { params: { id }, signal }),
    staleTime: 0,
    refetchInterval: ({ state }) => whileCharging(state.data?.items),
  })

/** Refetches after a refusal too, which often means that the claim has changed. */
const thenRefresh = <Reply>(outcome: Promise<Reply>) => outcome.finally(() => void refreshOffice())

export const openClaim = (id: string, body: OnWire<typeof api.openClaim, 'body'>) =>
  thenRefresh(write(api.openClaim, { name: t('office.claims.open.title'), params: { id }, body }))

export const markInspected = (id: string) =>
  thenRefresh(write(api.markInspected, { name: t('office.claims.inspect.done'), params: { id } }))

export type Decision = 'upheld' | 'lowered' | 'withdrawn'

export const decideClaim = (
  { id }: StaffClaim,
  decision: Decision,
  { reason, amount }: { reason: string; amount: number },
) => {
  const to = { name: t(`office.claims.decide.${decision}.title`), params: { id } }
  return thenRefresh(
    decision === 'lowered'
      ? write(api.lowerClaim, { ...to, body: { reason, amount } })
      : write(decision === 'upheld' ? api.upholdClaim : api.withdrawClaim, { ...to, body: { reason } }),
  )
}
