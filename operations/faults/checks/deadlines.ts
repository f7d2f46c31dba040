import {
  addMs,
  earliest,
  FREE_CANCELLATION_MS,
  isBefore,
  latest,
  MINUTE_MS,
  NO_SHOW_AFTER_CHECK_IN_MS,
  NO_SHOW_MS,
  returnCharge,
  startedHours,
  HOUR_MS,
} from '@rental/rules'
import type { Findings } from '../findings'
import type { Simulation } from '../simulation'
import type { StoredData } from './storedData'

type Booking = NonNullable<ReturnType<StoredData['bookings']['get']>>

/**
 * Goes by when the run itself kept renters from being served, and not by the server's record or its rule. A deadline
 * that fell in such a time, or soon after, must have moved to at least 15 minutes after both it and that time.
 */
export const checkDeadlines = ({ violate, count }: Findings, stored: StoredData, unserved: Simulation['unserved']) => {
  const earliestFair = (deadline: Date, { createdAt }: Booking) => {
    const spell = unserved.findLast(
      ({ from, to }) =>
        isBefore(createdAt, from) && isBefore(from, deadline) && isBefore(deadline, addMs(to, 25 * MINUTE_MS)),
    )
    count('deadlines that an outage touched', Number(spell !== undefined))
    return spell && addMs(latest(deadline, spell.to), 15 * MINUTE_MS)
  }

  const wasChargedTooSoon = (booking: Booking) => {
    const { status, startAt, endAt, actualEndAt, closedAt, finalTotal, kmStart, kmEnd } = booking
    if (status === 'completed' && actualEndAt) {
      const dueAt = earliestFair(endAt, booking)
      const fairReturn = dueAt && addMs(endAt, startedHours(dueAt, actualEndAt) * HOUR_MS)
      const km = (kmEnd ?? 0) - (kmStart ?? 0)
      return fairReturn && Number(finalTotal) > booking.quotedTotal + returnCharge(booking, fairReturn, km).total
    }
    const pickUp = earliest(endAt, addMs(startAt, booking.checkInStartedAt ? NO_SHOW_AFTER_CHECK_IN_MS : NO_SHOW_MS))
    const fairAt = earliestFair(status === 'no_show' ? pickUp : addMs(startAt, -FREE_CANCELLATION_MS), booking)
    const wasOverAnyway = status === 'cancelled' && booking.freeCancellationOver
    return fairAt && closedAt && finalTotal && !wasOverAnyway && isBefore(closedAt, fairAt)
  }

  for (const booking of [...stored.bookings.values()].filter(wasChargedTooSoon)) {
    violate('no deadline passed in an outage', `${booking.id} was ${booking.status} at a cost of ${booking.finalTotal}`)
  }
}
