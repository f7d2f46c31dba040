import type { Verdict } from '@rental/rules'
import { and, eq, inArray, isNull, lte, or, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { attempts } from '../models/attempts'
import { bookings } from '../models/bookings'
import { unsettled } from '../models/ledger'
import type { Challenge, Instruction } from '../payment/processor'
import { first, found, hasRows } from '../utils/rows'

/** A movement that has no outcome yet, as it stood when it was written or leased. */
export interface Movement extends Omit<typeof unsettled.$inferSelect, 'instruction' | 'challengePage'> {
  instruction: Instruction
}

export const NO_LEASE = 0

const { id, bookingId, attemptId, lease, dueAt, sentAt } = unsettled
const instruction = sql<Instruction>`${unsettled.instruction}`
const movementFields = { id, bookingId, attemptId, lease, dueAt, sentAt, instruction }

const nextLease = sql`${lease} + 1`
const lacksCard = sql`not ${instruction} ?| array['token', 'original']`
const atChallenge = (ofAttemptId: string) => and(eq(attemptId, ofAttemptId), isNull(dueAt))

interface DueMovements {
  now: Date
  /** When the lease ends on a movement that has never had one, and on any other. */
  firstLeaseEnd: Date
  laterLeaseEnd: Date
  take: number
  /** Left out, those of any booking. */
  ofBookingId?: string
}

export const leaseDueMovements = ({ db }: DbScope, args: DueMovements): Promise<Movement[]> => {
  const { now, firstLeaseEnd, laterLeaseEnd, take, ofBookingId } = args
  const due = db.$with('due').as(
    db
      .select({ id })
      .from(unsettled)
      .where(and(lte(dueAt, now), ofBookingId ? eq(bookingId, ofBookingId) : undefined))
      .orderBy(dueAt)
      .limit(take)
      .for('update', { skipLocked: true }),
  )
  const isFirst = eq(lease, NO_LEASE)
  return db
    .with(due)
    .update(unsettled)
    .set({
      lease: nextLease,
      sentAt: sql`case when ${isFirst} then ${now}::timestamptz else ${sentAt} end`,
      dueAt: sql`case when ${isFirst} then ${firstLeaseEnd}::timestamptz else ${laterLeaseEnd}::timestamptz end`,
    })
    .where(inArray(id, db.select({ id: due.id }).from(due)))
    .returning(movementFields)
}

type LeaseTimes = Record<'sentAt' | 'dueAt', Date>

const addToken = prepared(
  'lease_with_token',
  (db, args: Placeholders<LeaseTimes & { id: string; card: { token?: string } }>) =>
    db
      .update(unsettled)
      .set({
        instruction: sql`${instruction} || ${args.card}::jsonb`,
        lease: nextLease,
        sentAt: args.sentAt,
        dueAt: args.dueAt,
      })
      .where(and(eq(id, args.id), lacksCard))
      .returning(movementFields),
)

/** Leases a movement that waits for its card. Of several requests that bring a token, only the first gets it. */
export const leaseWithToken = async (
  scope: DbScope,
  movementId: string,
  token: string | undefined,
  times: LeaseTimes,
) => first<Movement>(await addToken(scope, { id: movementId, card: { token }, ...times }))

export const listMovementsLackingCard = ({ db }: DbScope, ofAttemptId: string): Promise<Movement[]> =>
  db
    .select(movementFields)
    .from(unsettled)
    .where(and(eq(attemptId, ofAttemptId), lacksCard))

/** Sets a movement aside while the renter is at their bank. False if it has an outcome or a challenge already. */
export const pauseForChallenge = async (
  { db }: TransactionScope,
  movement: Movement,
  { reference, page }: Challenge,
) => {
  const challenged = { ...movement.instruction, challengeReference: reference }
  const paused = await db
    .update(unsettled)
    .set({ instruction: challenged, challengePage: page, lease: nextLease, dueAt: null, sentAt: null })
    .where(and(eq(id, movement.id), isNull(unsettled.challengePage)))
    .returning({ id })
  return hasRows(paused)
}

export const findMovementAtChallenge = async ({ db }: DbScope, ofAttemptId: string) =>
  first(
    await db.select({ id, instruction, page: unsettled.challengePage }).from(unsettled).where(atChallenge(ofAttemptId)),
  )

/** The verdict is stored with the instruction, so that it reaches the ledger whichever process settles that. */
export const leaseAfterChallenge = async (
  { db }: TransactionScope,
  ofAttemptId: string,
  verdict: Verdict,
  times: LeaseTimes,
) =>
  found<Movement>(
    await db
      .update(unsettled)
      .set({ ...times, lease: nextLease, instruction: sql`${instruction} || ${JSON.stringify({ verdict })}::jsonb` })
      .where(atChallenge(ofAttemptId))
      .returning(movementFields),
  )

/** False, with nothing changed, if someone has taken a newer lease. */
export const updateLeasedMovement = async (
  { db }: DbScope,
  movement: Movement,
  changes: Partial<Pick<Movement, 'dueAt' | 'sentAt'>>,
) => {
  const stillLeased = and(eq(id, movement.id), eq(lease, movement.lease))
  return hasRows(await db.update(unsettled).set(changes).where(stillLeased).returning({ id }))
}

/** Whether a hold, charge or capture on the user's card has no outcome yet. */
export const isBeingCharged = async ({ db }: DbScope, userId: string) => {
  const theirBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId))
  const theirAttempts = db.select({ id: attempts.id }).from(attempts).where(eq(attempts.userId, userId))
  const theirs = or(inArray(bookingId, theirBookings), inArray(attemptId, theirAttempts))
  return (await db.$count(unsettled, and(theirs, sql`${instruction} ->> 'kind' not in ('refund', 'release')`))) > 0
}
