import { addMs, HOUR_MS, MINUTE_MS } from '@rental/rules'
import { t } from '../../lang/i18n'
import { deleteThrottles, findThrottle, throttleForUpdate, updateThrottle } from '../../queries/throttles'
import { Refusal, refuse } from '../../utils/refusal'
import { keyedDigest } from '../../utils/secrets'
import type { Context, Dependencies, Transaction } from '../dependencies'

const LIMITS = {
  signIn: { tries: 10, withinMs: 15 * MINUTE_MS },
  /** Codes of any kind that go to one address. */
  codeRequest: { tries: 5, withinMs: HOUR_MS },
  codeGuess: { tries: 5, withinMs: HOUR_MS },
  emailCodeGuess: { tries: 5, withinMs: HOUR_MS },
  secondStep: { tries: 5, withinMs: HOUR_MS },
  emailChange: { tries: 10, withinMs: HOUR_MS },
}

export interface Throttle {
  kind: keyof typeof LIMITS
  /** An email address, or a user's id. */
  subject: string
  /** Tries from the account's own phones are counted apart, so that a stranger cannot use them up. */
  own?: boolean
}

// The word "tally" is part of the stored ids.
const idOf = ({ settings }: Context, { kind, subject, own }: Throttle) =>
  keyedDigest(settings.secret, 'tally', own ? `own ${kind}` : kind, subject)

/** The tries that still count, with a refusal if they have reached the limit. */
const countTries = ({ clock }: Context, { kind }: Throttle, expiries: number[] = []) => {
  const now = clock.steady().getTime()
  const counted = expiries.filter((expiry) => expiry > now)
  if (counted.length < LIMITS[kind].tries) {
    return { counted, refusal: null }
  }
  const minutes = Math.ceil((Math.min(...counted) - now) / MINUTE_MS)
  return {
    counted,
    refusal: refuse(429, 'too_many', { message: t(`accounts.waitBefore.${kind}`, { count: minutes }) }),
  }
}

/** A quick check before costly work. Only `enterThrottle` enforces the limit. */
export const checkThrottle = async (context: Context, throttle: Throttle) => {
  const stored = await findThrottle(context, idOf(context, throttle))
  const { refusal } = countTries(context, throttle, stored?.expiries)
  if (refusal) {
    throw refusal
  }
}

/**
 * Right and wrong guesses wait for the same row, so of any number sent at once, to any number of processes, only as
 * many as the limit get an answer.
 */
export const openThrottle = async (tx: Transaction, throttle: Throttle) => {
  const id = idOf(tx, throttle)
  const expiresAt = addMs(tx.clock.steady(), LIMITS[throttle.kind].withinMs)
  const { expiries } = await throttleForUpdate(tx, id, expiresAt)
  const { counted, refusal } = countTries(tx, throttle, expiries)
  return {
    refusal,
    countTry: () => updateThrottle(tx, id, [...counted, expiresAt.getTime()]),
    /** Counts a wrong guess, and answers its refusal for `commitThenRefuse`. */
    async countWrong(wrong: Refusal) {
      await this.countTry()
      return wrong
    },
  }
}

/** `openThrottle`, which refuses at the limit. */
export const enterThrottle = async (tx: Transaction, throttle: Throttle) => {
  const opened = await openThrottle(tx, throttle)
  if (opened.refusal) {
    throw opened.refusal
  }
  return opened
}

export const clearThrottles = (tx: Transaction, subject: string, kinds: Throttle['kind'][]) => {
  const ids = kinds.flatMap((kind) => [idOf(tx, { kind, subject }), idOf(tx, { kind, subject, own: true })])
  return deleteThrottles(tx, ids)
}

/** A transaction whose work may answer a refusal. That is thrown after the commit, so a wrong guess stays counted. */
export const commitThenRefuse = async <Result>(
  deps: Dependencies,
  work: (tx: Transaction) => Promise<Result | Refusal>,
) => {
  const result = await deps.transaction(work)
  if (result instanceof Refusal) {
    throw result
  }
  return result
}
