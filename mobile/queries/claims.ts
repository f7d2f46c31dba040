import { api, type Claim } from '@rental/contract'
import { SECOND_MS } from '@rental/rules'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { queryClient } from '@/services/queryClient'
import { write } from '@/services/writes'
import { refreshMe } from './me'

const ROOT = 'claims'

queryClient.setQueryDefaults([ROOT], { meta: { persist: true } })

/** A charge to the saved card has its outcome within moments. */
export const whileCharging = (claims: Claim[] = []) => claims.some(({ state }) => state === 'charging') && 2 * SECOND_MS

const claimsQuery = (id: string) =>
  queryOptions({
    queryKey: [ROOT, id],
    queryFn: async ({ signal }) => (await call(api.claims, { params: { id }, signal })).items,
  })

export const useClaims = (bookingId: string) =>
  useQuery({ ...claimsQuery(bookingId), staleTime: 0, refetchInterval: ({ state }) => whileCharging(state.data) })

/** The account too, which lists those that are unpaid. */
export const refreshClaims = () => Promise.all([queryClient.invalidateQueries({ queryKey: [ROOT] }), refreshMe()])

export const storeClaim = (claim: Claim) => {
  const { queryKey } = claimsQuery(claim.bookingId)
  // A read that began before this write would overwrite it with older data.
  void queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, (claims) => claims?.map((other) => (other.id === claim.id ? claim : other)))
}

export const disputeClaim = ({ id }: Claim, reason: string) =>
  write(api.disputeClaim, { name: t('renter.claims.dispute.title'), params: { id }, body: { reason } })
    .then(storeClaim)
    .finally(() => void refreshClaims())
