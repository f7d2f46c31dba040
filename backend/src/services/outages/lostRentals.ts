import { earliest, isBefore, restoreThatLost } from '@rental/rules'
import type { BookingRow } from '../../models/bookings'
import { updateBooking, updateBookingStatus } from '../../queries/bookings'
import { listRecentCommands } from '../../queries/commands'
import type { Transaction } from '../dependencies'
import type { Rental } from '../rentals/rental'
import { completeAfterPause } from '../rentals/returns'

// A restore loses the pick-ups and returns that came after the backup. These put them back, in the renter's favour.

/** The rental has no odometer figure for its start unless its check-in was kept, and then no distance is billed. */
export const recordLostPickUp = (tx: Transaction, booking: BookingRow) =>
  updateBookingStatus(tx, booking, 'active', {
    unlockedAt: earliest(booking.startAt, tx.clock.now()),
    toldProblem: null,
  })

/** It is taken to have been on time. */
export const recordLostReturn = async (tx: Transaction, booking: BookingRow) => {
  const actualEndAt = booking.actualEndAt ?? earliest(booking.endAt, tx.clock.now())
  // Handed back first, as another rental may have the car by now.
  const returned = await completeAfterPause(tx, await updateBooking(tx, booking, { actualEndAt }))
  if (returned.status === 'confirmed') {
    await recordLostPickUp(tx, returned)
  }
}

/** It was due back before the restore, and its renter has not used the doors since. */
const seemsReturned = async (tx: Transaction, booking: BookingRow) => {
  const restoredAt = restoreThatLost(booking)?.restoredAt
  const [newest] = await listRecentCommands(tx, booking.carId, 1)
  return (
    restoredAt && [booking.actualEndAt ?? booking.endAt, newest?.sentAt].every((at) => !at || isBefore(at, restoredAt))
  )
}

/** For a renter who stands at the car and works its doors as its driver. Answers the rental as it then is. */
export const takeDriversWord = async (tx: Transaction, rental: Rental): Promise<Rental> => {
  const { activeBooking: previous } = rental
  if (previous) {
    if (!(await seemsReturned(tx, previous))) {
      return rental
    }
    await recordLostReturn(tx, previous)
  }
  const booking = await recordLostPickUp(tx, rental.booking)
  return { ...rental, booking, activeBooking: booking }
}
