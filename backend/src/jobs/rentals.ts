import { addMs, CHECK_IN_OPENS_MS, statusPastDeadline, SECOND_MS } from '@rental/rules'
import { and, eq, lte, sql } from 'drizzle-orm'
import { t } from '../lang/i18n'
import { bookings } from '../models/bookings'
import { cars } from '../models/catalog'
import { alertStaff } from '../services/alerts'
import { catchUp } from '../services/arrivals'
import { lockScene } from '../services/carScene'
import type { Transaction } from '../services/dependencies'
import { completeRental } from '../services/returns'
import { failTimedOutCommands, fetchMissedReplies, lockOpenCars } from './commands'
import { sweep, type Job } from './job'
import { reminderJobs } from './reminders'

const catchUpWithStarts: Job = {
  name: 'excuse renters and close no-shows',
  everyMs: SECOND_MS / 2,
  async run(deps) {
    const now = deps.clock.now()
    const { id, carId, status, startAt, endAt, checkInStartedAt, excused } = bookings
    const carReady = sql<boolean>`not exists (select from ${bookings} other where other.car_id = ${bookings}.car_id and other.status = 'active')
      and not (select own.in_maintenance from ${cars} own where own.id = ${bookings}.car_id)`
    const started = await deps.db
      .select({ id, carId, status, startAt, endAt, checkInStartedAt, excused, carReady })
      .from(bookings)
      .where(and(eq(status, 'confirmed'), lte(startAt, now)))
    return sweep(
      deps,
      started.filter((booking) => statusPastDeadline(booking, now) || !(booking.carReady || booking.excused)),
      (booking) => catchUp(deps, booking),
    )
  },
}

const waiveDoubtfulKm = async (tx: Transaction, seen: { id: string; carId: string }) => {
  const { car, booking, inFlight } = await lockScene(tx, seen)
  if (booking.status !== 'active' || !booking.odometerInDoubt || inFlight) {
    return false
  }
  await alertStaff(tx, {
    kind: 'odometer_waived',
    subject: booking.id,
    message: t('rentals.alerts.odometerWaived', { plate: car.plate }),
    bookingId: booking.id,
  })
  await completeRental(tx, booking, booking.kmStart)
  return true
}

/** A figure that staff have not confirmed is never charged, and must not keep a returned car from its next renter either. */
const freeCarsHeldByDoubt: Job = {
  name: 'free cars held by a doubtful odometer',
  everyMs: SECOND_MS,
  async run(deps) {
    const due = await deps.db
      .select({ id: bookings.id, carId: bookings.carId })
      .from(bookings)
      .where(
        and(
          eq(bookings.status, 'active'),
          eq(bookings.odometerInDoubt, true),
          sql`${bookings.carId} in (
        select next.car_id from ${bookings} next where next.status = 'confirmed' and next.start_at <= ${addMs(deps.clock.now(), CHECK_IN_OPENS_MS).toISOString()}
      )`,
        ),
      )
    return sweep(deps, due, (booking) => deps.transaction((tx) => waiveDoubtfulKm(tx, booking)))
  },
}

export const rentalJobs: Job[] = [
  fetchMissedReplies,
  failTimedOutCommands,
  freeCarsHeldByDoubt,
  catchUpWithStarts,
  lockOpenCars,
  ...reminderJobs,
]
