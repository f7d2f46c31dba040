import { getBooking } from '../../queries/bookings'
import type { Caller } from '../../queries/sessions'
import { notFound } from '../../utils/refusal'
import type { Context } from '../dependencies'
import { getBookingReply } from './replies'

/** Someone else's booking is answered like one that does not exist. */
export const ownedBy = <Booking extends { userId: string | null }>(caller: { id: string }, booking: Booking) => {
  if (booking.userId !== caller.id) {
    throw notFound()
  }
  return booking
}

export const getOwnBooking = async (context: Context, caller: Caller, id: string) =>
  ownedBy(caller, await getBooking(context, id))

export const getOwnBookingReply = async (context: Context, caller: Caller, id: string) =>
  ownedBy(caller, await getBookingReply(context, id))
