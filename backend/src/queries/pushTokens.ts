import { and, desc, eq, inArray, lte, ne, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { pushTickets } from '../models/outbox'
import { pushTokens, sessions } from '../models/sessions'
import { first } from '../utils/rows'

export const findPushToken = async ({ db }: DbScope, token: string) =>
  first(await db.select().from(pushTokens).where(eq(pushTokens.token, token)))

export const savePushToken = async ({ db }: TransactionScope, token: string, sessionId: string) => {
  // Another session's row is deleted and not moved, so that pushes queued for the phone's last user go with it.
  await db.delete(pushTokens).where(and(eq(pushTokens.token, token), ne(pushTokens.sessionId, sessionId)))
  await db
    .insert(pushTokens)
    .values({ token, sessionId })
    .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } })
}

export const deletePushTokens = async ({ db }: DbScope, tokens: string[]) => {
  await db.delete(pushTokens).where(inArray(pushTokens.token, tokens))
}

/** Leaves the user's `keep` newest. */
export const deleteOldPushTokens = async ({ db }: DbScope, userId: string, keep: number) => {
  const old = db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(eq(sessions.userId, userId))
    .orderBy(desc(pushTokens.seq))
    .offset(keep)
  await db.delete(pushTokens).where(inArray(pushTokens.token, old))
}

/** Writes nothing if the token has gone meanwhile. */
export const insertPushTicket = async ({ db }: DbScope, { id, token, dueAt }: typeof pushTickets.$inferInsert) => {
  await db
    .insert(pushTickets)
    .select(sql`select ${id}, token, ${dueAt} from ${pushTokens} where token = ${token} for key share`)
}

/** Deletes the tickets whose receipts are ready, and answers them. */
export const takePushTicketsDue = ({ db }: DbScope, now: Date, take: number) => {
  const due = db.select({ id: pushTickets.id }).from(pushTickets).where(lte(pushTickets.dueAt, now)).limit(take)
  return db.delete(pushTickets).where(inArray(pushTickets.id, due)).returning()
}
