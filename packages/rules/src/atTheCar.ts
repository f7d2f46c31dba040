import { checkInOpensAt, type BookingStatus } from './bookingState'
import { reachProblem, type Point, type Position } from './distance'
import { CORRECTION_MS } from './limits'
import { addMs, isBefore, type Instant, type Period } from './time'

export const INSPECTION_PHASES = ['check_in', 'check_out'] as const
export const INSPECTION_SHOTS = ['front', 'right', 'rear', 'left', 'dashboard'] as const

export type InspectionPhase = typeof INSPECTION_PHASES[number]
export type InspectionShot = typeof INSPECTION_SHOTS[number]

interface Arrival extends Period {
  status: BookingStatus
  /** False while another booking of the car is active. */
  carBack: boolean
}

/** What stands in the way of check-in wherever the renter is. */
export const checkInClosed = (booking: Arrival, now: Instant) => {
  if (booking.status !== 'confirmed' || !isBefore(now, booking.endAt)) {
    return { code: 'wrong_state' } as const
  }
  if (isBefore(now, checkInOpensAt(booking.startAt))) {
    return { code: 'too_early' } as const
  }
  return booking.carBack ? null : { code: 'car_not_back' } as const
}

export const checkInProblem = (booking: Arrival, now: Instant, position: Position, car: Point) =>
  checkInClosed(booking, now) ?? reachProblem(position, car)

export const correctionsCloseAt = (unlockedAt: Instant) => addMs(unlockedAt, CORRECTION_MS)
