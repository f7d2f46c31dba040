import { standingWithCar } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { StationRow } from '../../models/stations'
import { bookingWithStationForUpdate, type BookingRef } from '../../queries/bookings'
import { getStation } from '../../queries/stations'
import { conflict } from '../../utils/refusal'
import { failTimedOutCommand } from '../cars/commandFailures'
import { carStateForUpdate, type CarState } from '../cars/state'
import type { Transaction } from '../dependencies'

/** A booking with its car, both read for update, and the booking's station. */
export interface Rental extends CarState {
  booking: BookingRow
  station: StationRow
}

/** Null if the booking has been moved to another car since `ref` was read. */
export const findRentalForUpdate = async (tx: Transaction, ref: BookingRef): Promise<Rental | null> => {
  // The job that fails timed-out commands may not have run yet, and no rule should wait for it.
  const state = await failTimedOutCommand(tx, await carStateForUpdate(tx, ref.carId))
  const { booking, station } = await bookingWithStationForUpdate(tx, ref.id)
  if (booking.carId !== ref.carId) {
    return null
  }
  return { ...state, booking, station: station ?? (await getStation(tx, booking.stationId)) }
}

export const rentalForUpdate = async (tx: Transaction, ref: BookingRef) => {
  const rental = await findRentalForUpdate(tx, ref)
  if (!rental) {
    throw conflict('wrong_state', { message: t('bookings.justMoved') })
  }
  return rental
}

/** The booking as the rules take it: with whether its car is back and can serve it, and any excuse that this gives. */
export const bookingAtCar = ({ booking, car, station, activeBooking }: Rental, now: Date) => ({
  ...booking,
  ...standingWithCar(booking, { ...car, activeBooking, stationOpen: station.active && !station.archived }, now),
})

export const hasOwnCommandInFlight = ({ booking, commandInFlight }: Omit<Rental, 'station'>) =>
  commandInFlight?.bookingId === booking.id

/** For a booking that is about to be closed, changed or moved, which cannot be done while its car may be opening. */
export const idleRentalForUpdate = async (tx: Transaction, ref: BookingRef) => {
  const rental = await rentalForUpdate(tx, ref)
  if (hasOwnCommandInFlight(rental)) {
    throw conflict('command_in_flight')
  }
  return rental
}
