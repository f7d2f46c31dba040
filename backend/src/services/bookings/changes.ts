import type { api, OnServer } from '@rental/contract'
import {
  changedTerms,
  changePeriodProblem,
  depositChange,
  hasFreeCancellation,
  isRunningLate,
  MAX_TIMES_LATE,
  mayChange,
  millis,
  ownBookingProblem,
  priceChange,
  timeOutside,
  type SoldBooking,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { ChangeIntent } from '../../models/attempts'
import type { BookingRow } from '../../models/bookings'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { getBooking, replaceBookingExtras, updateBooking } from '../../queries/bookings'
import { replaceSlots } from '../../queries/slots'
import type { Account } from '../../queries/users'
import { conflict } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { changeEmail } from '../emails/bookingEmails'
import { queueEmail } from '../emails/outbox'
import { stepIdOf, type Proposal } from '../payments/attempts'
import { withdrawHoldAlert } from '../payments/deposits'
import { reconcile } from '../payments/reconcile'
import { idleRentalForUpdate } from '../rentals/rental'
import { withdrawWaitingAlert } from './carNews'
import { depositOf, getPickUp, soldFields } from './creation'
import { getOffer, refuseOwnBooking, refusePeriod, requireAsShown, requireEligible, type OrderForm } from './offers'
import type { BookingReply } from './replies'

// Like a booking, a change is made in two halves. The first only reserves what is added, so the booking stays as it
// was, with its slot and its deposit, until the second half has the money.

const cannotChange = () => conflict('wrong_state', { message: t('bookings.cannotChange') })

const basisOf = (booking: SoldBooking & { stationId: string }) => {
  const { carId, stationId, protectionPlanId, startAt, endAt, terms } = booking
  return JSON.stringify([carId, stationId, protectionPlanId, millis(startAt), millis(endAt), terms])
}

/** The booking as it would be sold after the change. */
export const getChangeOffer = async (context: Context, booking: BookingReply, order: OrderForm) => {
  const now = context.clock.now()
  if (!mayChange(booking, now)) {
    throw cannotChange()
  }
  refusePeriod(changePeriodProblem(booking, order, now))
  if (isRunningLate(booking, order) && booking.timesLate >= MAX_TIMES_LATE) {
    throw conflict('wrong_state', { message: t('bookings.lateTooOften') })
  }
  const today = await getOffer(context, order, booking.userId, booking)
  const terms = changedTerms(booking, order, today.terms, now)
  const freeCancellationOver = !hasFreeCancellation(booking, now)
  return { offer: { ...today, terms }, quote: priceChange(booking, terms, order), freeCancellationOver }
}

export const proposeChange = async (
  tx: Transaction,
  renter: Account,
  booking: BookingReply,
  order: OnServer<typeof api.change, 'body'>,
): Promise<Proposal> => {
  const { offer, quote, freeCancellationOver } = await getChangeOffer(tx, booking, order)
  const bookingId = booking.id
  const sameCar = order.carId === booking.carId
  const reserves = !sameCar || timeOutside(order, booking).length > 0
  // A debt or another car stops a renter from buying more, and not from giving time up.
  if (reserves || quote.due > 0) {
    requireEligible(renter, order.endAt)
  }
  if (reserves) {
    const others = offer.ownBookings.filter(({ id }) => id !== bookingId)
    refuseOwnBooking(ownBookingProblem(others, order, tx.clock.now()))
  }
  if (offer.missing) {
    throw conflict('car_unavailable')
  }
  requireAsShown(order, quote, offer)
  const { carId, protectionPlanId, startAt, endAt } = order
  // Only the digest shows that the renter knows where their car has been moved to.
  if (sameCar && offer.station.id !== booking.stationId && !order.termsDigest) {
    throw conflict('car_unavailable')
  }

  const { hold } = depositChange(booking, { deposit: quote.deposit, startAt }, tx.clock.now(), tx.settings.holdDays)
  const sale = { carId, stationId: offer.station.id, protectionPlanId, terms: offer.terms }
  const period = { startAt: startAt.toISOString(), endAt: endAt.toISOString() }
  return {
    intent: { purpose: 'change', bookingId, basis: basisOf(booking), freeCancellationOver, ...sale, ...period },
    steps: [
      { kind: 'hold', amount: hold === 'now' ? quote.deposit : 0, bookingId },
      { kind: 'charge', amount: Math.max(0, quote.due), bookingId },
    ],
    reservation: reserves ? { carId, ...period, except: sameCar ? booking : undefined } : undefined,
  }
}

/** Answers the deposit's fields, or none if it stays as it is. */
const switchDeposit = async (tx: Transaction, booking: BookingRow, intent: ChangeIntent, holdId: string | null) => {
  const wanted = { deposit: intent.terms.plan.deposit, startAt: intent.startAt }
  if (!holdId && depositChange(booking, wanted, tx.clock.now(), tx.settings.holdDays).hold === 'same') {
    return {}
  }
  await withdrawHoldAlert(tx, booking)
  return depositOf(tx, intent, holdId)
}

/** The renter has chosen this car and time afresh, so nothing that went wrong before excuses them. */
const NO_EXCUSE = { excused: false, unlockFailed: false, carReplaced: false, seatsBooked: null, toldProblem: null }

/** Answers the movements that it wrote: any refund, and the release of a hold that is no longer wanted. */
export const confirmChange = async (tx: Transaction, attempt: Attempt, intent: ChangeIntent) => {
  const { booking } = await idleRentalForUpdate(tx, await getBooking(tx, intent.bookingId))
  // It was asked for in time, so it is judged by the deadline that it brings and not by the old one.
  if (!mayChange({ ...booking, ...intent, ...NO_EXCUSE }, tx.clock.now())) {
    throw cannotChange()
  }
  if (basisOf(booking) !== intent.basis) {
    throw conflict('wrong_state', { message: t('bookings.alteredMeanwhile') })
  }
  const pickUp = await getPickUp(tx, attempt, intent)

  const quote = priceChange(booking, intent.terms, intent)
  const changed = await updateBooking(tx, booking, {
    ...soldFields(intent),
    quotedTotal: quote.total,
    paymentId: booking.paymentId ?? stepIdOf(attempt, 'charge'),
    freeCancellationOver: intent.freeCancellationOver,
    timesLate: booking.timesLate + Number(isRunningLate(booking, intent)),
    ...(await switchDeposit(tx, booking, intent, stepIdOf(attempt, 'hold'))),
    ...NO_EXCUSE,
  })
  await replaceBookingExtras(tx, booking.id, quote.extras)
  await replaceSlots(tx, changed, attempt.id)
  await withdrawWaitingAlert(tx, booking)
  await setAttemptState(tx, attempt, 'succeeded')
  // A second tap changes nothing, and is no news.
  if (basisOf(changed) !== intent.basis) {
    await queueEmail(tx, attempt.userId, changeEmail(changed, pickUp, quote.due, tx.clock.now()))
  }
  return (await reconcile(tx, changed)).written
}
