import { SECOND_MS, statusPastDeadline } from '@rental/rules'
import { listWatchedBookings } from '../queries/bookings'
import { carNews } from '../services/bookings/carNews'
import { applyDeadlinesTo } from '../services/rentals/deadlines'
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

export const rentalJobs: Job[] = [
  fetchMissedReplies,
  failTimedOutCommands,
  watchBookings,
  lockOpenCars,
  ...reminderJobs,
]
