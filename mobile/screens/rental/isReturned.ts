import type { Booking } from '@rental/contract'
import { hasTheCar } from '@rental/rules'

/** The final lock is done: the booking is completed, or stays active only until staff check its odometer. */
export const isReturned = (booking: Booking) =>
  booking.status === 'completed' || (booking.status === 'active' && !hasTheCar(booking))
