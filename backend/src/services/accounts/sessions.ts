import { HOUR_MS } from '@rental/rules'
import { jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import { findCaller, insertSession, type SessionRef } from '../../queries/sessions'
import { newId } from '../../utils/ids'
import type { Context } from '../dependencies'
import { getMe } from './users'

// Long, as a token that ran out mid-rental would sign a renter out beside the car. Deleting its session ends it.
const TOKEN_LIFE = '365d'

const keyOf = ({ settings }: Context) => new TextEncoder().encode(settings.secret)

/** Answers the session's token. */
export const startSession = async (context: Context, userId: string) => {
  const id = newId()
  await insertSession(context, { id, userId, createdAt: context.clock.now() })
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(id)
    .setExpirationTime(TOKEN_LIFE)
    .sign(keyOf(context))
}

/** What a phone is given when it signs in. */
export const signInAs = async (context: Context, userId: string) => ({
  token: await startSession(context, userId),
  user: await getMe(context, userId),
})

/** Signatures are remembered for a while. The session, role and status are read on every call. */
export const createCallerFinder = (context: Context) => {
  // Given plain bytes, jose would import them again for every token.
  const key = crypto.subtle.importKey('raw', keyOf(context), { name: 'HMAC', hash: 'SHA-256' }, false, ['verify'])

  const verify = async (token: string) => {
    const verified = await jwtVerify(token, await key, { algorithms: ['HS256'] }).catch(() => undefined)
    const { jti: sessionId, sub: userId } = verified?.payload ?? {}
    return sessionId && userId ? { sessionId, userId } : undefined
  }
  const verifiedTokens = new LRUCache<string, SessionRef>({ max: 20_000, ttl: HOUR_MS, fetchMethod: verify })

  return async (token: string) => {
    const session = verifiedTokens.get(token) ?? (await verifiedTokens.fetch(token))
    return session && findCaller(context, session)
  }
}
