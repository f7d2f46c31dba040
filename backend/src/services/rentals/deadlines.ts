import { checkInOpensAt, isBefore, statusPastDeadline } from '@rental/rules'
import { t } from '../../lang/i18n'
import { updateBooking, type BookingRef } from '../../queries/bookings'
import { getStation } from '../../queries/stations'
import { tellCarNews } from '../bookings/carNews'
import { closeBooking } from '../bookings/closing'
import type { Dependencies, Transaction } from '../dependencies'
import { bookingAtCar, findRentalForUpdate, hasOwnCommandInFlight, type Rental } from './rental'

/** For a renter who is asking for the car. One who is turned away through our fault stays excused. */
const noteTurnedAway = async (tx: Transaction, rental: Rental) => {
  const { booking } = rental
  const now = tx.clock.now()
  if (isBefore(now, checkInOpensAt(booking.startAt)) || statusPastDeadline(booking, now)) {
    return booking
  }
  const { carBack, carProblem } = bookingAtCar(rental, now)
  const readyToUnlock = booking.checkedInAt !== null && !isBefore(now, booking.startAt)
  if (carProblem || (readyToUnlock && booking.depositState === 'scheduled')) {
    return updateBooking(tx, booking, { excused: true })
  }
  // The refusal says that the car is not back, so they are told when it is.
  return carBack ? booking : updateBooking(tx, booking, { toldProblem: 'not_back' })
}

/** Tells and excuses a renter whom we let down, and closes a confirmed booking past its deadline. */
const bringUpToDate = async (tx: Transaction, rental: Rental, { renterPresent = false } = {}) => {
  if (rental.booking.status !== 'confirmed') {
    return rental.booking
  }
  const told = await tellCarNews(tx, rental)
  const booking = renterPresent ? await noteTurnedAway(tx, { ...rental, booking: told }) : told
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

/** Closes a confirmed booking that is past its deadline, as the job may not have run yet. Answers the booking. */
export const applyDeadlines = async (tx: Transaction, rental: Omit<Rental, 'station'>) =>
  statusPastDeadline(rental.booking, tx.clock.now())
    ? bringUpToDate(tx, { ...rental, station: await getStation(tx, rental.booking.stationId) })
    : rental.booking

/**
 * All of it in a transaction of its own, which stands even if the request that follows is refused. Answers whether
 * anything changed. Any refund is left to its job, so a slow processor holds up neither a renter nor the next no-show.
 */
export const applyDeadlinesTo = (deps: Dependencies, ref: BookingRef, options?: { renterPresent: boolean }) =>
  deps.transaction(async (tx) => {
    const rental = await findRentalForUpdate(tx, ref)
    return rental !== null && (await bringUpToDate(tx, rental, options)) !== rental.booking
  })
