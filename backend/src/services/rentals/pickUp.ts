import { NO_ODOMETERS } from '@rental/rules'
import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import { checkInsForUpdate, updateBooking, updateBookingStatus } from '../../queries/bookings'
import { voidInspections } from '../../queries/inspections'
import { startFigures } from '../cars/odometer'
import type { Transaction } from '../dependencies'
import { pushToRenter, rentalPush } from '../emails/outbox'

/** A booking's changes when its renter must check in afresh through no fault of theirs. */
export const CHECK_IN_AFRESH = {
  checkInStartedAt: null,
  checkedInAt: null,
  kmStart: null,
  odometers: NO_ODOMETERS,
  excused: true,
}

/**
 * A late renter and an early one can both check in at one car. The report of the one who is left waiting would put the
 * driver's distance, fuel and damage down to them.
 */
const voidOtherCheckIns = async (tx: Transaction, carId: string) => {
  for (const waiting of await checkInsForUpdate(tx, carId)) {
    await voidInspections(tx, waiting.id, 'check_in')
    await updateBooking(tx, waiting, CHECK_IN_AFRESH)
    await pushToRenter(tx, waiting, rentalPush('checkInAgain'))
  }
}

export const startRental = async (tx: Transaction, car: CarRow, booking: BookingRow) => {
  const now = tx.clock.now()
  const figures = startFigures({ car, booking }, booking.odometers.typedStart, now)
  const started = await updateBookingStatus(tx, booking, 'active', { unlockedAt: now, ...figures })
  await voidOtherCheckIns(tx, car.id)
  return started
}
