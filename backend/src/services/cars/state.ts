import type { BookingRow } from '../../models/bookings'
import type { CarRow } from '../../models/cars'
import type { CommandRow } from '../../models/commands'
import { findActiveBooking } from '../../queries/bookings'
import { carForUpdate } from '../../queries/cars'
import { findCommandInFlight } from '../../queries/commands'
import type { Transaction } from '../dependencies'

export interface CarState {
  car: CarRow
  activeBooking: BookingRow | null
  commandInFlight: CommandRow | null
}

/** Everything done at a car starts here, so that two such things never interleave. */
export const carStateForUpdate = async (tx: Transaction, carId: string): Promise<CarState> => {
  // Separate statements, as one that waited for the car's row would see the other tables as they were before.
  const car = await carForUpdate(tx, carId)
  return {
    car,
    activeBooking: await findActiveBooking(tx, carId),
    commandInFlight: await findCommandInFlight(tx, carId),
  }
}
