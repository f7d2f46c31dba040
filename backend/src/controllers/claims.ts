import type { api } from '@rental/contract'
import { getClaim, getClaimView, listClaimViews } from '../queries/claims'
import { getOwnBooking, ownedBy } from '../services/bookings/access'
import { claimForUpdate } from '../services/claims/access'
import { disputeClaim } from '../services/claims/answers'
import { toClaim } from '../services/claims/replies'
import { proposeClaimPayment } from '../services/payments/balances'
import type { PaymentRequest } from '../services/payments/opening'
import { pay } from '../services/payments/pay'
import type { Controller } from './controller'

export const list: Controller<typeof api.claims> = async (deps, caller, { params }) => {
  const booking = await getOwnBooking(deps, caller, params.id)
  return { items: (await listClaimViews(deps, booking.id)).map(toClaim), next: null }
}

export const payClaim: Controller<typeof api.payClaim> = (deps, caller, { params: { id }, body, idempotencyKey }) => {
  const request: PaymentRequest = {
    key: idempotencyKey,
    subject: ['claim', id, body.expectedTotal],
    card: body.card,
    validUntil: body.validUntil,
    propose: async (tx) => proposeClaimPayment(ownedBy(caller, await getClaim(tx, id)), body.expectedTotal),
  }
  return pay(deps, caller, request, async () => toClaim(await getClaimView(deps, id)))
}

export const dispute: Controller<typeof api.disputeClaim> = async (deps, caller, { params, body }) => {
  const { id } = ownedBy(caller, await getClaim(deps, params.id))
  return deps.transaction(async (tx) => {
    await disputeClaim(tx, await claimForUpdate(tx, id), body.reason, caller.id)
    return toClaim(await getClaimView(tx, id))
  })
}
