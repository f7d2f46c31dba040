import type { Booking } from '@rental/contract'
import { correctionsCloseAt, hasTheCar, isBefore, type Instant } from '@rental/rules'

/** Until when the check-in record can be added to, or null when it cannot. */
export const correctableUntil = (booking: Booking, now: Instant) => {
  const until =
    hasTheCar(booking) && !booking.actualEndAt && booking.unlockedAt && correctionsCloseAt(booking.unlockedAt)
  return until && !isBefore(until, now) ? until : null
}
