import { checkInOpensAt, mayHaveBegun, statusPastDeadline, type BookingState } from './bookingState'
import type { CarProblem } from './carService'
import type { LockAction } from './commands'
import { isDepositReady, type DepositState } from './deposit'
import { distanceM, isAccurate, reachProblem, type Point, type Position } from './distance'
import { CAR_SILENT_MS, CORRECTION_MS, SECOND_MS } from './limits'
import { addMs, isBefore, msBetween, type Instant } from './time'

export const INSPECTION_PHASES = ['check_in', 'check_out'] as const
export const INSPECTION_SHOTS = ['front', 'right', 'rear', 'left', 'dashboard'] as const

export type InspectionPhase = (typeof INSPECTION_PHASES)[number]
export type InspectionShot = (typeof INSPECTION_SHOTS)[number]

interface BookingBeforeCheckIn extends BookingState {
  /** False while another booking of the car is active. */
  carBack: boolean
  carProblem?: CarProblem | null
}

export interface BookingAtTheCar extends BookingBeforeCheckIn {
  checkedInAt: Instant | null
  depositState: DepositState
  odometerInDoubt: boolean
}

const WRONG_STATE = { code: 'wrong_state' } as const
const TOO_EARLY = { code: 'too_early' } as const

// The phone learns the time from the server's answers, so it is behind by as long as one took to arrive.
const PHONE_DRIFT_MS = 30 * SECOND_MS

/** What stands in the way of check-in wherever the renter is. */
export const checkInStateProblem = (booking: BookingBeforeCheckIn, now: Instant) => {
  if (booking.status !== 'confirmed' || !isBefore(now, booking.endAt)) {
    return WRONG_STATE
  }
  if (isBefore(now, checkInOpensAt(booking.startAt))) {
    return TOO_EARLY
  }
  if (booking.carProblem === 'withdrawn') {
    return { code: 'car_withdrawn' } as const
  }
  if (booking.carProblem || !booking.carBack) {
    return { code: 'car_not_back' } as const
  }
  return statusPastDeadline(booking, now) ? WRONG_STATE : null
}

/** When the phone says that the renter tapped, but never later than now. */
export const tappedAt = (at: Date | undefined, now: Date) => (at && isBefore(at, now) ? at : now)

/** A start that was tapped `at` an earlier time must have been allowed then, and must still be when it arrives. */
export const checkInProblem = (
  booking: BookingBeforeCheckIn,
  now: Instant,
  position: Position,
  car: Point,
  at: Instant = now,
) => {
  const tappedEarly = msBetween(at, checkInOpensAt(booking.startAt)) > PHONE_DRIFT_MS
  return checkInStateProblem(booking, now) ?? (tappedEarly ? TOO_EARLY : reachProblem(position, car))
}

/** A booking whose odometer is in doubt is still active, but its car has been handed back. */
export const hasTheCar = (booking: Pick<BookingAtTheCar, 'status' | 'odometerInDoubt'>) =>
  booking.status === 'active' && !booking.odometerInDoubt

const readinessProblem = ({ checkedInAt, depositState }: BookingAtTheCar) => {
  if (!checkedInAt) {
    return { code: 'check_in_incomplete' } as const
  }
  return isDepositReady(depositState) ? null : ({ code: 'deposit_needed' } as const)
}

/**
 * Whether a command that would be refused is taken as the word of a driver whose pick-up a restore lost. After the
 * booking's end a car that stands at its station is only locked, as it may have been returned.
 */
export const isLostDriversCommand = (booking: BookingAtTheCar, action: LockAction, carAway: boolean, now: Instant) =>
  mayHaveBegun(booking) &&
  commandStateProblem(booking, action, now) !== null &&
  (action === 'lock' || carAway || (isBefore(now, booking.endAt) && booking.carProblem !== 'withdrawn'))

/** What stands in the way of a renter's command wherever they are. */
export const commandStateProblem = (booking: BookingAtTheCar, action: LockAction, now: Instant) => {
  if (hasTheCar(booking)) {
    return null
  }
  return action === 'unlock' ? (checkInStateProblem(booking, now) ?? readinessProblem(booking)) : WRONG_STATE
}

export const correctionsCloseAt = (unlockedAt: Instant) => addMs(unlockedAt, CORRECTION_MS)

interface Correctable extends Pick<BookingAtTheCar, 'status' | 'odometerInDoubt'> {
  unlockedAt: Instant | null
}

/** Why a check-in report cannot be corrected now. It can be until 15 minutes after the first unlock. */
export const correctionProblem = (booking: Correctable, now: Instant) => {
  if (booking.status !== 'confirmed' && !hasTheCar(booking)) {
    return WRONG_STATE
  }
  const tooLate = booking.unlockedAt !== null && isBefore(correctionsCloseAt(booking.unlockedAt), now)
  return tooLate ? ({ code: 'too_late' } as const) : null
}

/** Its twin in SQL is `isSilentSql`. */
export const isSilent = (reportedAt: Instant | null, now: Instant) =>
  reportedAt === null || msBetween(reportedAt, now) >= CAR_SILENT_MS

/** How far outside the place for returns a point is, measured from the station; null when it is inside. */
export const outsideStationM = (station: Point & { returnRadiusM: number }, points: Point[]) => {
  const farthest = Math.max(...points.map((point) => distanceM(point, station)))
  return farthest > station.returnRadiusM ? farthest : null
}

/** `car` is null when the car is silent, and the phone alone is judged. */
export const returnProblem = (station: Point & { returnRadiusM: number }, phone: Position, car: Point | null) => {
  if (!isAccurate(phone)) {
    return { code: 'poor_accuracy' } as const
  }
  const metres = outsideStationM(station, car ? [phone, car] : [phone])
  return metres === null ? null : ({ code: 'outside_station', distanceM: metres } as const)
}
