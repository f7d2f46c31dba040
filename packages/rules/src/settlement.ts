import { FREE_CANCELLATION_MS, LATE_SURCHARGE_PERCENT } from './limits'
import { percentOf, rateWithVat, taxed, type Totals } from './money'
import { basePrice, priceRental, startedHours, type Rates, type Terms } from './pricing'
import { addMs, isBefore, type Instant, type Period } from './time'

/** What a late cancellation or a no-show costs. */
export const oneHourFee = (rates: Rates): Totals => taxed(basePrice(rates, 1))

export const freeCancellationUntil = (startAt: Instant) => addMs(startAt, -FREE_CANCELLATION_MS)

interface Cancellable {
  startAt: Instant
  terms: Terms
  quotedTotal: number
  excused: boolean
}

export const cancellationOutcome = (booking: Cancellable, now: Instant) => {
  const free = booking.excused || !isBefore(freeCancellationUntil(booking.startAt), now)
  const kept = free ? 0 : oneHourFee(booking.terms.rates).total
  return { kept, refund: booking.quotedTotal - kept }
}

const lateFee = (rates: Rates, lateHours: number) =>
  percentOf(rates.hourlyRate * lateHours, 100 + LATE_SURCHARGE_PERCENT)

export const lateRateWithVat = (rates: Rates) =>
  rateWithVat(Math.ceil((rates.hourlyRate * (100 + LATE_SURCHARGE_PERCENT)) / 100))

export interface ReturnCharge extends Totals {
  lateHours: number
  lateFee: number
  extraKm: number
  extraKmFee: number
}

/** What is owed at check-out, on top of what was paid. */
export const returnCharge = (
  booking: Period & { terms: Terms },
  returnedAt: Instant,
  kmDriven: number,
): ReturnCharge => {
  const { rates } = booking.terms
  const lateHours = startedHours(booking.endAt, returnedAt)
  const extraKm = Math.max(0, kmDriven - priceRental(booking.terms, booking).kmAllowed)
  const fees = { lateFee: lateFee(rates, lateHours), extraKmFee: extraKm * rates.extraKmRate }
  return { lateHours, extraKm, ...fees, ...taxed(fees.lateFee + fees.extraKmFee) }
}
