import { DAY_MS, HOUR_MS } from './limits'
import { sum } from './money'
import { planMovements, type LedgerEntry } from './movements'
import { correctedReadings } from './odometer'
import type { Terms } from './pricing'
import { addMs, isBefore, type Instant } from './time'

export const CLAIM_KINDS = ['damage', 'fuel', 'cleaning', 'fine'] as const

/** `open`: it waits for the renter. `charging`: the saved card is being tried. `due`: it is a balance due. */
export const UNPAID_CLAIM_STATES = ['open', 'disputed', 'charging', 'due'] as const
export const CLAIM_STATES = [...UNPAID_CLAIM_STATES, 'paid', 'withdrawn'] as const

/** What a person can do to a claim, other than pay it. */
export const CLAIM_EVENTS = ['opened', 'disputed', 'upheld', 'lowered', 'withdrawn'] as const

export type ClaimKind = (typeof CLAIM_KINDS)[number]
export type ClaimState = (typeof CLAIM_STATES)[number]
export type ClaimEvent = (typeof CLAIM_EVENTS)[number]

/** From the car's return. */
export const CLAIM_WINDOW_MS = 10 * DAY_MS
export const FINE_WINDOW_MS = 90 * DAY_MS

export const CLAIM_ANSWER_MS = 72 * HOUR_MS
export const DAMAGE_ANSWER_MS = 20 * DAY_MS

/** Of a full tank. A gauge cannot be read more finely. */
export const FUEL_TOLERANCE_PERCENT = 5

/** A fine is charged unasked, so a slip of the keyboard must not be able to empty a card. */
export const MOST_FINES = 1_000_000

export interface ClaimStanding {
  kind: ClaimKind
  /** What the renter pays, any VAT included. */
  amount: number
  state: ClaimState
}

export const isUnpaid = ({ state }: Pick<ClaimStanding, 'state'>) => UNPAID_CLAIM_STATES.some((each) => each === state)

export const isInvoiced = ({ state }: Pick<ClaimStanding, 'state'>) => state === 'due' || state === 'paid'

export const mayPayClaim = (claim: Pick<ClaimStanding, 'state'>) => isUnpaid(claim) && claim.state !== 'charging'

export const answerDeadline = (kind: ClaimKind, openedAt: Instant) =>
  addMs(openedAt, kind === 'damage' ? DAMAGE_ANSWER_MS : CLAIM_ANSWER_MS)

/** The state of a claim that stands: unanswered in time, or decided. Card rules forbid charging damage unasked. */
export const standingState = (kind: ClaimKind): ClaimState => (kind === 'damage' ? 'due' : 'charging')

/** Null if its state forbids the event. Only a dispute can be upheld, so staff cannot cut a renter's time short. */
export const stateAfter = (
  { kind, state }: Pick<ClaimStanding, 'kind' | 'state'>,
  event: Exclude<ClaimEvent, 'opened'>,
): ClaimState | null => {
  if (state === 'withdrawn') {
    return null
  }
  const decided = state === 'disputed' ? standingState(kind) : null
  switch (event) {
    case 'disputed':
      return state === 'open' ? 'disputed' : null
    case 'upheld':
      return decided
    case 'lowered':
      return decided ?? state
    case 'withdrawn':
      return 'withdrawn'
  }
}

type Readings = Parameters<typeof correctedReadings>[0]

export interface FuelReadings {
  checkIn: Readings | null
  checkOut: Readings | null
}

/** In percent of a full tank, beyond the tolerance. */
export const fuelShortfall = ({ checkIn, checkOut }: FuelReadings) =>
  checkIn && checkOut
    ? Math.max(0, correctedReadings(checkIn).fuelPercent - checkOut.fuelPercent - FUEL_TOLERANCE_PERCENT)
    : 0

export interface ClaimableRental {
  terms: Terms
  /** False once the account is deleted. */
  hasRenter: boolean
  /** Null while the booking is open, and if the car was never driven. */
  returnedAt: Instant | null
  condition: FuelReadings
  claims: ClaimStanding[]
}

export const CLAIM_PROBLEMS = ['not_returned', 'no_renter', 'not_in_terms', 'too_late', 'nothing_left'] as const

export interface ClaimAllowance {
  /** Why no claim of the kind can be opened. */
  problem: (typeof CLAIM_PROBLEMS)[number] | null
  /** The most that can still be claimed. */
  limit: number
  until: Date | null
}

/** Each limit is for all of a booking's claims of that kind together. */
export const claimAllowance = (kind: ClaimKind, rental: ClaimableRental, now: Instant): ClaimAllowance => {
  const { plan, claimPrices } = rental.terms
  if (!rental.returnedAt || !rental.hasRenter) {
    return { problem: rental.returnedAt ? 'no_renter' : 'not_returned', limit: 0, until: null }
  }
  const whole = {
    damage: plan.deductible,
    fuel: claimPrices && fuelShortfall(rental.condition) * claimPrices.fuelPerPercent,
    cleaning: claimPrices?.cleaning,
    fine: claimPrices && MOST_FINES,
  }[kind]
  if (whole === undefined) {
    return { problem: 'not_in_terms', limit: 0, until: null }
  }
  const until = addMs(rental.returnedAt, kind === 'fine' ? FINE_WINDOW_MS : CLAIM_WINDOW_MS)
  if (isBefore(until, now)) {
    return { problem: 'too_late', limit: 0, until }
  }
  const standing = rental.claims.filter((claim) => claim.kind === kind && claim.state !== 'withdrawn')
  const limit = Math.max(0, whole - sum(standing.map((claim) => claim.amount)))
  return { problem: limit === 0 ? 'nothing_left' : null, limit, until }
}

/** The movements that a claim now calls for, and the state that its booking's ledger gives it. */
export const settleClaim = <Entry extends LedgerEntry>(
  claim: ClaimStanding & { id: string },
  ledger: Entry[],
  hasCard: boolean,
) => {
  const { id, kind, amount, state } = claim
  const owed = state === 'charging' || isInvoiced(claim)
  const { movements, balanceDue, paid } = planMovements(ledger, {
    claimId: id,
    total: owed ? amount : 0,
    keepHoldId: null,
    chargeCardFor: hasCard && state === 'charging' && kind !== 'damage' ? kind : null,
  })
  const settled = balanceDue > 0 ? 'due' : state
  return { movements, state: owed && paid ? ('paid' as const) : settled }
}
