import { inGuyana, isBefore, type Instant } from './time'

export const ATTEMPT_STATES = ['running', 'challenge', 'succeeded', 'refused'] as const

/** `challenge`: the renter is at their bank's 3-D Secure page. */
export const OPEN_ATTEMPT_STATES = ['running', 'challenge'] as const

export type AttemptState = (typeof ATTEMPT_STATES)[number]

export const isAttemptOpen = ({ state }: { state: AttemptState }) => OPEN_ATTEMPT_STATES.some((open) => open === state)

/** A payment attempt has as long as its reservation lasts. After that it takes no money. In SQL: `attemptLapsedSql`. */
export const attemptLapsed = ({ lapsesAt }: { lapsesAt: Instant }, now: Instant) => !isBefore(now, lapsesAt)

/** A card is good through the month of its expiry, which is given as `MM/YY`. */
export const cardExpired = (expiry: string, now: Instant) => {
  const [month, year] = expiry.split('/')
  return `20${year}-${month}` < inGuyana(now).format('YYYY-MM')
}

/**
 * What a card runs out before: the deposit's deferred hold, or else the rental's end, when it may be charged again.
 * It is a warning and no refusal, as the renter can save their new card in time.
 */
export const cardExpiresBefore = (expiry: string, { holdAt, endAt }: { holdAt: Instant | null; endAt: Instant }) => {
  if (holdAt !== null && cardExpired(expiry, holdAt)) {
    return 'hold'
  }
  return cardExpired(expiry, endAt) ? 'end' : null
}
