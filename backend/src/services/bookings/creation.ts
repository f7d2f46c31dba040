import type { api, OnServer } from '@rental/contract'
import {
  addMs,
  DEFERRED_HOLD_LEAD_MS,
  deferredHoldAt,
  ownBookingProblem,
  periodProblem,
  priceRental,
} from '@rental/rules'
import { pipelined } from '../../db/pipelined'
import type { BookingIntent, ChangeIntent } from '../../models/attempts'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { availabilityArgs } from '../../queries/availability'
import { insertBooking, saveBookingExtras, type NewBooking } from '../../queries/bookings'
import { findPickUp } from '../../queries/offers'
import { assignReservation } from '../../queries/slots'
import type { Account } from '../../queries/users'
import { newId } from '../../utils/ids'
import { conflict } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { confirmationEmail } from '../emails/bookingEmails'
import { queueEmail } from '../emails/outbox'
import { currentPage } from '../pages/texts'
import { stepIdOf, type Proposal } from '../payments/attempts'
import { heldDeposit } from '../payments/deposits'
import {
  getOffer,
  refuseOwnBooking,
  refusePeriod,
  requireAsShown,
  requireEligible,
  requireStillLicensed,
} from './offers'

// A booking is made in two halves, with the payment between them. The second may run in a job, after a crash.

/** Release 0.1.0's app, which sends a time limit and no digest, names no charge for fuel, cleaning or fines. */
const isFromFirstApp = ({ validUntil, termsDigest }: OnServer<typeof api.book, 'body'>) => validUntil && !termsDigest

/** Checks and prices an order, and says what to reserve and take for it. */
export const proposeBooking = async (
  tx: Transaction,
  renter: Account,
  order: OnServer<typeof api.book, 'body'>,
): Promise<Proposal> => {
  const { carId, protectionPlanId, startAt, endAt } = order
  const now = tx.clock.now()
  refusePeriod(periodProblem(order, now))
  requireEligible(renter, endAt)
  const offer = await getOffer(tx, order, renter.id)
  // A renter has one reservation at a time, so none of their bookings can grow while the bank is asked.
  refuseOwnBooking(ownBookingProblem(offer.ownBookings, order, now))
  if (offer.missing) {
    throw conflict('car_unavailable')
  }
  const terms = isFromFirstApp(order) ? { ...offer.terms, claimPrices: undefined } : offer.terms
  const quote = priceRental(terms, order)
  requireAsShown(order, quote, offer)

  const stationId = offer.station.id
  const bookingId = newId()
  const period = { startAt: startAt.toISOString(), endAt: endAt.toISOString() }
  const termsVersion = currentPage(tx, 'terms').version
  const depositNow = deferredHoldAt(startAt, now, tx.settings.holdDays) ? 0 : quote.deposit
  return {
    intent: { purpose: 'booking', bookingId, carId, stationId, protectionPlanId, terms, termsVersion, ...period },
    steps: [
      { kind: 'hold', amount: depositNow, bookingId },
      { kind: 'charge', amount: quote.total, bookingId },
    ],
    reservation: { carId, startAt, endAt },
  }
}

type Sale = BookingIntent | ChangeIntent

export const soldFields = ({ carId, stationId, protectionPlanId, startAt, endAt, terms }: Sale) => ({
  carId,
  stationId,
  protectionPlanId,
  startAt: new Date(startAt),
  endAt: new Date(endAt),
  terms,
})

export const depositOf = (tx: Transaction, { terms, startAt }: Sale, depositHoldId: string | null) => {
  if (depositHoldId) {
    return heldDeposit(tx, depositHoldId)
  }
  return terms.plan.deposit > 0
    ? ({ depositHoldId, depositState: 'scheduled', depositDueAt: addMs(startAt, -DEFERRED_HOLD_LEAD_MS) } as const)
    : ({ depositHoldId, depositState: 'none', depositDueAt: null } as const)
}

/** Checks again, as staff may have changed the renter or the car while the bank was asked. */
export const getPickUp = async (tx: Transaction, attempt: Attempt, sale: Sale) => {
  if (attempt.userStatus !== 'approved') {
    throw conflict('not_approved')
  }
  requireStillLicensed(attempt, sale.endAt)
  const { carId, stationId } = sale
  const availability = availabilityArgs(sale, tx.clock.now())
  const pickUp = await findPickUp(tx, { carId, stationId, ...availability })
  if (!pickUp) {
    throw conflict('car_unavailable')
  }
  return pickUp
}

/** Turns a paid reservation into a booking. */
export const confirmBooking = async (tx: Transaction, attempt: Attempt, intent: BookingIntent) => {
  const pickUp = await getPickUp(tx, attempt, intent)
  const quote = priceRental(intent.terms, intent)
  const booking: NewBooking = {
    id: intent.bookingId,
    userId: attempt.userId,
    ...soldFields(intent),
    termsVersion: intent.termsVersion ?? null,
    createdAt: tx.clock.now(),
    quotedTotal: quote.total,
    paymentId: stepIdOf(attempt, 'charge'),
    ...depositOf(tx, intent, stepIdOf(attempt, 'hold')),
  }
  const email = confirmationEmail(booking, pickUp, booking.createdAt)
  await pipelined(
    insertBooking(tx, booking),
    saveBookingExtras(tx, booking.id, quote.extras),
    assignReservation(tx, { id: attempt.id, bookingId: booking.id }),
    setAttemptState(tx, attempt, 'succeeded'),
    queueEmail(tx, attempt.userId, email),
  )
}
