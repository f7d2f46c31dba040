import { addMs, DEFERRED_HOLD_LEAD_MS, holdRenewalAt, isOpen, priceRental, type Quote } from '@rental/rules'
import { sql, type SQL } from 'drizzle-orm'
import { inSteps, prepared, together } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { attempts, type BookingIntent, type Intent, type Step } from '../../models/attempts'
import { bookingExtras, bookings, slots } from '../../models/bookings'
import { cars, stations } from '../../models/catalog'
import { conflict } from '../../utils/refusal'
import { lockBooking } from '../bookingChanges'
import { readBooking } from '../bookingViews'
import type { Transaction } from '../dependencies'
import { queueMail } from '../outbox'
import { bookingIdsOf, setState, type LockedAttempt } from './attempts'
import { adoptHold, reconcile } from './bookingMoney'
import { confirmationLetter, extensionLetter } from './letters'
import { onTheRoad } from './offers'
import { placeholders } from './statements'
import type { Movement } from './turns'

const given = placeholders('attemptId', 'bookingId', 'userId', 'carId', 'stationId', 'protectionPlanId', 'startAt', 'endAt', 'terms', 'createdAt', 'lines',
  'quotedTotal', 'paymentId', 'depositHoldId', 'depositState', 'depositDueAt')

/** If `writeBooking` finds a booking to write, its extras are priced and the attempt succeeds. The claim becomes its slot, so the car is never free in between. */
const sale = (name: string, writeBooking: SQL) => prepared(name, (db) => inSteps(db, {
  sold: sql`${writeBooking} returning id`,
  kept: sql`update ${slots} set booking_id = sold.id from sold where slots.id = ${given.attemptId}`,
  priced: sql`insert into ${bookingExtras} select sold.id, line.* from sold, json_to_recordset(${given.lines}::json) as line("extraId" text, qty integer, "lineTotal" bigint)
    on conflict (booking_id, extra_id) do update set line_total = excluded.line_total`,
  succeeded: sql`update ${attempts} set state = 'succeeded' from sold where attempts.id = ${given.attemptId}`,
}, 'sold'))

const saleValues = (attempt: LockedAttempt, bookingId: string, quote: Quote) =>
  ({ attemptId: attempt.id, bookingId, lines: JSON.stringify(quote.extras), quotedTotal: quote.total })

// A claim keeps its price, but its car may have been moved or taken off the road while the renter paid.
const insertBooking = sale('insert_booking', sql`
  insert into ${bookings} (id, status, user_id, car_id, station_id, protection_plan_id, start_at, end_at, terms, created_at,
    quoted_total, payment_id, deposit_hold_id, deposit_state, deposit_due_at)
  select ${given.bookingId}, 'confirmed', ${given.userId}, cars.id, stations.id, ${given.protectionPlanId}, ${given.startAt}, ${given.endAt}, ${given.terms}, ${given.createdAt},
    ${given.quotedTotal}, ${given.paymentId}, ${given.depositHoldId}, ${given.depositState}, ${given.depositDueAt}
  from ${cars} join ${stations} on stations.id = cars.station_id
  where cars.id = ${given.carId} and stations.id = ${given.stationId} and ${onTheRoad}`)

const lengthenBooking = sale('lengthen_booking', sql`update ${bookings} set end_at = ${given.endAt}, quoted_total = ${given.quotedTotal} where id = ${given.bookingId}`)

const requireSold = (sold: unknown[]) => {
  if (sold.length === 0) {
    throw conflict('car_unavailable')
  }
}

const stepId = (attempt: LockedAttempt, kind: Step['kind']) => attempt.steps.find((step) => step.kind === kind)?.id ?? null

const depositOf = (tx: Transaction, { terms, startAt }: BookingIntent, depositHoldId: string | null) => {
  if (depositHoldId) {
    return { depositHoldId, depositState: 'held', depositDueAt: holdRenewalAt(tx.clock.now(), tx.settings.holdDays) } as const
  }
  return terms.plan.deposit > 0
    ? { depositHoldId, depositState: 'scheduled', depositDueAt: addMs(startAt, -DEFERRED_HOLD_LEAD_MS) } as const
    : { depositHoldId, depositState: 'none', depositDueAt: null } as const
}

const confirm = async (tx: Transaction, attempt: LockedAttempt, intent: BookingIntent) => {
  if (attempt.userStatus !== 'approved') {
    throw conflict('not_approved')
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
  const [, booking] = await together(insertBooking(tx, values).then(requireSold), readBooking(tx, intent.bookingId))
  await queueMail(tx, attempt.userId, confirmationLetter(booking, quote))
  return { written: [], booking }
}

const extend = async (tx: Transaction, attempt: LockedAttempt, bookingId: string, endAt: string) => {
  const booking = await lockBooking(tx, bookingId)
  if (booking.status !== 'active' || booking.actualEndAt) {
    throw conflict('wrong_state', { message: t('payments.cannotExtend') })
  }
  const quote = priceRental(booking.terms, { startAt: booking.startAt, endAt })
  await tx.sendAhead(lengthenBooking(tx, { endAt, ...saleValues(attempt, bookingId, quote) }))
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
  /** A new booking as the API gives it, which spares Confirm a trip to the database for its answer. */
  booking?: Awaited<ReturnType<typeof readBooking>>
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
