import { CLAIM_EVENTS, CLAIM_KINDS, CLAIM_PROBLEMS, CLAIM_STATES, RETURN_FINDINGS } from '@rental/rules'
import * as z from 'zod'
import { endpoint } from '../endpoint'
import { allDifferent, amount, id, instant, oneOf, pageOf, pageQuery, reason, wholeNumber } from '../fields'
import { t } from '../lang/i18n'
import { claimSummary } from './accounts'
import { damage } from './inspections'
import { reasonForm } from './office'
import { expectedTotal, paying, payWith } from './payments'

export const MOST_CLAIM_PHOTOS = 8

const claimEvent = z.object({
  event: z.enum(CLAIM_EVENTS),
  /** The claim's, after the event. */
  amount,
  reason: z.string(),
  createdAt: instant,
})

export const claim = claimSummary.extend({
  /** Given when it was opened. */
  reason: z.string(),
  photoKeys: z.array(id),
  /** When an open claim is charged to the saved card or, for damage, becomes a balance due. */
  answerBy: instant,
  createdAt: instant,
  /** Oldest first. */
  history: z.array(claimEvent),
})

const staffClaim = claim.extend({
  renterName: z.string().nullable(),
  plate: z.string(),
  history: z.array(claimEvent.extend({ by: z.string().nullable() })),
})

const allowance = z.object({
  /** Why no claim of the kind can be opened. */
  problem: z.enum(CLAIM_PROBLEMS).nullable(),
  /** The most that can still be claimed. */
  limit: amount,
  until: instant.nullable(),
})

const findings = z.array(z.enum(RETURN_FINDINGS))

const bookingClaims = pageOf(staffClaim).extend({
  allowances: z.record(z.enum(CLAIM_KINDS), allowance),
  /** Empty unless the return waits to be inspected. */
  findings,
  /** What the car's next renter marked at their check-in. */
  laterMarks: z.array(damage),
})

const returnToInspect = z.object({
  /** The booking's. */
  id,
  plate: z.string(),
  renterName: z.string().nullable(),
  returnedAt: instant,
  findings,
})

const claimAmount = wholeNumber(1, 2_000_000_000)

export const claimForm = z.object({
  kind: oneOf(CLAIM_KINDS),
  amount: claimAmount,
  reason,
  /** A fine needs at least one, of its notice. */
  photoKeys: z.array(id).max(MOST_CLAIM_PHOTOS).refine(allDifferent, t('photoRepeated')).default([]),
})

export const loweringForm = reasonForm.extend({ amount: claimAmount })

export type Claim = z.input<typeof claim>
export type StaffClaim = z.input<typeof staffClaim>
export type BookingClaims = z.input<typeof bookingClaims>
export type ReturnToInspect = z.input<typeof returnToInspect>

const decision = <const Action extends string, Body extends z.ZodType>(action: Action, summary: string, body: Body) =>
  endpoint({
    method: 'post',
    path: `/admin/claims/:id/${action}`,
    access: 'fleet',
    summary,
    body,
    reply: staffClaim,
    refusals: { 409: ['wrong_state'] },
  })

export const claimsApi = {
  claims: endpoint({
    method: 'get',
    path: '/bookings/:id/claims',
    summary: "The claims on one of the renter's bookings, oldest first",
    reply: pageOf(claim),
  }),
  payClaim: endpoint({
    method: 'post',
    path: '/claims/:id/pay',
    summary: 'Pay a claim. With `expectedTotal`, another amount is refused',
    body: payWith.extend({ expectedTotal: expectedTotal.optional() }),
    reply: claim,
    ...paying('wrong_state', 'price_changed'),
  }),
  disputeClaim: endpoint({
    method: 'post',
    path: '/claims/:id/dispute',
    summary: 'Dispute an open claim. Nothing is charged until staff have decided',
    body: reasonForm,
    reply: claim,
    refusals: { 409: ['wrong_state'] },
  }),
  allClaims: endpoint({
    method: 'get',
    path: '/admin/claims',
    access: 'fleet',
    summary: 'Every claim, newest first',
    query: pageQuery.extend({ state: oneOf([...CLAIM_STATES, 'unpaid']).optional() }),
    reply: pageOf(staffClaim),
  }),
  bookingClaims: endpoint({
    method: 'get',
    path: '/admin/bookings/:id/claims',
    access: 'fleet',
    summary: "A booking's claims, oldest first, and what can still be claimed",
    reply: bookingClaims,
  }),
  openClaim: endpoint({
    method: 'post',
    path: '/admin/bookings/:id/claims',
    access: 'fleet',
    summary: 'Open a claim. `amount` is what the renter would pay, any VAT included',
    body: claimForm,
    idempotency: 'required',
    status: 201,
    reply: staffClaim,
    refusals: { 409: ['wrong_state', 'not_in_terms', 'too_late', 'over_limit'] },
  }),
  upholdClaim: decision('uphold', 'Decide a dispute against the renter', reasonForm),
  lowerClaim: decision('lower', 'Lower a claim, which also decides its dispute. Any excess is refunded', loweringForm),
  withdrawClaim: decision('withdraw', 'Withdraw a claim, and refund whatever was paid for it', reasonForm),
  returnsToInspect: endpoint({
    method: 'get',
    path: '/admin/returns',
    access: 'fleet',
    summary: 'Returns that staff have yet to inspect, oldest first',
    query: pageQuery,
    reply: pageOf(returnToInspect),
  }),
  markInspected: endpoint({
    method: 'post',
    path: '/admin/bookings/:id/inspected',
    access: 'fleet',
    summary: 'Take a return off the list to inspect',
  }),
}
