import { addMs, DEFERRED_HOLD_LEAD_MS, holdRenewalAt, isOpen, priceRental, type Quote } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { preparedAhead, type Db } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { attempts, type BookingIntent, type Intent, type Step } from '../../models/attempts'
import { bookingExtras, bookings, slots } from '../../models/bookings'
import { conflict } from '../../utils/refusal'
import { lockBooking } from '../bookingChanges'
import { readBooking } from '../bookingViews'
import type { Transaction } from '../dependencies'
import { queueMail } from '../outbox'
import { bookingIdsOf, setState, type LockedAttempt } from './attempts'
import { adoptHold, reconcile } from './bookingMoney'
import { confirmationLetter, extensionLetter } from './letters'
import { placeholders } from './statements'
import type { Movement } from './turns'

const given = placeholders('attemptId', 'bookingId', 'lines')

/** The claim becomes the booking's slot, so the car is never free in between. */
const keepClaim = (db: Db) => db.update(slots).set({ bookingId: given.bookingId }).where(eq(slots.id, given.attemptId))

const writeExtras = (db: Db) =>
  db
    .insert(bookingExtras)
    .select(
      sql`select ${given.bookingId}::text, * from json_to_recordset(${given.lines}::json) as line("extraId" text, qty integer, "lineTotal" bigint)`,
    )
    .onConflictDoUpdate({
      target: [bookingExtras.bookingId, bookingExtras.extraId],
      set: { lineTotal: sql`excluded.line_total` },
    })

const sale = (db: Db) => [
  db.$with('kept').as(keepClaim(db)),
  db.$with('lines').as(writeExtras(db)),
  db.$with('succeeded').as(db.update(attempts).set({ state: 'succeeded' }).where(eq(attempts.id, given.attemptId))),
]

const saleValues = (attempt: LockedAttempt, bookingId: string, quote: Quote) => ({
  attemptId: attempt.id,
  bookingId,
  lines: JSON.stringify(quote.extras),
  quotedTotal: quote.total,
})

const insertBooking = preparedAhead('insert_booking', (db) =>
  db
    .with(...sale(db))
    .insert(bookings)
    .values({
      id: given.bookingId,
      status: 'confirmed',
      ...placeholders('userId', 'carId', 'stationId', 'protectionPlanId', 'startAt', 'endAt', 'terms', 'createdAt'),
      ...placeholders('quotedTotal', 'paymentId', 'depositHoldId', 'depositState', 'depositDueAt'),
    }),
)

const lengthenBooking = preparedAhead('lengthen_booking', (db) =>
  db
    .with(...sale(db))
    .update(bookings)
    .set(placeholders('endAt', 'quotedTotal'))
    .where(eq(bookings.id, given.bookingId)),
)

const stepId = (attempt: LockedAttempt, kind: Step['kind']) =>
  attempt.steps.find((step) => step.kind === kind)?.id ?? null

const depositOf = (tx: Transaction, { terms, startAt }: BookingIntent, depositHoldId: string | null) => {
  if (depositHoldId) {
    return {
      depositHoldId,
      depositState: 'held',
      depositDueAt: holdRenewalAt(tx.clock.now(), tx.settings.holdDays),
    } as const
  }
  return terms.plan.deposit > 0
    ? ({ depositHoldId, depositState: 'scheduled', depositDueAt: addMs(startAt, -DEFERRED_HOLD_LEAD_MS) } as const)
    : ({ depositHoldId, depositState: 'none', depositDueAt: null } as const)
}

const confirm = async (tx: Transaction, attempt: LockedAttempt, intent: BookingIntent) => {
  if (attempt.userStatus !== 'approved') {
    throw conflict('not_approved')
  }
  if (!attempt.pickUp) {
    throw conflict('car_unavailable')
  }
  const quote = priceRental(intent.terms, intent)
  const values = {
    userId: attempt.userId,
    paymentId: stepId(attempt, 'charge'),
    createdAt: tx.clock.now(),
    ...intent,
    ...depositOf(tx, intent, stepId(attempt, 'hold')),
    ...saleValues(attempt, intent.bookingId, quote),
  }
  await insertBooking(tx, values)
  await queueMail(tx, attempt.userId, confirmationLetter(values, attempt.pickUp, quote))
  const booking = readBooking(tx, intent.bookingId)
  await tx.sendAhead(booking)
  return { written: [], booking }
}

const extend = async (tx: Transaction, attempt: LockedAttempt, bookingId: string, endAt: string) => {
  const booking = await lockBooking(tx, bookingId)
  if (booking.status !== 'active' || booking.actualEndAt) {
    throw conflict('wrong_state', { message: t('payments.cannotExtend') })
  }
  const quote = priceRental(booking.terms, { startAt: booking.startAt, endAt })
  await lengthenBooking(tx, { endAt, ...saleValues(attempt, bookingId, quote) })
  await queueMail(tx, attempt.userId, extensionLetter(endAt, quote.total - booking.quotedTotal))
  return { written: [] }
}

const approveDeposit = async (tx: Transaction, attempt: LockedAttempt, bookingId: string) => {
  const booking = await lockBooking(tx, bookingId)
  const holdId = stepId(attempt, 'hold')
  if (!holdId || !isOpen(booking.status)) {
    throw conflict('wrong_state', { message: t('payments.noDepositToApprove') })
  }
  await setState(tx, attempt, 'succeeded')
  return { written: (await reconcile(tx, await adoptHold(tx, booking, holdId))).written }
}

const clearBalances = async (tx: Transaction, attempt: LockedAttempt) => {
  await setState(tx, attempt, 'succeeded')
  const written: Movement[] = []
  for (const bookingId of bookingIdsOf(attempt)) {
    written.push(...(await reconcile(tx, await lockBooking(tx, bookingId))).written)
  }
  return { written }
}

export interface Fulfilled {
  written: Movement[]
  /** A new booking as the API gives it. It is read in the trip of the commit, so await it only after that. */
  booking?: ReturnType<typeof readBooking>
}

/** Gives the renter what they paid for, and marks the attempt as succeeded. If that can no longer be, it refuses before it writes anything. */
export const fulfil = (tx: Transaction, attempt: LockedAttempt, intent: Intent): Promise<Fulfilled> => {
  switch (intent.purpose) {
    case 'booking':
      return confirm(tx, attempt, intent)
    case 'extension':
      return extend(tx, attempt, intent.bookingId, intent.endAt)
    case 'deposit':
      return approveDeposit(tx, attempt, intent.bookingId)
    case 'balance':
      return clearBalances(tx, attempt)
  }
}
