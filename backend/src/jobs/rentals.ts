import { addMs, CHECK_IN_OPENS_MS, SECOND_MS, statusPastDeadline } from '@rental/rules'
import { t } from '../lang/i18n'
import { listDoubtfulReturns, listWatchedBookings, type BookingRef } from '../queries/bookings'
import { carNews } from '../services/bookings/carNews'
import type { Transaction } from '../services/dependencies'
import { alertStaff } from '../services/office/alerts'
import { applyDeadlinesTo } from '../services/rentals/deadlines'
import { rentalForUpdate } from '../services/rentals/rental'
import { completeRental } from '../services/rentals/returns'
import { failTimedOutCommands, fetchMissedReplies, lockOpenCars } from './commands'
import { sweep, type Job } from './job'
import { reminderJobs } from './reminders'

const watchBookings: Job = {
  name: 'tell renters of their cars, and close no-shows',
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const now = deps.clock.now()
    const watched = await listWatchedBookings(deps, now)
    const due = watched.filter((booking) => carNews(booking, booking, now) ?? statusPastDeadline(booking, now))
    return sweep(deps, due, (booking) => applyDeadlinesTo(deps, booking))
  },
}

const waiveDoubtfulKm = async (tx: Transaction, ref: BookingRef) => {
  const { car, booking, commandInFlight } = await rentalForUpdate(tx, ref)
  if (booking.status !== 'active' || !booking.odometerInDoubt || commandInFlight) {
    return false
  }
  const message = t('rentals.alerts.odometerWaived', { plate: car.plate })
  await alertStaff(tx, { kind: 'odometer_waived', subject: booking.id, message, bookingId: booking.id })
  await completeRental(tx, booking, booking.kmStart)
  return true
}

/** A figure that staff have not confirmed is never charged, and must not keep a returned car from its next renter. */
const completeDoubtfulReturns: Job = {
  name: 'free cars held by a doubtful odometer',
  everyMs: SECOND_MS,
  async run(deps) {
    const due = await listDoubtfulReturns(deps, addMs(deps.clock.now(), CHECK_IN_OPENS_MS))
    return sweep(deps, due, (booking) => deps.transaction((tx) => waiveDoubtfulKm(tx, booking)))
  },
}

export const rentalJobs: Job[] = [
  fetchMissedReplies,
  failTimedOutCommands,
  completeDoubtfulReturns,
  watchBookings,
  lockOpenCars,
  ...reminderJobs,
]
