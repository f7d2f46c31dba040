import { CHECK_IN_OPENS_MS, NO_SHOW_AFTER_CHECK_IN_MS, NO_SHOW_MS } from './limits'
import { addMs, isBefore, type Instant, type Period } from './time'

export const BOOKING_STATUSES = ['confirmed', 'cancelled', 'active', 'completed', 'no_show'] as const

export type BookingStatus = (typeof BOOKING_STATUSES)[number]

const NEXT_STATUSES: Record<BookingStatus, readonly BookingStatus[]> = {
  confirmed: ['active', 'cancelled', 'no_show'],
  active: ['completed', 'cancelled'],
  cancelled: [],
  completed: [],
  no_show: [],
}

export const canBecome = (from: BookingStatus, to: BookingStatus) => NEXT_STATUSES[from].includes(to)

export const isOpen = (status: BookingStatus) => NEXT_STATUSES[status].length > 0

export const OPEN_STATUSES = BOOKING_STATUSES.filter(isOpen)

export interface Progress extends Period {
  status: BookingStatus
  checkInStartedAt: Instant | null
  /** We let the renter down: an unlock failed, or the car was not back at the start. */
  excused: boolean
}

export const checkInOpensAt = (startAt: Instant) => addMs(startAt, -CHECK_IN_OPENS_MS)

/** When a booking that is still confirmed becomes a no-show; never, for an excused renter. */
export const noShowAt = (booking: Progress) =>
  booking.excused ? null : addMs(booking.startAt, booking.checkInStartedAt ? NO_SHOW_AFTER_CHECK_IN_MS : NO_SHOW_MS)

/** What a confirmed booking has become through time alone, if anything. */
export const lapse = (booking: Progress, now: Instant) => {
  if (booking.status !== 'confirmed' || isBefore(now, noShowAt(booking) ?? booking.endAt)) {
    return null
  }
  return booking.excused ? 'cancelled' : 'no_show'
}

export const renterCanCancel = (booking: Progress, now: Instant) =>
  booking.status === 'confirmed' && (booking.excused || isBefore(now, booking.startAt))
