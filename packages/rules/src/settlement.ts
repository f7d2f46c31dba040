import { FREE_CANCELLATION_MS, LATE_SURCHARGE_PERCENT } from './limits'
import { percentOf, rateWithVat, taxed, type Totals } from './money'
import { movedDeadline, type WithOutages } from './outages'
import { basePrice, priceRental, startedHours, type Rates, type Terms } from './pricing'
import { addMs, isBefore, type Instant, type Period } from './time'

/** What a late cancellation or a no-show costs. */
export const oneHourFee = (rates: Rates): Totals => taxed(basePrice(rates, 1))

export const freeCancellationUntil = (startAt: Instant, outages?: WithOutages['outages']) =>
  movedDeadline(addMs(startAt, -FREE_CANCELLATION_MS), outages)

export interface Refundable extends WithOutages {
  startAt: Instant
  /** It had ended when the booking was changed, so a later start does not bring it back. */
  freeCancellationOver?: boolean
}

export const hasFreeCancellation = ({ startAt, freeCancellationOver, outages }: Refundable, now: Instant) =>
  !freeCancellationOver && !isBefore(freeCancellationUntil(startAt, outages), now)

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

/** When the late clock starts: the booking's end, unless an outage has moved it. */
export const dueBackAt = ({ endAt, outages }: { endAt: Instant } & WithOutages) => movedDeadline(endAt, outages)

/** When the car was due and when it came back, if the difference is charged for. */
export const lateReturnOf = <At extends Instant>(
  booking: { endAt: At; actualEndAt: At | null; waived: boolean } & WithOutages,
) =>
  booking.actualEndAt && isBefore(dueBackAt(booking), booking.actualEndAt) && !booking.waived
    ? { dueAt: dueBackAt(booking), returnedAt: booking.actualEndAt }
    : undefined

export interface ReturnCharge extends Totals {
  lateHours: number
  lateFee: number
  extraKm: number
  extraKmFee: number
}

/** What is owed at check-out, on top of what was paid. Nothing, on a rental that staff made free. */
export const returnCharge = (
  booking: Period & WithOutages & { terms: Terms; waived?: boolean },
  returnedAt: Instant,
  kmDriven: number,
): ReturnCharge => {
  const { rates } = booking.terms
  const lateHours = booking.waived ? 0 : startedHours(dueBackAt(booking), returnedAt)
  const extraKm = booking.waived ? 0 : Math.max(0, kmDriven - priceRental(booking.terms, booking).kmAllowed)
  const fees = { lateFee: lateFee(rates, lateHours), extraKmFee: extraKm * rates.extraKmRate }
  return { lateHours, extraKm, ...fees, ...taxed(fees.lateFee + fees.extraKmFee) }
}
