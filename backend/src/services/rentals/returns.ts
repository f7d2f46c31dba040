import {
  formatDistance,
  formatInstant,
  hasTheCar,
  lastPosition,
  mileage,
  outsideStationM,
  type ReturnArea,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import { excuseWaitingRenters, updateBooking } from '../../queries/bookings'
import { updateCar } from '../../queries/cars'
import { voidInspections } from '../../queries/inspections'
import { findPause } from '../../queries/outages'
import { insertWaitingReturn } from '../../queries/restores'
import { deleteSlotsOfBooking } from '../../queries/slots'
import { closeBooking } from '../bookings/closing'
import { billedFigures, tellOfDispute, tellOfDoubt, withStart } from '../cars/odometer'
import { alertIfNearlyEmpty } from '../claims/findings'
import type { Transaction } from '../dependencies'
import { pushToRenter, rentalPush } from '../emails/outbox'
import { alertStaff, withdrawAlert } from '../office/alerts'

/** The subject of an alert about one End rental. Another End rental, after this was voided, gets alerts of its own. */
export const returnSubject = ({ id, actualEndAt }: Pick<BookingRow, 'id' | 'actualEndAt'>) =>
  `${id}:${actualEndAt?.toISOString()}`

const withdrawUnfinishedAlert = (tx: Transaction, booking: BookingRow) =>
  withdrawAlert(tx, { kind: 'unfinished_return', subject: returnSubject(booking) })

export const alertOverdue = (tx: Transaction, booking: BookingRow, { plate }: Pick<CarRow, 'plate'>) => {
  const message = t('cars.alerts.overdue', { plate, time: formatInstant(booking.endAt) })
  return alertStaff(tx, { kind: 'overdue', subject: booking.id, message, bookingId: booking.id })
}

/** For a silent car. Its position from the road would put the last lock out of reach, and mislead the next renter. */
export const assumeParkedAtStation = async (tx: Transaction, car: CarRow, booking: BookingRow, station: ReturnArea) => {
  const last = lastPosition(car)
  const sentences = [t('rentals.alerts.silentReturn', { plate: car.plate })]
  const metres = last && outsideStationM(station, [last])
  if (metres !== null) {
    await updateCar(tx, car.id, { lastLat: null, lastLng: null })
    sentences.push(t('rentals.alerts.lastHeard', { distance: formatDistance(metres) }))
  }
  // Dated now, so that the journey which the tracker sends afterwards is not taken for a theft.
  await updateCar(tx, car.id, { positionAt: tx.clock.now(), awaySince: null })
  const message = sentences.join(' ')
  await alertStaff(tx, { kind: 'silent_return', subject: returnSubject(booking), message, bookingId: booking.id })
}

/** Undoes End rental and its inspection. */
export const undoReturn = async (tx: Transaction, booking: BookingRow) => {
  await voidInspections(tx, booking.id, 'check_out')
  await withdrawUnfinishedAlert(tx, booking)
  await withdrawAlert(tx, { kind: 'silent_return', subject: returnSubject(booking) })
  return updateBooking(tx, booking, {
    ...withStart({ ...booking.odometers, typedEnd: null, carEnd: null, carLast: null }),
    actualEndAt: null,
    checkedOutAt: null,
    kmEnd: null,
    returnsUndone: booking.returnsUndone + 1,
  })
}

/** The same, for a car that has left the station again. */
export const voidReturn = async (tx: Transaction, booking: BookingRow) => {
  await undoReturn(tx, booking)
  await pushToRenter(tx, booking, rentalPush('voided'))
}

const handCarBack = async (tx: Transaction, booking: BookingRow) => {
  await withdrawUnfinishedAlert(tx, booking)
  await withdrawAlert(tx, { kind: 'overdue', subject: booking.id })
  await excuseWaitingRenters(tx, booking.carId, tx.clock.now())
}

/** The booking is closed last, as that takes the receipt's serial number. */
export const completeRental = async (tx: Transaction, booking: BookingRow, kmEnd: number | null) => {
  await (booking.odometerInDoubt
    ? withdrawAlert(tx, { kind: 'odometer_in_doubt', subject: booking.id })
    : handCarBack(tx, booking))
  const measured = await updateBooking(tx, booking, { kmEnd })
  await closeBooking(tx, measured, { status: 'completed' })
}

/** The booking stays open, with its deposit held, until it is settled. Its car is free meanwhile. */
const leaveUnsettled = async (tx: Transaction, booking: BookingRow) => {
  const unsettled = await updateBooking(tx, booking, { odometerInDoubt: true })
  await deleteSlotsOfBooking(tx, booking.id)
  await handCarBack(tx, booking)
  return unsettled
}

export const completeAfterPause = async (tx: Transaction, booking: BookingRow) => {
  await insertWaitingReturn(tx, booking.id)
  return leaveUnsettled(tx, booking)
}

/** For a car that has just locked. Answers whether its booking is now completed. */
export const finishReturn = async (tx: Transaction, car: CarRow, returned: BookingRow) => {
  if (!hasTheCar(returned) || !returned.checkedOutAt) {
    return false
  }
  await alertIfNearlyEmpty(tx, car, returned)
  const measured = mileage(returned, car, tx.clock.now())
  const booking = await updateBooking(tx, returned, billedFigures(measured))
  if (measured.doubt) {
    await leaveUnsettled(tx, booking)
    await tellOfDoubt(tx, { car, booking })
    return false
  }
  await tellOfDispute(tx, { car, booking }, measured)
  if (await findPause(tx)) {
    await completeAfterPause(tx, booking)
    return false
  }
  await completeRental(tx, booking, measured.kmEnd)
  return true
}
