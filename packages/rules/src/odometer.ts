import { hasTheCar } from './atTheCar'
import type { BookingStatus } from './bookingState'
import { CAR_SILENT_MS, DAY_MS } from './limits'
import type { WithOutages } from './outages'
import type { Terms } from './pricing'
import { returnCharge } from './settlement'
import { isBefore, msBetween, type Instant, type Period } from './time'

// More than the whole coast road there and back.
const MOST_KM_A_DAY = 1000
// 100 km/h without a stop.
const POSSIBLE_KM_A_DAY = 2400
// A dashboard read through the window and a tracker may differ this much with nobody wrong.
const SLACK_KM = 5

const startedDays = (from: Instant, to: Instant) => Math.max(1, Math.ceil(msBetween(from, to) / DAY_MS))

interface Trip {
  kmStart: number | null
  unlockedAt: Instant | null
}

/** Why an odometer figure at check-out is hard to believe, if it is. */
export const odometerDoubt = ({ kmStart, unlockedAt }: Trip, kmEnd: number, now: Instant) => {
  if (kmStart === null) {
    return null
  }
  if (kmEnd < kmStart) {
    return 'below_start'
  }
  return kmEnd - kmStart > startedDays(unlockedAt ?? now, now) * MOST_KM_A_DAY ? 'too_high' : null
}

interface RentalTimes extends Period {
  actualEndAt: Instant | null
}

/** No car goes farther than this in the rental's time. Nobody is billed for more, even on the word of staff. */
export const mostPossibleKm = ({ startAt, endAt, actualEndAt }: RentalTimes, now: Instant) =>
  Math.max(startedDays(startAt, endAt), startedDays(startAt, actualEndAt ?? now)) * POSSIBLE_KM_A_DAY

/** Every odometer figure of a rental. `carStart` and `carEnd` are null unless the car's figure was fresh then. */
export interface Odometers {
  typedStart: number | null
  typedEnd: number | null
  carStart: number | null
  carEnd: number | null
  /** The last that the car gave during the rental, however old. The true end is no lower. */
  carLast: number | null
}

export const NO_ODOMETERS: Odometers = { typedStart: null, typedEnd: null, carStart: null, carEnd: null, carLast: null }

export interface CarOdometer {
  odometer: number | null
  odometerAt: Instant | null
  /** The car's newest report had no odometer. */
  odometerLeftOut: boolean
}

/** The car's figure, if it was given within 10 minutes of `at`. */
export const freshOdometer = (car: CarOdometer | null, at: Instant) =>
  car?.odometerAt && Math.abs(msBetween(car.odometerAt, at)) < CAR_SILENT_MS ? car.odometer : null

export interface MeasuredRental extends RentalTimes, WithOutages {
  status: BookingStatus
  terms: Terms
  unlockedAt: Instant | null
  odometers: Odometers
  odometerInDoubt: boolean
  /** Staff made the rental free, so no figure matters. */
  waived: boolean
}

/**
 * A parked car may give no odometer until its ignition is on. The figure that it then gives is the start, if it has not
 * changed since before the unlock, or if it comes at once and shows the typed one to be too high.
 */
export const lateStartOdometer = (
  { unlockedAt, odometers }: Pick<MeasuredRental, 'unlockedAt' | 'odometers'>,
  car: CarOdometer & { odometerSince: Instant | null },
) => {
  if (odometers.carStart !== null || !unlockedAt || !car.odometerAt || isBefore(car.odometerAt, unlockedAt)) {
    return null
  }
  const fresh = freshOdometer(car, unlockedAt)
  const typedTooHigh = fresh !== null && fresh + SLACK_KM < (odometers.typedStart ?? 0)
  return typedTooHigh || isBefore(car.odometerSince ?? unlockedAt, unlockedAt) ? car.odometer : null
}

const withCarsEnd = (rental: MeasuredRental, figures: Odometers, car: CarOdometer, endedAt: Instant): Odometers => {
  const givenSince = (at: Instant | null) =>
    at && car.odometerAt && isBefore(at, car.odometerAt) ? car.odometer : null
  const latest = freshOdometer(car, endedAt) ?? givenSince(endedAt)
  // Straightening the car in its bay does not change the charge that check-out showed.
  const barelyMoved = latest !== null && figures.carEnd !== null && Math.abs(latest - figures.carEnd) <= SLACK_KM
  const fresh = barelyMoved ? figures.carEnd : latest
  // A tracker that has only just stopped sending the figure has missed whatever the dashboard shows beyond it.
  const fellBehind = car.odometerLeftOut && fresh !== null && (figures.typedEnd ?? fresh) > fresh + SLACK_KM
  const carLast = figures.carStart === null ? givenSince(rental.unlockedAt) : car.odometer
  return { ...figures, carEnd: fellBehind ? null : fresh, carLast }
}

