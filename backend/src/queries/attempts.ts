import type { AttemptState, CalendarDate, UserStatus } from '@rental/rules'
import { and, eq, getTableColumns, or } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { attempts, isAttemptOpenSql, type AttemptRow } from '../models/attempts'
import { users } from '../models/users'
import type { Refusal } from '../utils/refusal'
import { first } from '../utils/rows'
import { attemptLapsedSql } from './rules'

const selectAttempt = prepared('attempt_by_id', (db, { id }: Placeholders<{ id: string }>) =>
  db.select().from(attempts).where(eq(attempts.id, id)),
)

export const findAttempt = async (scope: DbScope, id: string) => first(await selectAttempt(scope, { id }))

export const findAttemptByKey = async ({ db }: DbScope, userId: string, key: string) =>
  first(
    await db
      .select()
      .from(attempts)
      .where(and(eq(attempts.userId, userId), eq(attempts.key, key))),
  )

/** A user's open attempts and, if a key is given, the one that has it. */
export const listAttempts = prepared(
  'attempts_of_user',
  (db, args: Placeholders<{ userId: string; key: string | null }>) =>
    db
      .select()
      .from(attempts)
      .where(and(eq(attempts.userId, args.userId), or(eq(attempts.key, args.key), isAttemptOpenSql))),
)

export const listLapsedAttempts = ({ db }: DbScope, now: Date, take: number) =>
  db
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(isAttemptOpenSql, attemptLapsedSql(now)))
    .limit(take)

const selectForUpdate = prepared('attempt_for_update', (db, { id }: Placeholders<{ id: string }>) =>
  db
    .select({ userStatus: users.status, userLicenseExpiry: users.licenseExpiry, ...getTableColumns(attempts) })
    .from(users)
    .innerJoin(attempts, eq(attempts.userId, users.id))
    .where(eq(attempts.id, id))
    .for('no key update'),
)

/** Takes its user's row too, so that it never interleaves with another attempt, a suspension or a deletion. */
export const findAttemptForUpdate = async (tx: TransactionScope, id: string) => first(await selectForUpdate(tx, { id }))

export type Attempt = AttemptRow & { userStatus: UserStatus; userLicenseExpiry: CalendarDate | null }

const insertRow = prepared(
  'insert_attempt',
  (db, row: Placeholders<Omit<AttemptRow, 'steps'> & { stepsJson: string }>) =>
    db.insert(attempts).values({
      id: row.id,
      userId: row.userId,
      key: row.key,
      fingerprint: row.fingerprint,
      state: row.state,
      intent: row.intent,
      steps: row.stepsJson,
      card: row.card,
      refusal: row.refusal,
      lapsesAt: row.lapsesAt,
    }),
)

export const insertAttempt = (scope: DbScope, attempt: AttemptRow) =>
  insertRow(scope, { stepsJson: JSON.stringify(attempt.steps), ...attempt })

const updateState = prepared('set_attempt_state', (db, { id, state }: Placeholders<Pick<AttemptRow, 'id' | 'state'>>) =>
  db.update(attempts).set({ state }).where(eq(attempts.id, id)),
)

export const setAttemptState = (tx: TransactionScope, { id }: AttemptRow, state: AttemptState) =>
  updateState(tx, { id, state })

export const setAttemptChallenged = async ({ db }: TransactionScope, { id }: AttemptRow, challengedStep: number) => {
  await db.update(attempts).set({ state: 'challenge', challengedStep }).where(eq(attempts.id, id))
}

export const setAttemptRefused = async ({ db }: TransactionScope, { id }: AttemptRow, { status, body }: Refusal) => {
  await db.update(attempts).set({ state: 'refused', refusal: { status, body } }).where(eq(attempts.id, id))
}
