import { isCarBack, isExcusedByOutage, isOverdue, type BookingState, type RentalState } from './bookingState'
import { OVERDUE_BLOCK_MS } from './limits'
import { papersCover, type Papers } from './papers'
import { startedHours, type Rates, type Terms } from './pricing'
import { freeCancellationUntil } from './settlement'
import { addMs, isBefore, type Instant, type Period } from './time'

/**
 * `withdrawn`: staff removed the car, put it in maintenance, moved it to another station or switched its station off.
 * So is one whose papers end before the booking does, once the start is near: until then they may yet be renewed.
 * `away`: it left its station with no rental, or may be stolen. `not_back`: the previous renter still has it.
 */
export const CAR_PROBLEMS = ['withdrawn', 'away', 'not_back'] as const

export type CarProblem = (typeof CAR_PROBLEMS)[number]

export interface CarFacts extends Papers {
  stationId: string
  stationOpen: boolean
  archived: boolean
  inMaintenance: boolean
  /** Since when it has been outside its station, with or without a rental. */
  awaySince: Instant | null
  /** Since when it may have been stolen. */
  suspectedSince: Instant | null
  activeBooking: (RentalState & { id: string }) | null
}

/** Nobody knows when a missing car will be back, so it is not counted on for a start in the next 24 hours. */
export const startsSoon = (startAt: Instant, now: Instant) => isBefore(startAt, addMs(now, OVERDUE_BLOCK_MS))

/** Why a car cannot serve an order or a confirmed booking, or null if it can. Its twin in SQL is `carProblemSql`. */
export const carProblem = (
  car: CarFacts,
  { stationId, startAt, endAt }: Period & { stationId: string },
  now: Instant,
): CarProblem | null => {
  if (car.archived || car.inMaintenance || !car.stationOpen || car.stationId !== stationId) {
    return 'withdrawn'
  }
  if (!startsSoon(startAt, now)) {
    return null
  }
  if (!papersCover(car, endAt)) {
    return 'withdrawn'
  }
  const { activeBooking } = car
  if (car.suspectedSince || (car.awaySince && !activeBooking)) {
    return 'away'
  }
  return activeBooking && (isOverdue(activeBooking, now) || !isBefore(now, startAt)) ? 'not_back' : null
}

type Waiting = BookingState & { id: string; stationId: string }

/** What its car means for a booking. A renter is excused for as long as the car cannot serve them. */
export const standingWithCar = (booking: Waiting, car: CarFacts | null, now: Instant) => {
  const awaited = booking.status === 'confirmed' ? car : null
  const problem = awaited && carProblem(awaited, booking, now)
  return {
    carBack: isCarBack(booking, awaited?.activeBooking ?? null),
    carProblem: problem,
    excused: booking.excused || problem !== null || isExcusedByOutage(booking),
  }
}

/**
 * Whether the excuse stays once the problem is mended. It does not if the renter lost nothing: the car was put right
 * while anyone could still cancel for free, or its previous renter brought it back before the start.
 */
export const excuseLasts = (problem: CarProblem, startAt: Instant, now: Instant) =>
  !isBefore(now, problem === 'not_back' ? startAt : freeCancellationUntil(startAt))

interface LetDown extends Pick<BookingState, 'status' | 'endAt'> {
  carProblem: CarProblem | null
  unlockFailed: boolean
}

/** Whether the renter is without a working car through our fault, and so may take another at the price paid. */
export const mayReplace = (booking: LetDown, now: Instant) =>
  booking.status === 'confirmed' && isBefore(now, booking.endAt) && Boolean(booking.carProblem ?? booking.unlockFailed)

/** The time that was paid for keeps its price. Time added later is at the replacement's rates. */
export const replacementTerms = ({ terms, startAt, endAt }: Period & { terms: Terms }, rates: Rates): Terms => {
  const afterHours = startedHours(startAt, endAt)
  const paidFor = (terms.laterRates ?? []).filter((later) => later.afterHours < afterHours)
  return { ...terms, laterRates: [...paidFor, { afterHours, rates }] }
}
