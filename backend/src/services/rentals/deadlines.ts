import { checkInStateProblem, isBefore, isCarBack, isOverdue, statusPastDeadline } from '@rental/rules'
import { t } from '../../lang/i18n'
import { updateBooking, type BookingRef } from '../../queries/bookings'
import { closeBooking } from '../bookings/closing'
import type { Dependencies, Transaction } from '../dependencies'
import { pushToRenter, rentalPush } from '../emails/outbox'
import { alertStaff } from '../office/alerts'
import { hasOwnCommandInFlight, rentalForUpdate, withCarBack, type Rental } from './rental'

/** Whether a renter who is asking for the car is turned away through no fault of theirs. */
const isTurnedAway = (rental: Omit<Rental, 'station'>, now: Date) => {
  const { booking, activeBooking } = rental
  const problem = checkInStateProblem(withCarBack(rental), now)
  if (problem) {
    return problem.code === 'car_not_back' && activeBooking !== null && isOverdue(activeBooking, now)
  }
  const readyToUnlock = booking.checkedInAt !== null && !isBefore(now, booking.startAt)
  return readyToUnlock && booking.depositState === 'scheduled'
}

const excuseIfLetDown = async (tx: Transaction, rental: Omit<Rental, 'station'>, renterPresent: boolean) => {
  const { booking, activeBooking, car } = rental
  const now = tx.clock.now()
  const started = !isBefore(now, booking.startAt)
  const excuse = () => updateBooking(tx, booking, { excused: true })
  if (booking.excused) {
    return booking
  }
  if (started && !isCarBack(booking, activeBooking)) {
    const message = t('rentals.alerts.renterWaiting', { plate: car.plate })
    await pushToRenter(tx, booking, rentalPush('notBack'))
    await alertStaff(tx, { kind: 'next_renter_at_risk', subject: booking.id, message, bookingId: booking.id })
    return excuse()
  }
  if (started && car.inMaintenance) {
    await pushToRenter(tx, booking, rentalPush('offTheRoad'))
    return excuse()
  }
  return renterPresent && isTurnedAway(rental, now) ? excuse() : booking
}

/** Excuses a renter whom we let down, and closes a confirmed booking past its deadline. Answers the booking. */
export const applyDeadlines = async (
  tx: Transaction,
  rental: Omit<Rental, 'station'>,
  { renterPresent = false } = {},
) => {
  if (rental.booking.status !== 'confirmed') {
    return rental.booking
  }
  const booking = await excuseIfLetDown(tx, rental, renterPresent)
  const status = statusPastDeadline(booking, tx.clock.now())
  // An unlock in flight decides: its ack starts the rental, and its failure excuses the renter.
  if (!status || hasOwnCommandInFlight(rental)) {
    return booking
  }
  if (status === 'no_show') {
    return closeBooking(tx, booking, { status })
  }
  return closeBooking(tx, booking, { status, fee: false, why: t('rentals.neverStarted') })
}

/**
 * The same in a transaction of its own, which stands even if the request that follows is refused. Answers whether
 * anything changed. Any refund is left to its job, so a slow processor holds up neither a renter nor the next no-show.
 */
export const applyDeadlinesTo = (deps: Dependencies, ref: BookingRef, options?: { renterPresent: boolean }) =>
  deps.transaction(async (tx) => {
    const rental = await rentalForUpdate(tx, ref)
    return (await applyDeadlines(tx, rental, options)) !== rental.booking
  })
