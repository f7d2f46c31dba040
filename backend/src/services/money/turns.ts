import { addMs, MINUTE_MS, SECOND_MS } from '@rental/rules'
import { and, asc, eq, inArray, isNull, lte, sql, type Placeholder, type SQL } from 'drizzle-orm'
import { prepared, type Db } from '../../gateways/database'
import { unsettled } from '../../models/ledger'
import type { Challenge, Instruction } from '../../payment/processor'
import type { Context, Transaction } from '../dependencies'

/** A movement that has no outcome yet, as it stood when it was written or taken. */
export interface Movement extends Omit<typeof unsettled.$inferSelect, 'instruction' | 'challengePage'> {
  instruction: Instruction
  /** The attempt's step after this one, when whoever holds the movement knows it. */
  nextStep?: Pick<Instruction, 'id' | 'kind' | 'purpose' | 'amount'> & { bookingId: string }
}

export const UNTAKEN = 0
export const FIRST_TURN = 1

// Taking over from a process that is only slow costs a look-up and does no harm, so a dead one is not waited for long.
const FIRST_LEASE_MS = 3 * SECOND_MS
const LATER_LEASE_MS = 10 * SECOND_MS
const FIRST_RETRY_MS = 100
const LONGEST_RETRY_MS = 15 * MINUTE_MS
const BATCH = 50

const { placeholder } = sql
const { id, bookingId, attemptId, turn, dueAt, sentAt } = unsettled
const columns = {
  id,
  bookingId,
  attemptId,
  turn,
  dueAt,
  sentAt,
  instruction: sql<Instruction>`${unsettled.instruction}`,
}
const nextTurn = sql`${turn} + 1`

export const firstTurn = ({ clock }: Context) => ({
  turn: FIRST_TURN,
  sentAt: clock.steady(),
  dueAt: addMs(clock.steady(), FIRST_LEASE_MS),
})

const takeDueWhere = (db: Db, condition?: SQL) => {
  const due = db.$with('due').as(
    db
      .select({ id })
      .from(unsettled)
      .where(and(lte(dueAt, sql`${placeholder('now')}`), condition))
      .orderBy(asc(dueAt))
      .limit(BATCH)
      .for('update', { skipLocked: true }),
  )
  return db
    .with(due)
    .update(unsettled)
    .set({
      turn: nextTurn,
      sentAt: sql`case ${turn} when 0 then ${placeholder('now')}::timestamptz else ${sentAt} end`,
      dueAt: sql`case ${turn} when 0 then ${placeholder('firstLease')}::timestamptz else ${placeholder('laterLease')}::timestamptz end`,
    })
    .where(inArray(id, db.select({ id: due.id }).from(due)))
    .returning(columns)
}

const takeAny = prepared('take_movements', (db) => takeDueWhere(db))
const takeOfBooking = prepared('take_booking_movements', (db) =>
  takeDueWhere(db, eq(bookingId, placeholder('bookingId'))),
)

/** Takes the turn on movements that are due, of one booking or of any. */
export const takeDue = (context: Context, ofBookingId?: string): Promise<Movement[]> => {
  const now = context.clock.steady()
  const values = {
    now,
    firstLease: addMs(now, FIRST_LEASE_MS),
    laterLease: addMs(now, LATER_LEASE_MS),
    bookingId: ofBookingId,
  }
  return (ofBookingId ? takeOfBooking : takeAny)(context, values)
}

/** Takes the turn on a movement that lacked something in order to be sent. */
const takeWith = (db: Db, condition: SQL | undefined) =>
  db
    .update(unsettled)
    .set({
      instruction: sql`${unsettled.instruction} || ${placeholder('more')}::jsonb`,
      turn: nextTurn,
      sentAt: sql`${placeholder('sentAt')}`,
      dueAt: sql`${placeholder('dueAt')}`,
    })
    .where(condition)
    .returning(columns)

const parkedOf = (ofAttemptId: string | Placeholder) => and(eq(attemptId, ofAttemptId), isNull(dueAt))

const lacksCard = sql`not ${unsettled.instruction} ?| array['token', 'original']`

const takeById = prepared('take_by_id', (db) => takeWith(db, and(eq(id, placeholder('id')), lacksCard)))
const takeParked = prepared('take_parked', (db) => takeWith(db, parkedOf(placeholder('attemptId'))))

/** Takes a movement that waits for its card. Of several requests that bring one, only the first gets it. */
export const takeWithToken = (context: Context, movementId: string, token: string | undefined): Promise<Movement[]> =>
  takeById(context, { ...firstTurn(context), id: movementId, more: { token } })

export const findLackingCard = ({ db }: Context, ofAttemptId: string): Promise<Movement[]> =>
  db
    .select(columns)
    .from(unsettled)
    .where(and(eq(attemptId, ofAttemptId), lacksCard))

export const takeAfterChallenge = (tx: Transaction, ofAttemptId: string): Promise<Movement[]> =>
  takeParked(tx, { ...firstTurn(tx), attemptId: ofAttemptId, more: {} })

/** Sets a movement aside until the renter is back from their bank. False if it has an outcome or a challenge already. */
export const park = async (tx: Transaction, movement: Movement, { reference, page }: Challenge) => {
  const parked = await tx.db
    .update(unsettled)
    .set({
      instruction: { ...movement.instruction, challengeReference: reference },
      challengePage: page,
      turn: nextTurn,
      dueAt: null,
      sentAt: null,
    })
    .where(and(eq(id, movement.id), isNull(unsettled.challengePage)))
    .returning({ id })
  return parked.length > 0
}

export const findParked = async ({ db }: Context, ofAttemptId: string) =>
  (await db.select({ id, page: unsettled.challengePage }).from(unsettled).where(parkedOf(ofAttemptId))).at(0)

const changeOnTurn = async (
  { db }: Context,
  movement: Movement,
  changes: Partial<Pick<Movement, 'dueAt' | 'sentAt'>>,
) =>
  (
    await db
      .update(unsettled)
      .set(changes)
      .where(and(eq(id, movement.id), eq(turn, movement.turn)))
      .returning({ id })
  ).length > 0

/** False if the turn has passed to someone else, and the movement must not be sent. */
export const markSentAgain = (context: Context, movement: Movement) =>
  changeOnTurn(context, movement, { sentAt: context.clock.steady() })

const retryMs = (movement: Movement) => Math.min(FIRST_RETRY_MS * 2 ** (movement.turn - FIRST_TURN), LONGEST_RETRY_MS)

export const retryLater = (context: Context, movement: Movement) =>
  changeOnTurn(context, movement, { dueAt: addMs(context.clock.steady(), retryMs(movement)) })

export const retryAt = (context: Context, movement: Movement, at: Date) =>
  changeOnTurn(context, movement, { dueAt: at })

/** After a clear refusal nothing is on its way, and asking again at once would be no use. */
export const retryAfterRefusal = (context: Context, movement: Movement) =>
  changeOnTurn(context, movement, {
    sentAt: null,
    dueAt: addMs(context.clock.steady(), Math.max(MINUTE_MS, retryMs(movement))),
  })
