import { isAttemptOpen, isBefore } from '@rental/rules'
import { findAttemptForUpdate, listLapsedAttempts } from '../queries/attempts'
import { bookingForUpdate, listDepositsDue } from '../queries/bookings'
import type { Transaction } from '../services/dependencies'
import { lapseAttempt } from '../services/payments/attempts'
import { holdDeposit } from '../services/payments/deposits'
import { processDueMovements } from '../services/payments/movements'
import { sweep, type Job } from './job'

const BATCH = 100

const lapseIfStillOpen = async (tx: Transaction, id: string) => {
  const attempt = await findAttemptForUpdate(tx, id)
  return attempt !== undefined && isAttemptOpen(attempt) && lapseAttempt(tx, attempt)
}

const lapseReservations: Job = {
  name: 'lapse reservations',
  everyMs: 500,
  async run(deps) {
    const lapsed = await listLapsedAttempts(deps, deps.clock.now(), BATCH)
    return sweep(deps, lapsed, ({ id }) => deps.transaction((tx) => lapseIfStillOpen(tx, id)))
  },
}

const holdIfStillDue = async (tx: Transaction, id: string, now: Date) => {
  const booking = await bookingForUpdate(tx, id)
  const due = booking.depositDueAt !== null && !isBefore(now, booking.depositDueAt)
  return due && holdDeposit(tx, booking)
}

const holdDeposits: Job = {
  name: 'hold deposits',
  everyMs: 1000,
  async run(deps) {
    const now = deps.clock.now()
    const due = await listDepositsDue(deps, now, BATCH)
    return sweep(deps, due, ({ id }) => deps.transaction((tx) => holdIfStillDue(tx, id, now)))
  },
}

const settleMovements: Job = { name: 'settle movements', everyMs: 250, run: (deps) => processDueMovements(deps) }

export const paymentJobs = [lapseReservations, holdDeposits, settleMovements]
