import {
  addMs,
  isBefore,
  isDriving,
  lengthProblem,
  licenseEndsAt,
  MAX_RENTAL_MS,
  mayExtend,
  millis,
  priceRental,
  renterProblem,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { bookingForUpdate, saveBookingExtras, updateBooking } from '../../queries/bookings'
import { assignReservation, findNextUse } from '../../queries/slots'
import type { Account } from '../../queries/users'
import { conflict, invalid } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { extensionEmail } from '../emails/bookingEmails'
import { queueEmail } from '../emails/outbox'
import type { Proposal } from '../payments/attempts'
import { refusePeriod, requireEligible, requireStillLicensed, requireTotal } from './offers'

const cannotExtend = () => conflict('wrong_state', { message: t('payments.cannotExtend') })

/** The price of the whole new length, at the booking's own rates. */
export const priceExtension = ({ clock }: Context, booking: BookingRow, endAt: Date) => {
  if (!mayExtend(booking, clock.now())) {
    throw cannotExtend()
  }
  if (!isBefore(booking.endAt, endAt)) {
    throw invalid({ endAt: t('payments.endNotLater') })
  }
  const period = { startAt: booking.startAt, endAt }
  refusePeriod(lengthProblem(period))
  return priceRental(booking.terms, period)
}

/** Null if the rental cannot be extended at all. */
export const findLatestEnd = async (context: Context, renter: Account, booking: BookingRow) => {
  const nextUse = await findNextUse(context, booking)
  const allowed = mayExtend(booking, context.clock.now()) && !renterProblem(renter, booking.endAt)
  if (!nextUse || !allowed || !renter.licenseExpiry) {
    return null
  }
  const limits = [addMs(booking.startAt, MAX_RENTAL_MS), licenseEndsAt(renter.licenseExpiry), nextUse.startAt]
  const latest = new Date(Math.min(...limits.filter((limit) => limit !== null).map(millis)))
  return isBefore(booking.endAt, latest) ? latest : null
}

export const proposeExtension = async (
  tx: Transaction,
  renter: Account,
  booking: BookingRow,
  { endAt, expectedTotal }: { endAt: Date; expectedTotal: number },
): Promise<Proposal> => {
  const quote = priceExtension(tx, booking, endAt)
  requireEligible(renter, endAt)
  requireTotal(quote.total, expectedTotal, { quote, terms: booking.terms })
  if (!(await findNextUse(tx, booking))) {
    throw conflict('car_unavailable')
  }
  return {
    intent: { purpose: 'extension', bookingId: booking.id, endAt: endAt.toISOString() },
    steps: [{ kind: 'charge', amount: quote.total - booking.quotedTotal, bookingId: booking.id }],
    reservation: { carId: booking.carId, startAt: booking.endAt, endAt },
  }
}

/** It was asked for in time, so it stands even if the old end has passed while the bank was asked. */
export const confirmExtension = async (tx: Transaction, attempt: Attempt, bookingId: string, endAt: string) => {
  const booking = await bookingForUpdate(tx, bookingId)
  if (!isDriving(booking)) {
    throw cannotExtend()
  }
  requireStillLicensed(attempt, endAt)
  const quote = priceRental(booking.terms, { startAt: booking.startAt, endAt })
  await updateBooking(tx, booking, { endAt: new Date(endAt), quotedTotal: quote.total })
  await saveBookingExtras(tx, bookingId, quote.extras)
  await assignReservation(tx, { id: attempt.id, bookingId })
  await setAttemptState(tx, attempt, 'succeeded')
  await queueEmail(tx, attempt.userId, extensionEmail(endAt, quote.total - booking.quotedTotal))
}