const kmBetween = (start: number | null, end: number | null) => (start === null || end === null ? null : end - start)

/** The pair that is billed, and the distance by the figures that are not. */
const chooseFigures = ({ typedStart, typedEnd, carStart, carEnd, carLast }: Odometers) => {
  // Staff can open a car for a renter who has typed nothing.
  const typed = { kmStart: typedStart ?? carStart, kmEnd: typedEnd }
  if (carStart !== null && carEnd !== null) {
    return { source: 'car', kmStart: carStart, kmEnd: carEnd, otherKm: kmBetween(typed.kmStart, typedEnd) } as const
  }
  const carsEnd = carEnd ?? (typedEnd === null ? null : Math.max(typedEnd, carLast ?? 0))
  return { source: 'typed', ...typed, otherKm: kmBetween(carStart ?? typedStart, carsEnd) } as const
}

export interface Mileage {
  /** The car's own odometer is billed only if it was fresh at both ends. */
  source: 'car' | 'typed'
  kmStart: number | null
  kmEnd: number | null
  /** Null while a figure is missing. */
  kmDriven: number | null
  /** The distance by the figures that are not billed, if that would change the bill. */
  disputedKm: number | null
  /** Why staff must settle the figures before anything is charged. */
  doubt: 'below_start' | 'too_high' | 'contradicted' | null
  /** The last lock will bill exactly `kmDriven`. */
  final: boolean
  odometers: Odometers
}

/**
 * The distance that a rental is billed for, were its car locked now. `typedEnd` is a check-out figure not yet sent.
 * Once the car is handed back, only the recorded figures count.
 */
export const mileage = (
  rental: MeasuredRental,
  car: CarOdometer | null,
  now: Instant,
  typedEnd = rental.odometers.typedEnd,
): Mileage => {
  const endedAt = rental.actualEndAt ?? now
  const recorded = { ...rental.odometers, typedEnd }
  const odometers = car && hasTheCar(rental) ? withCarsEnd(rental, recorded, car, endedAt) : recorded
  const { otherKm, ...billed } = chooseFigures(odometers)
  const { source, kmStart, kmEnd } = billed
  if (kmStart === null || kmEnd === null) {
    return { ...billed, odometers, kmDriven: null, disputedKm: null, doubt: null, final: false }
  }

  const km = kmEnd - kmStart
  const measured = { ...billed, odometers, kmDriven: Math.max(0, km) }
  if (rental.waived) {
    return { ...measured, disputedKm: null, doubt: null, final: true }
  }
  const feeFor = (distance: number) => returnCharge(rental, endedAt, distance).extraKmFee
  const disputedKm = otherKm !== null && feeFor(otherKm) !== feeFor(km) ? otherKm : null
  const unlikely = odometerDoubt({ kmStart, unlockedAt: rental.unlockedAt }, kmEnd, endedAt)
  const carIsBelieved = source === 'car' && km >= 0 && km <= mostPossibleKm(rental, now)
  const contradicted = disputedKm !== null && Math.abs(disputedKm - km) > SLACK_KM
  const doubt = carIsBelieved ? null : (unlikely ?? (contradicted ? 'contradicted' : null))
  // A car that has ever given its odometer may give it again before the last lock.
  const settled = source === 'car' ? rental.actualEndAt !== null : (car?.odometer ?? null) === null
  return { ...measured, disputedKm, doubt, final: settled && !doubt }
}

interface Corrected {
  odometer: number
  fuelPercent: number
  corrections: { odometer: number | null; fuelPercent: number | null }[]
}

/** The figures of an inspection as they stand after its corrections. */
export const correctedReadings = ({ odometer, fuelPercent, corrections }: Corrected) =>
  corrections.reduce<Omit<Corrected, 'corrections'>>(
    (readings, correction) => ({
      odometer: correction.odometer ?? readings.odometer,
      fuelPercent: correction.fuelPercent ?? readings.fuelPercent,
    }),
    { odometer, fuelPercent },
  )
