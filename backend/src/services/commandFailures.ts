import { and, desc, eq, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { t } from '../lang/i18n'
import type { CarRow } from '../models/catalog'
import { lockCommands, type CommandRow } from '../models/rentals'
import { alertStaff, withdrawAlert } from './alerts'
import { changeBooking, lockBooking } from './bookingChanges'
import type { Context, Transaction } from './dependencies'
import { oweLock, oweLockUnlessOwed } from './owedLocks'

const FAILURES_BEFORE_ALERT = 2
const ALERT_KIND = 'unlock_failed'

const commandsAtCar = prepared('commands_at_car', (db) =>
  db
    .select({ id: lockCommands.id, state: lockCommands.state })
    .from(lockCommands)
    .where(
      and(eq(lockCommands.bookingId, sql.placeholder('bookingId')), eq(lockCommands.carId, sql.placeholder('carId'))),
    )
    .orderBy(desc(lockCommands.seq)),
)

/** The first of the booking's commands to fail since the car last answered, once enough have failed to tell staff. */
const firstOfRepeatedFailures = async (context: Context, { carId, bookingId }: CommandRow) => {
  const newestFirst = await commandsAtCar(context, { bookingId, carId })
  const lastAck = newestFirst.findIndex(({ state }) => state === 'acked')
  const failures = newestFirst.slice(0, lastAck < 0 ? undefined : lastAck).filter(({ state }) => state === 'failed')
  return failures.length >= FAILURES_BEFORE_ALERT ? failures.at(-1) : undefined
}

const followFailedUnlock = async (tx: Transaction, car: CarRow, { bookingId, mayArrive }: CommandRow) => {
  const booking = bookingId === null ? null : await lockBooking(tx, bookingId)
  if (booking?.status === 'confirmed') {
    await changeBooking(tx, booking, { excused: true })
  }
  // The doors may have opened with only the reply lost. Only a renter who has the car can call off a lock that is owed already.
  if (mayArrive || !car.locked) {
    await (booking?.status === 'active' ? oweLock : oweLockUnlessOwed)(tx, {
      carId: car.id,
      bookingId,
      onClosing: true,
    })
  }
}

/** For a command of a locked car whose time is up. */
export const failCommand = async (tx: Transaction, car: CarRow, command: CommandRow) => {
  await tx.db.update(lockCommands).set({ state: 'failed' }).where(eq(lockCommands.id, command.id))
  if (command.action === 'unlock') {
    await followFailedUnlock(tx, car, command)
  }
  const first = await firstOfRepeatedFailures(tx, command)
  if (first) {
    const message = t(`rentals.alerts.failed.${command.action}`, {
      plate: car.plate,
      why: command.outcome ?? t('rentals.alerts.noReply'),
    })
    await alertStaff(tx, { kind: ALERT_KIND, subject: first.id, message, bookingId: command.bookingId })
  }
}

/** Call before the command is marked as answered. */
export const withdrawFailureAlert = async (tx: Transaction, command: CommandRow) => {
  const first = await firstOfRepeatedFailures(tx, command)
  if (first) {
    await withdrawAlert(tx, { kind: ALERT_KIND, subject: first.id })
  }
}
