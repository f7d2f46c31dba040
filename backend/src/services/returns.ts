import { addMs, CHECK_IN_OPENS_MS, formatNumber, hasTheCar, isBefore, odometerDoubt } from '@rental/rules'
import { and, eq, exists, lte, or, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import { bookings, slots, type BookingRow } from '../models/bookings'
import type { CarRow } from '../models/catalog'
import { inspections, reminders } from '../models/rentals'
import { alertStaff, withdrawAlert } from './alerts'
import { changeBooking } from './bookingChanges'
import { closeBooking } from './closing'
import type { Transaction } from './dependencies'
import { standingInspections } from './inspections'
import { queuePush } from './outbox'

/** Names one End rental, so that another after it was voided is told of afresh. */
export const returnSubject = ({ id, actualEndAt }: Pick<BookingRow, 'id' | 'actualEndAt'>) =>
  `${id}:${actualEndAt?.toISOString()}`

export const voidReturn = async (tx: Transaction, booking: BookingRow) => {
  if (!hasTheCar(booking)) {
    return
  }
  await tx.db
    .update(inspections)
    .set({ voided: true })
    .where(and(eq(inspections.bookingId, booking.id), eq(inspections.phase, 'check_out')))
  await changeBooking(tx, booking, { actualEndAt: null, checkedOutAt: null, kmEnd: null })
  await withdrawAlert(tx, { kind: 'unfinished_return', subject: returnSubject(booking) })
  await queuePush(tx, booking.userId, {
    title: t('rentals.push.voided.title'),
    body: t('rentals.push.voided.body'),
    bookingId: booking.id,
  })
}

const lockNextBookings = prepared('lock_next_bookings', (db) => {
  const warned = db
    .select({ kind: reminders.kind })
    .from(reminders)
    .where(and(eq(reminders.bookingId, bookings.id), eq(reminders.kind, 'car_overdue')))
  // Found through the car's slots, which are few, where its bookings are its whole history.
  const open = db
    .select({ id: slots.bookingId })
    .from(slots)
    .where(eq(slots.carId, sql.placeholder('carId')))
  return db
    .select()
    .from(bookings)
    .where(
      and(
        sql`${bookings.id} = any(array${open})`,
        eq(bookings.status, 'confirmed'),
        or(lte(bookings.startAt, sql.placeholder('soon')), exists(warned)),
      ),
    )
    .for('no key update')
})

/** Tells those who were warned that the car was overdue, or whose check-in is open. Any whose start has passed were let down. */
const tellNextRenters = async (tx: Transaction, carId: string) => {
  const now = tx.clock.now()
  for (const next of await lockNextBookings(tx, { carId, soon: addMs(now, CHECK_IN_OPENS_MS) })) {
    await changeBooking(tx, next, { excused: next.excused || isBefore(next.startAt, now) })
    await withdrawAlert(tx, { kind: 'next_renter_at_risk', subject: next.id })
    await queuePush(tx, next.userId, {
      title: t('rentals.push.carBack.title'),
      body: t('rentals.push.carBack.body'),
      bookingId: next.id,
    })
  }
}

/** The car and the booking must be locked. The booking is closed last, as that takes the receipt counter. */
export const completeRental = async (tx: Transaction, booking: BookingRow, kmEnd: number | null) => {
  await withdrawAlert(tx, { kind: 'unfinished_return', subject: returnSubject(booking) })
  await withdrawAlert(tx, { kind: 'odometer_in_doubt', subject: booking.id })
  await tellNextRenters(tx, booking.carId)
  await closeBooking(tx, await changeBooking(tx, booking, { kmEnd, odometerInDoubt: false }), { status: 'completed' })
}

/** For a car that has just locked. Answers whether its booking is now completed. */
export const finishReturn = async (tx: Transaction, car: CarRow, booking: BookingRow) => {
  if (!hasTheCar(booking) || !booking.checkedOutAt) {
    return false
  }
  const { checkIn, checkOut } = await standingInspections(tx, booking)
  const kmEnd = car.odometer ?? checkOut?.odometer ?? null
  const doubt = kmEnd === null ? null : odometerDoubt(booking, kmEnd, tx.clock.now())
  const measured = car.odometer !== null && checkIn?.carReported !== false
  if (kmEnd === null || !doubt || (doubt === 'too_high' && measured)) {
    await completeRental(tx, booking, kmEnd)
    return true
  }
  await changeBooking(tx, booking, { kmEnd, odometerInDoubt: true })
  await withdrawAlert(tx, { kind: 'unfinished_return', subject: returnSubject(booking) })
  const message = t('rentals.alerts.odometer', {
    plate: car.plate,
    start: formatNumber(booking.kmStart ?? 0),
    end: formatNumber(kmEnd),
  })
  await alertStaff(tx, { kind: 'odometer_in_doubt', subject: booking.id, message, bookingId: booking.id })
  return false
}
