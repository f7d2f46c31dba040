import { addMs, CHECK_IN_OPENS_MS, formatNumber, hasTheCar, isBefore, odometerDoubt } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import { nextBookingsForUpdate, updateBooking } from '../../queries/bookings'
import { voidCheckOuts } from '../../queries/inspections'
import { closeBooking } from '../bookings/closing'
import type { Transaction } from '../dependencies'
import { pushToRenter, rentalPush } from '../emails/outbox'
import { alertStaff, withdrawAlert } from '../office/alerts'
import { getInspections } from './inspections'

/** The subject of an alert about one End rental. Another End rental, after this was voided, gets alerts of its own. */
export const returnSubject = ({ id, actualEndAt }: Pick<BookingRow, 'id' | 'actualEndAt'>) =>
  `${id}:${actualEndAt?.toISOString()}`

const withdrawUnfinishedAlert = (tx: Transaction, booking: BookingRow) =>
  withdrawAlert(tx, { kind: 'unfinished_return', subject: returnSubject(booking) })

/** Undoes End rental and its inspection, for a car that has left the station again. */
export const voidReturn = async (tx: Transaction, booking: BookingRow) => {
  if (!hasTheCar(booking)) {
    return
  }
  await voidCheckOuts(tx, booking.id)
  await updateBooking(tx, booking, { actualEndAt: null, checkedOutAt: null, kmEnd: null })
  await withdrawUnfinishedAlert(tx, booking)
  await pushToRenter(tx, booking, rentalPush('voided'))
}

/** Tells those who were warned that the car was overdue, or whose check-in is open. A passed start excuses them. */
const tellNextRenters = async (tx: Transaction, carId: string) => {
  const now = tx.clock.now()
  for (const next of await nextBookingsForUpdate(tx, carId, addMs(now, CHECK_IN_OPENS_MS))) {
    await updateBooking(tx, next, { excused: next.excused || isBefore(next.startAt, now) })
    await withdrawAlert(tx, { kind: 'next_renter_at_risk', subject: next.id })
    await pushToRenter(tx, next, rentalPush('carBack'))
  }
}

/** The booking is closed last, as that takes the receipt's serial number. */
export const completeRental = async (tx: Transaction, booking: BookingRow, kmEnd: number | null) => {
  await withdrawUnfinishedAlert(tx, booking)
  await withdrawAlert(tx, { kind: 'odometer_in_doubt', subject: booking.id })
  await tellNextRenters(tx, booking.carId)
  const measured = await updateBooking(tx, booking, { kmEnd, odometerInDoubt: false })
  await closeBooking(tx, measured, { status: 'completed' })
}

/** For a car that has just locked. Answers whether its booking is now completed. */
export const finishReturn = async (tx: Transaction, car: CarRow, booking: BookingRow) => {
  if (!hasTheCar(booking) || !booking.checkedOutAt) {
    return false
  }
  const { checkIn, checkOut } = await getInspections(tx, booking)
  const kmEnd = car.odometer ?? checkOut?.odometer ?? null
  const doubt = kmEnd === null ? null : odometerDoubt(booking, kmEnd, tx.clock.now())
  const bothFromTheCar = car.odometer !== null && checkIn?.carReported !== false
  if (kmEnd === null || !doubt || (doubt === 'too_high' && bothFromTheCar)) {
    await completeRental(tx, booking, kmEnd)
    return true
  }
  await updateBooking(tx, booking, { kmEnd, odometerInDoubt: true })
  await withdrawUnfinishedAlert(tx, booking)
  const figures = { start: formatNumber(booking.kmStart ?? 0), end: formatNumber(kmEnd) }
  const message = t('rentals.alerts.odometer', { plate: car.plate, ...figures })
  await alertStaff(tx, { kind: 'odometer_in_doubt', subject: booking.id, message, bookingId: booking.id })
  return false
}
