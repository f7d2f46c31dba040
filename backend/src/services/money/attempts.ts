import { isBefore, planMovements } from '@rental/rules'
import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm'
import { prepared, preparedAhead, type Db } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { attemptIsOpen, attempts, type AttemptRow } from '../../models/attempts'
import { bookings, slots } from '../../models/bookings'
import { cars, stations } from '../../models/catalog'
import { asJson } from '../../models/json'
import { unsettled } from '../../models/ledger'
import { receipts } from '../../models/receipts'
import { users } from '../../models/users'
import type { Declined } from '../../payment/processor'
import { conflict, found, type Refusal } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { readEntries, writeOutcome, writePlanned } from './ledger'
import { onTheRoad } from './offers'
import { findParked, type Movement } from './turns'

const { placeholder } = sql

export const ABANDONED: Declined = { result: 'declined', message: t('payments.abandoned') }

export const CHALLENGE_PATH = '/payment-challenges'

/** The id is known only to the renter, and stands in for their token in the bank's browser. */
export const challengeUrlOf = ({ settings }: Context, attemptId: string) =>
  `${settings.publicUrl}${CHALLENGE_PATH}/${attemptId}`

export const isUnderWay = ({ state }: AttemptRow) => state === 'running' || state === 'challenge'

export const hasLapsed = ({ clock }: Context, attempt: AttemptRow) => !isBefore(clock.now(), attempt.lapsesAt)

export const bookingIdsOf = (attempt: AttemptRow) => [...new Set(attempt.steps.map((step) => step.bookingId))]

const attemptById = prepared('attempt_by_id', (db) =>
  db
    .select()
    .from(attempts)
    .where(eq(attempts.id, placeholder('id'))),
)

export const findAttempt = async (context: Context, id: string) => (await attemptById(context, { id })).at(0)

const attemptsOfUser = prepared('attempts_of_user', (db) =>
  db
    .select()
    .from(attempts)
    .where(and(eq(attempts.userId, placeholder('userId')), or(eq(attempts.key, placeholder('key')), attemptIsOpen))),
)

/** A user's attempts that are under way, and the one with this key. */
export const findAttempts = (context: Context, userId: string, key: string | null) =>
  attemptsOfUser(context, { userId, key })

const lockedPayer = prepared('lock_payer', (db) =>
  db
    .select({ status: users.status, token: users.paymentCustomerId })
    .from(users)
    .where(eq(users.id, placeholder('id')))
    .for('no key update'),
)

/** The lock of `lockUser`, with only what a payment needs to know. */
export const lockPayer = async (tx: Transaction, id: string) => found(await lockedPayer(tx, { id }))

const pickUpColumns = {
  car: { model: cars.model, plate: cars.plate },
  station: { name: stations.name, address: stations.address },
}

export type PickUp = ReturnType<typeof asJson<typeof pickUpColumns>>['_']['type']

/** Of a new booking's attempt. Null if its car has been moved or taken off the road while the renter paid. */
const pickUp = sql<PickUp | null>`(
  select ${asJson(pickUpColumns)} from ${cars} join ${stations} on ${stations.id} = ${cars.stationId}
  where ${cars.id} = ${attempts.intent} ->> 'carId' and ${stations.id} = ${attempts.intent} ->> 'stationId' and ${onTheRoad}
)`

const lockedAttempt = prepared('lock_attempt', (db) =>
  db
    .select({ userStatus: users.status, pickUp, ...getTableColumns(attempts) })
    .from(users)
    .innerJoin(attempts, eq(attempts.userId, users.id))
    .where(eq(attempts.id, placeholder('id')))
    .for('no key update'),
)

/** Locks its user too, so that an attempt never interleaves with another of theirs, a suspension or a deletion. */
export const lockAttempt = async (tx: Transaction, id: string) => (await lockedAttempt(tx, { id })).at(0)

export type LockedAttempt = NonNullable<Awaited<ReturnType<typeof lockAttempt>>>

const updateState = preparedAhead('set_attempt_state', (db) =>
  db
    .update(attempts)
    .set({ state: sql`${placeholder('state')}` })
    .where(eq(attempts.id, placeholder('id'))),
)

export const setState = (tx: Transaction, { id }: AttemptRow, state: AttemptRow['state']) =>
  updateState(tx, { id, state })

/** Gives back whatever a refused attempt has held or taken. */
export const undoAttempt = async (tx: Transaction, attempt: AttemptRow) => {
  const written: Movement[] = []
  for (const bookingId of bookingIdsOf(attempt)) {
    const entries = (await readEntries(tx, bookingId)).filter((entry) => entry.attemptId === attempt.id)
    const { movements } = planMovements(entries, { total: 0, keepHoldId: null, hasCard: false })
    written.push(...(await writePlanned(tx, movements, { bookingId, attemptId: attempt.id })))
  }
  return written
}

/** Frees the claim at once. A step whose outcome is still unknown is undone when that is known. */
export const refuseAttempt = async (tx: Transaction, attempt: AttemptRow, { status, body }: Refusal) => {
  await tx.db.update(attempts).set({ state: 'refused', refusal: { status, body } }).where(eq(attempts.id, attempt.id))
  await tx.db.delete(slots).where(eq(slots.id, attempt.id))
  const parked = await findParked(tx, attempt.id)
  if (parked) {
    await writeOutcome(tx, parked.id, ABANDONED)
  }
  return undoAttempt(tx, attempt)
}

export const lapseAttempt = (tx: Transaction, attempt: AttemptRow) =>
  refuseAttempt(tx, attempt, conflict('claim_lapsed'))

const theirBookings = (db: Db) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.userId, placeholder('userId')))

const beingCollected = prepared('being_collected', (db) =>
  db
    .select({ id: unsettled.id })
    .from(unsettled)
    .where(
      and(
        or(
          inArray(unsettled.bookingId, theirBookings(db)),
          inArray(
            unsettled.attemptId,
            db
              .select({ id: attempts.id })
              .from(attempts)
              .where(eq(attempts.userId, placeholder('userId'))),
          ),
        ),
        sql`${unsettled.instruction} ->> 'kind' not in ('refund', 'release')`,
      ),
    ),
)

const unnameReceipts = preparedAhead('unname_receipts', (db) =>
  db
    .update(receipts)
    .set({ renterName: null })
    .where(inArray(receipts.bookingId, theirBookings(db))),
)

/** For an account that is being deleted, with its user locked. Its attempts go with its row; refunds and releases carry on. */
export const forgetPayer = async (tx: Transaction, userId: string) => {
  for (const attempt of await findAttempts(tx, userId, null)) {
    if (attempt.state === 'running') {
      throw conflict('in_progress')
    }
    await lapseAttempt(tx, attempt)
  }
  if ((await beingCollected(tx, { userId })).length > 0) {
    throw conflict('in_progress')
  }
  await unnameReceipts(tx, { userId })
}
