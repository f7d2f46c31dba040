import { isOverdue, statusPastDeadline, type BookingState, type RentalState } from './bookingState'
import { deferredHoldAt, type DepositState } from './deposit'
import { lengthProblem, periodProblem } from './eligibility'
import { DEFERRED_HOLD_LEAD_MS, HOUR_MS, NO_SHOW_MS } from './limits'
import { movedDeadline, type WithOutages } from './outages'
import { priceRental, type Terms } from './pricing'
import { hasFreeCancellation } from './settlement'
import { addMs, isBefore, msBetween, type Instant, type Period } from './time'

export const RUNNING_LATE_MS = HOUR_MS
export const MAX_TIMES_LATE = 2

/** Two bookings of one car that are nearer than this should be one. */
export const MIN_OWN_GAP_MS = HOUR_MS

interface Choice {
  carId: string
  protectionPlanId: string
}

/** A booking as it was sold, or last changed. */
export interface SoldBooking extends Period, Choice, WithOutages {
  terms: Terms
  quotedTotal: number
  freeCancellationOver: boolean
}

export const mayChange = (booking: BookingState, now: Instant) =>
  booking.status === 'confirmed' && !booking.checkInStartedAt && !statusPastDeadline(booking, now)

/** A start that is kept may be near or past, but not so long past that the renter, no longer excused, is a no-show. */
export const changePeriodProblem = (booking: Period & WithOutages, times: Period, now: Instant) => {
  const noShow = movedDeadline(addMs(times.startAt, NO_SHOW_MS), booking.outages)
  if (msBetween(booking.startAt, times.startAt) !== 0 || !isBefore(now, noShow)) {
    return periodProblem(times, now)
  }
  return lengthProblem(times) ?? (isBefore(now, times.endAt) ? null : ({ field: 'endAt', code: 'end_passed' } as const))
}

/**
 * What is kept stays at the rates that it was sold with, and the rest is as in `today`, which also gives the extras'
 * quantities. Once free cancellation is over, the price cannot fall below what was paid.
 */
export const changedTerms = (booking: SoldBooking, choice: Choice, today: Terms, now: Instant): Terms => {
  const sold = booking.terms
  const { rates, laterRates } = choice.carId === booking.carId ? sold : today
  return {
    rates,
    plan: choice.protectionPlanId === booking.protectionPlanId ? sold.plan : today.plan,
    extras: today.extras.map((extra) => ({
      ...(sold.extras.find(({ extraId }) => extraId === extra.extraId) ?? extra),
      qty: extra.qty,
    })),
    ...(laterRates && { laterRates }),
    ...(sold.claimPrices && { claimPrices: sold.claimPrices }),
    ...(!hasFreeCancellation(booking, now) && { minSubtotal: priceRental(sold, booking).subtotal }),
  }
}

/** `terms` are from `changedTerms`. `due` is to be paid, or refunded when negative. */
export const priceChange = ({ quotedTotal }: Pick<SoldBooking, 'quotedTotal'>, terms: Terms, times: Period) => {
  const quote = priceRental(terms, times)
  return { ...quote, due: quote.total - quotedTotal }
}

export type DepositChange = { hold: 'none' | 'same' | 'now' } | { hold: 'later'; at: Date }

/** What a change does about the deposit. Unless it is the `same`, any hold that there was is released. */
export const depositChange = (
  booking: { startAt: Instant; terms: Terms; depositState: DepositState },
  { deposit, startAt }: { deposit: number; startAt: Instant },
  now: Instant,
  holdDays: number,
): DepositChange => {
  const later = { hold: 'later', at: addMs(startAt, -DEFERRED_HOLD_LEAD_MS) } as const
  if (deposit === 0) {
    return { hold: 'none' }
  }
  if (deferredHoldAt(startAt, now, holdDays)) {
    return later
  }
  if (deposit !== booking.terms.plan.deposit) {
    return { hold: 'now' }
  }
  if (booking.depositState !== 'scheduled') {
    return { hold: 'same' }
  }
  if (isBefore(startAt, booking.startAt)) {
    return { hold: 'now' }
  }
  return isBefore(now, later.at) ? later : { hold: 'same' }
}

/** Whether a change is "I'm running late": the same car until the same end, from an hour later. */
export const isRunningLate = (booking: Period & { carId: string }, order: Period & { carId: string }) =>
  order.carId === booking.carId &&
  msBetween(booking.startAt, order.startAt) === RUNNING_LATE_MS &&
  msBetween(booking.endAt, order.endAt) === 0

/** The change that "I'm running late" makes, or null if it is not on offer. An excused renter has no need of it. */
export const runningLate = (booking: SoldBooking & BookingState & { timesLate: number }, now: Instant) => {
  const order = {
    carId: booking.carId,
    protectionPlanId: booking.protectionPlanId,
    extras: booking.terms.extras.map(({ extraId, qty }) => ({ extraId, qty })),
    startAt: addMs(booking.startAt, RUNNING_LATE_MS).toISOString(),
    endAt: new Date(booking.endAt).toISOString(),
  }
  const usedUp = booking.timesLate >= MAX_TIMES_LATE
  if (usedUp || booking.excused || !mayChange(booking, now) || periodProblem(order, now)) {
    return null
  }
  return { order, quote: priceChange(booking, changedTerms(booking, order, booking.terms, now), order) }
}

/** The parts of `period` that lie before and after `other`. */
export const timeOutside = (period: Period, other: Period): Period[] =>
  [
    { startAt: period.startAt, endAt: isBefore(other.startAt, period.endAt) ? other.startAt : period.endAt },
    { startAt: isBefore(period.startAt, other.endAt) ? other.endAt : period.startAt, endAt: period.endAt },
  ].filter(({ startAt, endAt }) => isBefore(startAt, endAt))

/** Negative if they overlap. */
const gapMs = (one: Period, other: Period) =>
  Math.max(msBetween(one.endAt, other.startAt), msBetween(other.endAt, one.startAt))

/** One driver, one car: which of a renter's other open bookings stands in the way of an order, and why. */
export const ownBookingProblem = <Own extends Period & RentalState & { carId: string }>(
  others: Own[],
  order: Period & { carId: string },
  now: Instant,
) => {
  const first = <Why extends string>(why: Why, inTheWay: (other: Own) => boolean) => {
    const booking = others.find(inTheWay)
    return booking ? { why, booking } : null
  }
  return (
    first('overdue', (other) => isOverdue(other, now)) ??
    first('overlap', (other) => gapMs(other, order) < 0) ??
    first('adjoins', (other) => other.carId === order.carId && gapMs(other, order) < MIN_OWN_GAP_MS)
  )
}
