import type { Instant } from '@rental/rules'
import { and, eq, inArray, isNull, lte, ne, or } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { jsonObject } from '../db/json'
import { prepared, type Placeholders } from '../db/prepared'
import { sessions } from '../models/sessions'
import { users } from '../models/users'
import { first } from '../utils/rows'
import { accountFields, isStaffSql, type Account } from './users'

export type Caller = Account & { sessionId: string; secondStepAt: Instant | null }

export interface SessionRef {
  sessionId: string
  userId: string
}

const selectCaller = prepared('caller_of_session', (db, { sessionId, userId }: Placeholders<SessionRef>) =>
  db
    .select({ caller: jsonObject({ ...accountFields, sessionId: sessions.id, secondStepAt: sessions.secondStepAt }) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sessionId), eq(users.id, userId))),
)

export const findCaller = async (scope: DbScope, session: SessionRef): Promise<Caller | undefined> =>
  first(await selectCaller(scope, session))?.caller

/** Keeps the session from ending until the transaction does. Undefined if it has ended already. */
export const findSessionForShare = async ({ db }: TransactionScope, id: string) =>
  first(await db.select().from(sessions).where(eq(sessions.id, id)).for('key share'))

export const insertSession = async ({ db }: DbScope, session: typeof sessions.$inferInsert) => {
  await db.insert(sessions).values(session)
}

export const deleteSession = async ({ db }: DbScope, id: string) => {
  await db.delete(sessions).where(eq(sessions.id, id))
}

export const deleteSessionsOfUser = async ({ db }: DbScope, userId: string, keepId?: string) => {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), keepId ? ne(sessions.id, keepId) : undefined))
}

/** Those with no second step since `endedBy`. Their push tokens go with them. */
export const deleteEndedStaffSessions = async ({ db }: DbScope, endedBy: Date) => {
  const staffIds = db.select({ id: users.id }).from(users).where(isStaffSql)
  const ended = or(isNull(sessions.secondStepAt), lte(sessions.secondStepAt, endedBy))
  await db.delete(sessions).where(and(inArray(sessions.userId, staffIds), ended))
}
