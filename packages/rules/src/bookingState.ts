import { CHECK_IN_OPENS_MS, NO_SHOW_AFTER_CHECK_IN_MS, NO_SHOW_MS } from './limits'
import { isPaused, movedDeadline, type WithOutages } from './outages'
import { dueBackAt, freeCancellationUntil, hasFreeCancellation, type Refundable } from './settlement'
import { addMs, earliest, isBefore, latest, type Instant, type Period } from './time'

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
export interface BookingState extends Period, Refundable {
  status: BookingStatus
  checkInStartedAt: Instant | null
  /** We let the renter down: an unlock failed, or the car could not serve them. */
  excused: boolean
}

export const checkInOpensAt = (startAt: Instant) => addMs(startAt, -CHECK_IN_OPENS_MS)

/** The restore, if any, that lost a time in which the car could have been picked up or brought back. */
export const restoreThatLost = ({ status, startAt, outages = [] }: Omit<BookingState, 'excused'>) =>
  outages.findLast(({ restoredAt }) => isOpen(status) && restoredAt && !isBefore(restoredAt, checkInOpensAt(startAt)))

/** Our records say that the rental has not begun, but its beginning may have been lost in a restore. */
export const mayHaveBegun = (booking: BookingState) =>
  booking.status === 'confirmed' && restoreThatLost(booking) !== undefined

const usualNoShowAt = ({ startAt, checkInStartedAt }: BookingState) =>
  addMs(startAt, checkInStartedAt ? NO_SHOW_AFTER_CHECK_IN_MS : NO_SHOW_MS)

/**
 * Where outages have moved the last moment for picking the car up, or null if they have not. On a short rental that
 * moment is the booking's end. Nobody is a no-show while they can still cancel for free.
 */
export const movedPickUpAt = (booking: BookingState) => {
  const { startAt, endAt, outages, freeCancellationOver } = booking
  if (!outages?.length) {
    return null
  }
  const usual = earliest(usualNoShowAt(booking), endAt)
  const moved = latest(
    movedDeadline(usual, outages),
    freeCancellationOver ? usual : freeCancellationUntil(startAt, outages),
  )
  return isBefore(usual, moved) ? moved : null
}

/** No car opens after the booking's end, so time that does not fit before it cannot be given back. */
export const isExcusedByOutage = (booking: BookingState) => {
  const moved = booking.status === 'confirmed' ? movedPickUpAt(booking) : null
  return mayHaveBegun(booking) || (moved !== null && isBefore(booking.endAt, moved))
}

/** When a booking that is still confirmed becomes a no-show; never, for an excused renter. */
export const noShowAt = (booking: BookingState) =>
  booking.excused || isExcusedByOutage(booking)
    ? null
    : (movedPickUpAt(booking) ?? movedDeadline(usualNoShowAt(booking), booking.outages))

/** The status that a confirmed booking must take once its deadline has passed. Null until then, and in a pause. */
export const statusPastDeadline = (booking: BookingState, now: Instant) => {
  if (booking.status !== 'confirmed' || isPaused(booking) || isBefore(now, noShowAt(booking) ?? booking.endAt)) {
    return null
  }
  return noShowAt(booking) ? 'no_show' : 'cancelled'
}

export const renterCanCancel = (booking: BookingState, now: Instant) =>
  booking.status === 'confirmed' &&
  (booking.excused || isBefore(now, booking.startAt) || hasFreeCancellation(booking, now))

// The server's sweeps need `isOpen` and the rules below in SQL too. Their twins are in backend/src/queries/rules.ts.

export interface RentalState {
  status: BookingStatus
  endAt: Instant
  /** When End rental was accepted. */
  actualEndAt: Instant | null
}

/** From the first unlock until End rental. The booking stays active a little longer, through check-out. */
export const isDriving = ({ status, actualEndAt }: Omit<RentalState, 'endAt'>) => status === 'active' && !actualEndAt

/** The car is out past its booking's end. That matters to its next renter, whether or not a late fee is running. */
export const isOverdue = (booking: RentalState, now: Instant) => isDriving(booking) && isBefore(booking.endAt, now)

export const isLate = (booking: RentalState & WithOutages, now: Instant) =>
  isDriving(booking) && isBefore(dueBackAt(booking), now)

export const mayExtend = (booking: RentalState & WithOutages & { waived?: boolean }, now: Instant) =>
  isDriving(booking) && !isLate(booking, now) && !booking.waived

/** Whether no other booking has the car. `activeBooking` is the car's active booking, if it has one. */
export const isCarBack = (booking: { id: string }, activeBooking: { id: string } | null) =>
  activeBooking === null || activeBooking.id === booking.id
