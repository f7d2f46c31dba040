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

/** Refused or newly saved, for one account in 24 hours. */
export const NEW_CARDS_PER_DAY = 10

interface CardSummary {
  brand: string
  last4: string
  expiry: string
}

const labelOf = ({ brand, last4, expiry }: CardSummary) => `${brand} ${last4} ${expiry}`

/** The number is kept nowhere, so this is all that can be compared. */
export const looksLikeCard = (one: CardSummary, other: CardSummary | null) =>
  other !== null && labelOf(one) === labelOf(other)

export interface CardTry {
  card: CardSummary
  /** The card was refused or saved, as opposed to left at 3-D Secure or lost in a failure of ours. */
  decided: boolean
}

/** Each decided try counts. A card with none counts once, as the bank's page alone tells a thief that it is real. */
export const mayTryCard = (card: CardSummary, recent: CardTry[]) => {
  const tries = [...recent, { card, decided: true }]
  const decided = tries.filter((each) => each.decided)
  const cardsIn = (some: CardTry[]) => new Set(some.map((each) => labelOf(each.card))).size
  return decided.length + cardsIn(tries) - cardsIn(decided) <= NEW_CARDS_PER_DAY
}

/**
 * What the bank made of the renter at 3-D Secure. `attempted`: the card's scheme answered for the bank. `unavailable`:
 * the card has no 3-D Secure, or it was down. `unreported`: the browser came back without a result.
 */
export const VERDICTS = ['passed', 'attempted', 'unavailable', 'unreported', 'failed'] as const

export type Verdict = (typeof VERDICTS)[number]
