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

/** What decides a booking's deadlines before its first unlock. */
export interface BookingState extends Period {
  status: BookingStatus
  checkInStartedAt: Instant | null
  /** We let the renter down: an unlock failed, or the car could not serve them. */
  excused: boolean
}

export const checkInOpensAt = (startAt: Instant) => addMs(startAt, -CHECK_IN_OPENS_MS)

/** When a booking that is still confirmed becomes a no-show; never, for an excused renter. */
export const noShowAt = ({ excused, startAt, checkInStartedAt }: BookingState) =>
  excused ? null : addMs(startAt, checkInStartedAt ? NO_SHOW_AFTER_CHECK_IN_MS : NO_SHOW_MS)

/** The status that a confirmed booking must take once its deadline has passed. Null until then. */
export const statusPastDeadline = (booking: BookingState, now: Instant) => {
  if (booking.status !== 'confirmed' || isBefore(now, noShowAt(booking) ?? booking.endAt)) {
    return null
  }
  return booking.excused ? 'cancelled' : 'no_show'
}

export const renterCanCancel = (booking: BookingState, now: Instant) =>
  booking.status === 'confirmed' && (booking.excused || isBefore(now, booking.startAt))

// The server's sweeps need `isOpen` and the rules below in SQL too. Their twins are in backend/src/queries/rules.ts.

export interface RentalState {
  status: BookingStatus
  endAt: Instant
  /** When End rental was accepted. */
  actualEndAt: Instant | null
}

/** From the first unlock until End rental. The booking stays active a little longer, through check-out. */
export const isDriving = ({ status, actualEndAt }: Omit<RentalState, 'endAt'>) => status === 'active' && !actualEndAt

export const isOverdue = (booking: RentalState, now: Instant) => isDriving(booking) && isBefore(booking.endAt, now)

export const mayExtend = (booking: RentalState & { waived?: boolean }, now: Instant) =>
  isDriving(booking) && !isOverdue(booking, now) && !booking.waived

/** Whether no other booking has the car. `activeBooking` is the car's active booking, if it has one. */
export const isCarBack = (booking: { id: string }, activeBooking: { id: string } | null) =>
  activeBooking === null || activeBooking.id === booking.id
