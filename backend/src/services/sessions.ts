import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import { jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import { prepared } from '../gateways/database'
import { bookings } from '../models/bookings'
import { sessions, users } from '../models/users'
import { newId } from '../utils/ids'
import type { Context } from './dependencies'

// Long, as a token that ran out mid-rental would sign a renter out beside the car. Deleting its session ends it.
const TOKEN_LIFE = '365d'

const keyOf = ({ settings }: Context) => new TextEncoder().encode(settings.secret)

export const startSession = async (context: Context, userId: string) => {
  const id = newId()
  await context.db.insert(sessions).values({ id, userId, createdAt: context.clock.now() })
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setJti(id)
    .setExpirationTime(TOKEN_LIFE)
    .sign(keyOf(context))
}

const { passwordHash: _passwordHash, ...userColumns } = getTableColumns(users)

/** A user as the use cases see one: with what they owe, and without the password hash. */
export const accountColumns = {
  ...userColumns,
  balanceDue:
    sql`(select coalesce(sum(owing.balance_due), 0) from ${bookings} owing where owing.user_id = ${users}.id and owing.balance_due > 0)`.mapWith(
      Number,
    ),
}

const callerOfSession = prepared('caller_of_session', (db) =>
  db
    .select({ ...accountColumns, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), eq(users.id, sql.placeholder('userId')))),
)

export type Caller = Awaited<ReturnType<typeof callerOfSession>>[number]
export type Account = Omit<Caller, 'sessionId'>

/** Signatures are remembered for a while. The session, role and status are read on every call. */
export const createCallerFinder = (context: Context) => {
  // Given plain bytes, jose would import them again for every token.
  const key = crypto.subtle.importKey('raw', keyOf(context), { name: 'HMAC', hash: 'SHA-256' }, false, ['verify'])
  const verified = new LRUCache<string, { sessionId?: string; userId?: string }>({
    max: 20_000,
    ttl: 3_600_000,
    fetchMethod: async (token) =>
      jwtVerify(token, await key, { algorithms: ['HS256'] }).then(
        ({ payload }) => ({ sessionId: payload.jti, userId: payload.sub }),
        () => undefined,
      ),
  })

  return async (token: string): Promise<Caller | null> => {
    const claims = verified.get(token) ?? (await verified.fetch(token))
    const [caller] = claims ? await callerOfSession(context, claims) : []
    return caller ?? null
  }
}
