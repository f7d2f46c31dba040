import { mileage, mostPossibleKm, type CarOdometer, type MeasuredRental } from './odometer'
import { returnCharge } from './settlement'
import type { Instant } from './time'

/**
 * What staff's Complete bills, or why it cannot. Staff may replace either figure. They must type the last one unless
 * the car itself vouches for it.
 */
export const staffCompletion = (
  rental: MeasuredRental & { waived: boolean },
  car: CarOdometer | null,
  typed: { kmStart?: number; kmEnd?: number },
  now: Instant,
) => {
  const recorded = mileage(rental, car, now)
  const kmEnd = typed.kmEnd ?? (recorded.source === 'car' && !recorded.doubt ? recorded.kmEnd : null)
  const kmStart = typed.kmStart ?? recorded.kmStart
  if (kmEnd === null && !rental.waived) {
    return { problem: 'missing', km: 0 } as const
  }
  const kmDriven = kmStart === null || kmEnd === null ? 0 : kmEnd - kmStart
  if (kmDriven < 0) {
    return { problem: 'below_start', km: kmStart ?? 0 } as const
  }
  if (kmDriven > mostPossibleKm(rental, now)) {
    return { problem: 'impossible', km: kmDriven } as const
  }
  const charge = returnCharge(rental, rental.actualEndAt ?? now, kmDriven)
  return { problem: null, odometers: recorded.odometers, kmStart, kmEnd, kmDriven, charge }
}
