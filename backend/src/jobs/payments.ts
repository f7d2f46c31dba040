import { isBefore } from '@rental/rules'
import { and, asc, lte } from 'drizzle-orm'
import { attemptIsOpen, attempts } from '../models/attempts'
import { bookings } from '../models/bookings'
import { lockBooking } from '../services/bookingChanges'
import { isUnderWay, lapseAttempt, lockAttempt } from '../services/money/attempts'
import { holdDeposit } from '../services/money/bookingMoney'
import { settleDue } from '../services/money/settling'
import { sweep, type Job } from './job'

const BATCH = 100

const lapseClaims: Job = {
  name: 'lapse claims',
  everyMs: 500,
  async run(deps) {
    const lapsed = await deps.db
      .select({ id: attempts.id })
      .from(attempts)
      .where(and(attemptIsOpen, lte(attempts.lapsesAt, deps.clock.now())))
      .limit(BATCH)
    return sweep(deps, lapsed, ({ id }) =>
      deps.transaction(async (tx) => {
        const attempt = await lockAttempt(tx, id)
        return attempt !== undefined && isUnderWay(attempt) && lapseAttempt(tx, attempt)
      }),
    )
  },
}

const holdDeposits: Job = {
  name: 'hold deposits',
  everyMs: 1000,
  async run(deps) {
    const now = deps.clock.now()
    const due = await deps.db
      .select({ id: bookings.id })
      .from(bookings)
      .where(lte(bookings.depositDueAt, now))
      .orderBy(asc(bookings.depositDueAt))
      .limit(BATCH)
    return sweep(deps, due, ({ id }) =>
      deps.transaction(async (tx) => {
        const booking = await lockBooking(tx, id)
        return booking.depositDueAt !== null && !isBefore(now, booking.depositDueAt) && holdDeposit(tx, booking)
      }),
    )
  },
}

const settleMovements: Job = { name: 'settle movements', everyMs: 250, run: (deps) => settleDue(deps) }

export const paymentJobs = [lapseClaims, holdDeposits, settleMovements]
