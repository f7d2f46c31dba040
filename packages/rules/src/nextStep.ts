import { checkInStateProblem, type BookingAtTheCar } from './atTheCar'
import {
  checkInOpensAt,
  isDriving,
  isExcusedByOutage,
  isLate,
  isOpen,
  mayHaveBegun,
  movedPickUpAt,
  noShowAt,
  type BookingState,
} from './bookingState'
import type { CarProblem } from './carService'
import { isDepositReady } from './deposit'
import { HOUR_MS } from './limits'
import { isPaused } from './outages'
import type { Terms } from './pricing'
import { dueBackAt, oneHourFee, returnCharge } from './settlement'
import { addMs, isBefore, type Instant } from './time'

export type NextAction =
  | 'wait_for_check_in'
  | 'wait_for_car'
  | 'choose_car'
  | 'start_check_in'
  | 'finish_check_in'
  | 'approve_deposit'
  | 'wait_for_deposit'
  | 'unlock'
  | 'drive'
  | 'show_pick_up'
  | 'check_out'
  | 'lock'
  | 'wait_for_staff'
  | 'missed'
  | 'see_receipt'

export interface Deadline {
  /** `pick_up` is an excused renter's, and `late_hour` is when the next late hour starts. */
  kind: 'check_in' | 'unlock' | 'pick_up' | 'return' | 'late_hour'
  at: Date
  /** What missing it costs, with VAT. */
  cost: number
}

export type StepWarning =
  | { code: 'car_problem'; problem: CarProblem }
  | { code: 'overdue'; fee: number }
  | { code: 'pick_up_moved' | 'return_moved'; to: Date }
  | { code: 'time_lost' | 'records_lost' | 'paused' }
  | { code: 'car_out' | 'unlock_failed' | 'car_replaced' | 'deposit_refused' | 'waived' }

export interface NextStep {
  action: NextAction
  deadline: Deadline | null
  /** The gravest first. */
  warnings: StepWarning[]
}

/** A booking, with what its car means for it. */
export interface BookingWithCar extends BookingAtTheCar {
  terms: Terms
  actualEndAt: Instant | null
  checkedOutAt: Instant | null
  unlockFailed: boolean
  carReplaced: boolean
  waived: boolean
  /** Check-in was started on the phone. That moves no deadline until it reaches the server. */
  startUnsent?: boolean
}

const present = (...warnings: (StepWarning | false | null)[]) => warnings.filter((warning) => !!warning)

const depositWarning = ({ depositState }: BookingWithCar) =>
  depositState === 'needs_approval' && ({ code: 'deposit_refused' } as const)

/** The deadline that an open booking is waiting for, if an outage has moved it. */
export const deadlineMove = (booking: BookingState & Pick<BookingWithCar, 'actualEndAt' | 'waived'>) => {
  if (booking.status === 'confirmed') {
    const to = noShowAt(booking) && movedPickUpAt(booking)
    return to && ({ code: 'pick_up_moved', to } as const)
  }
  const to = dueBackAt(booking)
  return isDriving(booking) && !booking.waived && isBefore(booking.endAt, to)
    ? ({ code: 'return_moved', to } as const)
    : null
}

const outageWarning = (booking: BookingWithCar): StepWarning | null => {
  if (mayHaveBegun(booking)) {
    return { code: 'records_lost' }
  }
  if (isPaused(booking)) {
    return { code: 'paused' }
  }
  return isExcusedByOutage(booking) ? { code: 'time_lost' } : deadlineMove(booking)
}

/** No car opens after the booking's end, which on a short rental comes before the no-show. */
const pickUpDeadline = (booking: BookingWithCar): Deadline => {
  const noShow = noShowAt(booking)
  const end = new Date(booking.endAt)
  if (!noShow) {
    return { kind: 'pick_up', at: end, cost: 0 }
  }
  return {
    kind: booking.checkInStartedAt ? 'unlock' : 'check_in',
    at: isBefore(end, noShow) ? end : noShow,
    cost: oneHourFee(booking.terms.rates).total,
  }
}

/** Once check-in is open it comes before the deposit, as only check-in holds off the no-show. */
const pickUpAction = (booking: BookingWithCar, now: Instant): NextAction => {
  const mustApprove = booking.depositState === 'needs_approval'
  const problem = checkInStateProblem(booking, now)
  if (booking.carProblem) {
    return 'choose_car'
  }
  if (mustApprove && (problem || booking.checkedInAt)) {
    return 'approve_deposit'
  }
  if (problem) {
    return problem.code === 'too_early' ? 'wait_for_check_in' : 'wait_for_car'
  }
  if (!booking.checkedInAt) {
    return booking.checkInStartedAt || booking.startUnsent ? 'finish_check_in' : 'start_check_in'
  }
  return isDepositReady(booking.depositState) ? 'unlock' : 'wait_for_deposit'
}

/** A car that is out with its previous renter is no news until check-in opens. */
const carWarning = (booking: BookingWithCar, now: Instant): StepWarning | null => {
  if (booking.carProblem) {
    return { code: 'car_problem', problem: booking.carProblem }
  }
  if (!booking.carBack && !isBefore(now, checkInOpensAt(booking.startAt))) {
    return { code: 'car_out' }
  }
  if (booking.unlockFailed) {
    return { code: 'unlock_failed' }
  }
  return booking.carReplaced && !booking.checkedInAt ? { code: 'car_replaced' } : null
}

const beforeUnlock = (booking: BookingWithCar, now: Instant): NextStep => {
  const deadline = pickUpDeadline(booking)
  const over = !isBefore(now, deadline.at)
  if (mayHaveBegun(booking) && (over || booking.carProblem === 'away')) {
    return { action: 'show_pick_up', deadline: null, warnings: [{ code: 'records_lost' }] }
  }
  if (over) {
    return { action: 'missed', deadline, warnings: [] }
  }
  const warnings = present(carWarning(booking, now), depositWarning(booking), outageWarning(booking))
  return { action: pickUpAction(booking, now), deadline, warnings }
}

const onTheRoad = (booking: BookingWithCar, now: Instant): NextStep => {
  if (booking.waived) {
    return { action: 'drive', deadline: null, warnings: present({ code: 'waived' }, depositWarning(booking)) }
  }
  const overdue = isLate(booking, now)
  const { lateHours, total: fee } = returnCharge(booking, now, 0)
  const at = addMs(dueBackAt(booking), lateHours * HOUR_MS)
  const cost = returnCharge(booking, addMs(at, 1), 0).total - fee
  return {
    action: 'drive',
    deadline: { kind: overdue ? 'late_hour' : 'return', at, cost },
    warnings: present(depositWarning(booking), overdue && { code: 'overdue', fee }, outageWarning(booking)),
  }
}

/** What a renter should do next, by when, and what they should know. Every screen of a booking draws from this. */
export const nextStep = (booking: BookingWithCar, now: Instant): NextStep => {
  const only = (action: NextAction) => ({ action, deadline: null, warnings: [] })
  if (!isOpen(booking.status)) {
    return only('see_receipt')
  }
  if (booking.status === 'confirmed') {
    return beforeUnlock(booking, now)
  }
  if (booking.odometerInDoubt) {
    return only('wait_for_staff')
  }
  if (!booking.actualEndAt) {
    return onTheRoad(booking, now)
  }
  return only(booking.checkedOutAt ? 'lock' : 'check_out')
}
