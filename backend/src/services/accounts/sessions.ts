import { addMs, HOUR_MS, isBefore, STAFF_SESSION_MS } from '@rental/rules'
import { jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import type { UserRow } from '../../models/users'
import { findCaller, insertSession, type Caller, type SessionRef } from '../../queries/sessions'
import { newId } from '../../utils/ids'
import type { Context, Transaction } from '../dependencies'
import { rememberInstall } from './installs'
import { needsSecondStep } from './secondStep'
import { getMe } from './users'

// Long, as a token that ran out mid-rental would sign a renter out beside the car. Deleting its session ends it.
const TOKEN_LIFE = '365d'

const keyOf = ({ settings }: Context) => new TextEncoder().encode(settings.secret)

/** Answers the session's token. */
export const startSession = async (context: Context, userId: string, { afterSecondStep = false } = {}) => {
  const id = newId()
  const secondStepAt = afterSecondStep ? context.clock.steady() : null
  await insertSession(context, { id, userId, secondStepAt, createdAt: context.clock.now() })
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(id)
    .setExpirationTime(TOKEN_LIFE)
    .sign(keyOf(context))
}

/** What a phone is given when it signs in. Staff must have passed `checkSecondStep`. */
export const signInAs = async (tx: Transaction, user: Pick<UserRow, 'id' | 'role'>, installId: string | undefined) => {
  await rememberInstall(tx, user.id, installId)
  const token = await startSession(tx, user.id, { afterSecondStep: needsSecondStep(tx, user) })
  return { token, user: await getMe(tx, user.id) }
}

/** A staff session whose second step was at this instant, or before it, has ended. */
export const staffSessionsEndedBy = ({ clock }: Context) => addMs(clock.steady(), -STAFF_SESSION_MS)

const hasEnded = (context: Context, caller: Caller) => {
  const { secondStepAt } = caller
  return needsSecondStep(context, caller) && !(secondStepAt && isBefore(staffSessionsEndedBy(context), secondStepAt))
}

/** The session, role and status are read on every call. */
export const findActiveCaller = async (context: Context, session: SessionRef) => {
  const caller = await findCaller(context, session)
  return caller && !hasEnded(context, caller) ? caller : undefined
}

/** Answers the session that a token was signed for, ended or not. Signatures are remembered for a while. */
export const createTokenReader = (context: Context) => {
  // Given plain bytes, jose would import them again for every token.
  const key = crypto.subtle.importKey('raw', keyOf(context), { name: 'HMAC', hash: 'SHA-256' }, false, ['verify'])

  const verify = async (token: string) => {
    const verified = await jwtVerify(token, await key, { algorithms: ['HS256'] }).catch(() => undefined)
    const { jti: sessionId, sub: userId } = verified?.payload ?? {}
    return sessionId && userId ? { sessionId, userId } : undefined
  }
  const verifiedTokens = new LRUCache<string, SessionRef>({ max: 20_000, ttl: HOUR_MS, fetchMethod: verify })

  return async (token: string) => verifiedTokens.get(token) ?? verifiedTokens.fetch(token)
}
