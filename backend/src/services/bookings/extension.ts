import {
  addMs,
  dueBackAt,
  formatInstant,
  isBefore,
  isDriving,
  lengthProblem,
  licenseEndsAt,
  MAX_RENTAL_MS,
  mayExtend,
  ownBookingProblem,
  papersCover,
  papersEndAt,
  priceRental,
  renterProblem,
  type Instant,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { bookingForUpdate, saveBookingExtras, updateBooking, type OwnBooking } from '../../queries/bookings'
import { getPapers } from '../../queries/cars'
import { assignReservation, findNextUse } from '../../queries/slots'
import type { Account } from '../../queries/users'
import { conflict, invalid } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { extensionEmail } from '../emails/bookingEmails'
import { queueEmail } from '../emails/outbox'
import type { Proposal } from '../payments/attempts'
import { refuseOwnBooking, refusePeriod, requireEligible, requireStillLicensed, requireTotal } from './offers'

const cannotExtend = () => conflict('wrong_state', { message: t('payments.cannotExtend') })

/** The price of the whole new length, at the booking's own rates. */
export const priceExtension = ({ clock }: Context, booking: BookingRow, endAt: Date) => {
  if (!mayExtend(booking, clock.now())) {
    throw cannotExtend()
  }
  if (!isBefore(booking.endAt, endAt)) {
    throw invalid({ endAt: t('payments.endNotLater') })
  }
  if (!isBefore(dueBackAt(booking), dueBackAt({ ...booking, endAt }))) {
    throw invalid({ endAt: t('outages.needlessExtension', { time: formatInstant(dueBackAt(booking)) }) })
  }
  const period = { startAt: booking.startAt, endAt }
  refusePeriod(lengthProblem(period))
  return priceRental(booking.terms, period)
}

const otherCars = (ownBookings: OwnBooking[], { carId }: BookingRow) => ownBookings.filter((own) => own.carId !== carId)

/** `latestEndAt` is null if the rental cannot be extended at all. */
export const findExtensionLimit = async (context: Context, renter: Account, booking: BookingRow) => {
  const nextUse = await findNextUse(context, booking)
  const allowed = mayExtend(booking, context.clock.now()) && !renterProblem(renter, booking.endAt)
  if (!nextUse || !allowed || !renter.licenseExpiry) {
    return { latestEndAt: null, limitedBy: 'other' } as const
  }
  const ownLater = otherCars(nextUse.ownBookings, booking).filter((own) => isBefore(booking.endAt, own.endAt))
  const { at, limitedBy } = [
    ...[nextUse.blockedAt, papersEndAt(nextUse)].flatMap((at) => (at ? [{ at, limitedBy: 'other' } as const] : [])),
    ...(nextUse.startAt ? [{ at: nextUse.startAt, limitedBy: 'next_booking' } as const] : []),
    ...ownLater.map((own) => ({ at: new Date(own.startAt), limitedBy: 'own_booking' }) as const),
    { at: licenseEndsAt(renter.licenseExpiry), limitedBy: 'license' } as const,
    { at: addMs(booking.startAt, MAX_RENTAL_MS), limitedBy: 'length' } as const,
  ].reduce((earliest, limit) => (isBefore(limit.at, earliest.at) ? limit : earliest))
  return { latestEndAt: isBefore(booking.endAt, at) ? at : null, limitedBy }
}

/** The car must be in service with its papers, and the renter must have no other for the added time. */
const requireRoom = async (tx: Transaction, booking: BookingRow, endAt: Instant) => {
  const nextUse = await findNextUse(tx, booking)
  if (!nextUse || !papersCover(nextUse, endAt)) {
    throw conflict('car_unavailable')
  }
  const added = { carId: booking.carId, startAt: booking.endAt, endAt }
  refuseOwnBooking(ownBookingProblem(otherCars(nextUse.ownBookings, booking), added, tx.clock.now()))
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
  await requireRoom(tx, booking, endAt)
  return {
    intent: { purpose: 'extension', bookingId: booking.id, endAt: endAt.toISOString() },
    steps: [{ kind: 'charge', amount: quote.total - booking.quotedTotal, bookingId: booking.id }],
    reservation: { carId: booking.carId, startAt: booking.endAt, endAt },
  }
}

/** It was asked for in time, so it stands even if the old end has passed while the bank was asked. */
export const confirmExtension = async (tx: Transaction, attempt: Attempt, bookingId: string, endAt: string) => {
  const booking = await bookingForUpdate(tx, bookingId)
  if (!isDriving(booking) || booking.waived) {
    throw cannotExtend()
  }
  requireStillLicensed(attempt, endAt)
  if (!papersCover(await getPapers(tx, booking.carId), endAt)) {
    throw conflict('car_unavailable')
  }
  const quote = priceRental(booking.terms, { startAt: booking.startAt, endAt })
  await updateBooking(tx, booking, { endAt: new Date(endAt), quotedTotal: quote.total })
  await saveBookingExtras(tx, bookingId, quote.extras)
  await assignReservation(tx, { id: attempt.id, bookingId })
  await setAttemptState(tx, attempt, 'succeeded')
  await queueEmail(tx, attempt.userId, extensionEmail(endAt, quote.total - booking.quotedTotal))
}
