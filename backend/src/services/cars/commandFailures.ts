import { hasTheCar, hasTimedOut } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { CarRow } from '../../models/cars'
import type { CommandRow } from '../../models/commands'
import { bookingForUpdate, updateBooking } from '../../queries/bookings'
import { listCommandsOfBooking, updateCommand } from '../../queries/commands'
import { saveOwedLock, saveOwedLockIfNone } from '../../queries/owedLocks'
import type { Context, Dependencies, Transaction } from '../dependencies'
import { alertStaff, withdrawAlert } from '../office/alerts'
import { carStateForUpdate, type CarState } from './state'

const FAILURES_BEFORE_ALERT = 2
const ALERT_KIND = 'unlock_failed'

/** The first of the booking's commands to fail since the car last answered, once enough have failed to tell staff. */
const firstOfRepeatedFailures = async (context: Context, { carId, bookingId }: CommandRow) => {
  const newestFirst = await listCommandsOfBooking(context, bookingId, carId)
  const lastAck = newestFirst.findIndex(({ state }) => state === 'acked')
  const sinceLastAck = lastAck < 0 ? newestFirst : newestFirst.slice(0, lastAck)
  const failures = sinceLastAck.filter(({ state }) => state === 'failed')
  return failures.length >= FAILURES_BEFORE_ALERT ? failures.at(-1) : undefined
}

const handleFailedUnlock = async (tx: Transaction, car: CarRow, { bookingId, mayArrive }: CommandRow) => {
  const booking = bookingId === null ? null : await bookingForUpdate(tx, bookingId)
  if (booking?.status === 'confirmed') {
    await updateBooking(tx, booking, { excused: true, unlockFailed: true })
  }
  // The doors may have opened with only the reply lost.
  if (mayArrive || !car.locked) {
    const owed = { carId: car.id, bookingId, onClosing: true, dueAt: tx.clock.steady() }
    // Only a renter who has the car can put off a lock that is owed already.
    await (booking && hasTheCar(booking) ? saveOwedLock(tx, owed) : saveOwedLockIfNone(tx, owed))
  }
}

/** Fails the car's command if its 20 seconds are up, and answers the car's state as it then is. */
export const failTimedOutCommand = async (tx: Transaction, state: CarState): Promise<CarState> => {
  const { car, commandInFlight: command } = state
  if (!command || !hasTimedOut(command.sentAt, tx.clock.now())) {
    return state
  }
  await updateCommand(tx, command.id, { state: 'failed' })
  if (command.action === 'unlock') {
    await handleFailedUnlock(tx, car, command)
  }
  const firstFailure = await firstOfRepeatedFailures(tx, command)
  if (firstFailure) {
    const why = command.outcome ?? t('rentals.alerts.noReply')
    const message = t(`rentals.alerts.failed.${command.action}`, { plate: car.plate, why })
    await alertStaff(tx, {
      kind: ALERT_KIND,
      subject: firstFailure.id,
      message,
      bookingId: command.bookingId,
      carId: car.id,
    })
  }
  return { ...state, commandInFlight: null }
}

/** The same, in a transaction of its own. */
export const failTimedOutCommandOf = (deps: Dependencies, carId: string) =>
  deps.transaction(async (tx) => failTimedOutCommand(tx, await carStateForUpdate(tx, carId)))

/** Call before the command is marked as answered. */
export const withdrawFailureAlert = async (tx: Transaction, command: CommandRow) => {
  const firstFailure = await firstOfRepeatedFailures(tx, command)
  if (firstFailure) {
    await withdrawAlert(tx, { kind: ALERT_KIND, subject: firstFailure.id })
  }
}
