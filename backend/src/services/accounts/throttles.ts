import { addMs, HOUR_MS, MINUTE_MS } from '@rental/rules'
import { t } from '../../lang/i18n'
import { deleteThrottles, findThrottle, throttleForUpdate, updateThrottle } from '../../queries/throttles'
import { refuse } from '../../utils/refusal'
import { keyedDigest } from '../../utils/secrets'
import type { Context, Transaction } from '../dependencies'

const LIMITS = {
  signIn: { tries: 10, withinMs: 15 * MINUTE_MS },
  codeRequest: { tries: 5, withinMs: HOUR_MS },
  codeGuess: { tries: 5, withinMs: HOUR_MS },
}

type Kind = keyof typeof LIMITS

// The word "tally" is part of the stored ids.
const idOf = ({ settings }: Context, kind: string, email: string) => keyedDigest(settings.secret, 'tally', kind, email)

/** Refuses when the tries that still count have reached the limit, and otherwise answers their expiries. */
const requireBelowLimit = ({ clock }: Context, kind: Kind, expiries: number[] = []) => {
  const now = clock.steady().getTime()
  const counted = expiries.filter((expiry) => expiry > now)
  if (counted.length >= LIMITS[kind].tries) {
    const minutes = Math.ceil((Math.min(...counted) - now) / MINUTE_MS)
    throw refuse(429, 'too_many', { message: t(`accounts.waitBefore.${kind}`, { count: minutes }) })
  }
  return counted
}

/** A quick check before costly work. Only `enterThrottle` enforces the limit. */
export const checkThrottle = async (context: Context, kind: Kind, email: string) => {
  const throttle = await findThrottle(context, idOf(context, kind, email))
  requireBelowLimit(context, kind, throttle?.expiries)
}

/**
 * Refuses an address that is at its limit. Right and wrong guesses wait for the same row, so of any number sent at
 * once, to any number of processes, only as many as the limit get an answer.
 */
export const enterThrottle = async (tx: Transaction, kind: Kind, email: string) => {
  const id = idOf(tx, kind, email)
  const expiresAt = addMs(tx.clock.steady(), LIMITS[kind].withinMs)
  const { expiries } = await throttleForUpdate(tx, id, expiresAt)
  const counted = requireBelowLimit(tx, kind, expiries)
  return { countTry: () => updateThrottle(tx, id, [...counted, expiresAt.getTime()]) }
}

export const clearThrottles = (tx: Transaction, email: string) => {
  const ids = Object.keys(LIMITS).map((kind) => idOf(tx, kind, email))
  return deleteThrottles(tx, ids)
}
