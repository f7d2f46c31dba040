import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { availabilityArgs } from '../../queries/availability'
import { updateBooking, type BookingRef } from '../../queries/bookings'
import { carsForUpdate, findReplacementCar } from '../../queries/cars'
import { moveSlots } from '../../queries/slots'
import { conflict, invalid } from '../../utils/refusal'
import { closeBooking } from '../bookings/closing'
import type { Transaction } from '../dependencies'
import { movedEmail } from '../emails/bookingEmails'
import { pushToRenter, queueEmail } from '../emails/outbox'
import { hasOwnCommandInFlight, rentalForUpdate } from '../rentals/rental'

/** For a booking that staff are about to close or move, which cannot be done while its car may be opening. */
export const idleRentalForUpdate = async (tx: Transaction, booking: BookingRef) => {
  const rental = await rentalForUpdate(tx, booking)
  if (hasOwnCommandInFlight(rental)) {
    throw conflict('command_in_flight')
  }
  return rental
}

export const cancelWithFullRefund = async (tx: Transaction, booking: BookingRow, why: string) => {
  await closeBooking(tx, booking, { status: 'cancelled', fee: false, why })
  await pushToRenter(tx, booking, { title: t('office.cancelled.title'), body: why })
}

/** The renter did not choose the new car, so they check in at it afresh and may cancel for nothing. */
export const moveToCar = async (tx: Transaction, before: BookingRow, carId: string) => {
  const car = await findReplacementCar(tx, carId, availabilityArgs(before, tx.clock.now()))
  if (!car || (carId === before.carId && car.station.id === before.stationId)) {
    throw invalid({ carId: t('office.chooseAnotherCar') })
  }
  await carsForUpdate(tx, [before.carId, carId])
  const { booking } = await idleRentalForUpdate(tx, before)
  if (booking.status !== 'confirmed') {
    throw conflict('wrong_state', { message: t('office.onlyConfirmedMoves') })
  }
  if (!car.usable) {
    throw conflict('car_unavailable')
  }
  await moveSlots(tx, booking.id, carId)
  await updateBooking(tx, booking, {
    carId,
    stationId: car.station.id,
    checkInStartedAt: null,
    checkedInAt: null,
    kmStart: null,
    excused: true,
  })

  const carName = `${car.model}, ${car.plate}`
  const body = t('office.moved.push', { car: carName, station: car.station.name })
  await pushToRenter(tx, booking, { title: t('office.moved.subject'), body })
  await queueEmail(tx, booking.userId, movedEmail(booking, carName, car.station))
}
