import type { api } from '@rental/contract'
import { claimAllowance, UNPAID_CLAIM_STATES, type ClaimKind } from '@rental/rules'
import * as z from 'zod'
import { getBooking } from '../queries/bookings'
import { getClaimView, listClaimViews, searchClaimViews } from '../queries/claims'
import { deleteFindings, listFindings, listReturnsToInspect } from '../queries/returns'
import { claimForUpdate } from '../services/claims/access'
import { decideClaim, type Decision } from '../services/claims/answers'
import { getLaterMarks } from '../services/claims/findings'
import { getClaimableRental, openClaim } from '../services/claims/opening'
import { toStaffClaim } from '../services/claims/replies'
import type { Dependencies } from '../services/dependencies'
import { settleBooking } from '../services/payments/movements'
import { pageBySequence, readCursor, toPage } from '../utils/paging'
import type { Controller } from './controller'

export const search: Controller<typeof api.allClaims> = async (deps, _caller, { query: { state, cursor, limit } }) => {
  const states = state === 'unpaid' ? UNPAID_CLAIM_STATES : state && [state]
  const beforeSeq = readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER
  const rows = await searchClaimViews(deps, { states, beforeSeq, take: limit + 1 })
  return toPage(rows, limit, (row) => row.seq, toStaffClaim)
}

export const listOfBooking: Controller<typeof api.bookingClaims> = async (deps, _caller, { params }) => {
  const booking = await getBooking(deps, params.id)
  const rental = await getClaimableRental(deps, booking)
  const of = (kind: ClaimKind) => claimAllowance(kind, rental, deps.clock.now())
  return {
    items: (await listClaimViews(deps, booking.id)).map(toStaffClaim),
    next: null,
    allowances: { damage: of('damage'), fuel: of('fuel'), cleaning: of('cleaning'), fine: of('fine') },
    findings: await listFindings(deps, booking.id),
    laterMarks: await getLaterMarks(deps, booking),
  }
}

export const open: Controller<typeof api.openClaim> = (deps, caller, { params, body }) =>
  deps.transaction(async (tx) => {
    const { id } = await openClaim(tx, params.id, body, caller.id)
    return toStaffClaim(await getClaimView(tx, id))
  })

/** The reply is made in the transaction, so an upheld claim that is then charged is answered as `charging`. */
const decide = async (deps: Dependencies, id: string, decision: Decision, amount?: number) => {
  const decided = await deps.transaction(async (tx) => {
    await decideClaim(tx, await claimForUpdate(tx, id), decision, amount)
    return toStaffClaim(await getClaimView(tx, id))
  })
  await settleBooking(deps, decided.bookingId)
  return decided
}

export const uphold: Controller<typeof api.upholdClaim> = (deps, caller, { params, body }) =>
  decide(deps, params.id, { event: 'upheld', reason: body.reason, byId: caller.id })

export const lower: Controller<typeof api.lowerClaim> = (deps, caller, { params, body }) =>
  decide(deps, params.id, { event: 'lowered', reason: body.reason, byId: caller.id }, body.amount)

export const withdraw: Controller<typeof api.withdrawClaim> = (deps, caller, { params, body }) =>
  decide(deps, params.id, { event: 'withdrawn', reason: body.reason, byId: caller.id })

export const listReturns: Controller<typeof api.returnsToInspect> = (deps, _caller, { query }) =>
  pageBySequence(query, (range) => listReturnsToInspect(deps, range))

export const markInspected: Controller<typeof api.markInspected> = (deps, _caller, { params }) =>
  deps.transaction(async (tx) => deleteFindings(tx, (await getBooking(tx, params.id)).id))
