import { FREE_CANCELLATION_MS, LATE_SURCHARGE_PERCENT } from './limits'
import { percentOf, rateWithVat, taxed, type Totals } from './money'
import { basePrice, priceRental, startedHours, type Rates, type Terms } from './pricing'
import { addMs, isBefore, type Instant, type Period } from './time'

/** What a late cancellation or a no-show costs. */
export const oneHourFee = (rates: Rates): Totals => taxed(basePrice(rates, 1))

export const freeCancellationUntil = (startAt: Instant) => addMs(startAt, -FREE_CANCELLATION_MS)

interface Refundable {
  startAt: Instant
  /** It had ended when the booking was changed, so a later start does not bring it back. */
  freeCancellationOver?: boolean
}

export const hasFreeCancellation = ({ startAt, freeCancellationOver }: Refundable, now: Instant) =>
  !freeCancellationOver && !isBefore(freeCancellationUntil(startAt), now)

interface Cancellable extends Refundable {
  terms: Terms
  quotedTotal: number
  excused: boolean
}

export const cancellationOutcome = (booking: Cancellable, now: Instant) => {
  const kept = booking.excused || hasFreeCancellation(booking, now) ? 0 : oneHourFee(booking.terms.rates).total
  return { kept, refund: booking.quotedTotal - kept }
}

const lateFee = (rates: Rates, lateHours: number) =>
  percentOf(rates.hourlyRate * lateHours, 100 + LATE_SURCHARGE_PERCENT)

export const lateRateWithVat = (rates: Rates) =>
  rateWithVat(Math.ceil((rates.hourlyRate * (100 + LATE_SURCHARGE_PERCENT)) / 100))

/** When the car was due and when it came back, if the difference is charged for. */
export const lateReturnOf = <At extends Instant>(booking: { endAt: At; actualEndAt: At | null; waived: boolean }) =>
  booking.actualEndAt && isBefore(booking.endAt, booking.actualEndAt) && !booking.waived
    ? { dueAt: booking.endAt, returnedAt: booking.actualEndAt }
    : undefined

export interface ReturnCharge extends Totals {
  lateHours: number
  lateFee: number
  extraKm: number
  extraKmFee: number
}

/** What is owed at check-out, on top of what was paid. Nothing, on a rental that staff made free. */
export const returnCharge = (
  booking: Period & { terms: Terms; waived?: boolean },
  returnedAt: Instant,
  kmDriven: number,
): ReturnCharge => {
  const { rates } = booking.terms
  const lateHours = booking.waived ? 0 : startedHours(booking.endAt, returnedAt)
  const extraKm = booking.waived ? 0 : Math.max(0, kmDriven - priceRental(booking.terms, booking).kmAllowed)
  const fees = { lateFee: lateFee(rates, lateHours), extraKmFee: extraKm * rates.extraKmRate }
  return { lateHours, extraKm, ...fees, ...taxed(fees.lateFee + fees.extraKmFee) }
}
