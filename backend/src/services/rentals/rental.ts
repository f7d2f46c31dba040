import { isCarBack } from '@rental/rules'
import type { BookingRow } from '../../models/bookings'
import { bookingForUpdate, type BookingRef } from '../../queries/bookings'
import { getStation } from '../../queries/stations'
import { conflict } from '../../utils/refusal'
import { failTimedOutCommand } from '../cars/commandFailures'
import { carStateForUpdate, lastPosition, type CarState } from '../cars/state'
import type { Context, Transaction } from '../dependencies'

/** A booking with its car, both read for update. */
export interface Rental extends CarState {
  booking: BookingRow
}

/** Refuses if the booking has been moved to another car since `ref` was read. */
export const rentalForUpdate = async (tx: Transaction, ref: BookingRef): Promise<Rental> => {
  // The job that fails timed-out commands may not have run yet, and no rule should wait for it.
  const state = await failTimedOutCommand(tx, await carStateForUpdate(tx, ref.carId))
  const booking = await bookingForUpdate(tx, ref.id)
  if (booking.carId !== ref.carId) {
    throw conflict('wrong_state')
  }
  return { ...state, booking }
}

/** The booking as the rules for check-in and unlocking take it. */
export const withCarBack = ({ booking, activeBooking }: Rental) => ({
  ...booking,
  carBack: isCarBack(booking, activeBooking),
})

export const hasOwnCommandInFlight = ({ booking, commandInFlight }: Rental) => commandInFlight?.bookingId === booking.id

/** Where the car last reported, or its station if it never has. */
export const getCarPosition = async (context: Context, { car, booking }: Rental) =>
  lastPosition(car) ?? getStation(context, booking.stationId)
