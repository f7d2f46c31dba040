import { addMs, MINUTE_MS } from '@rental/rules'
import { deleteOwedLock, listLocksDue, postponeOwedLock } from '../../queries/owedLocks'
import type { Dependencies, Transaction } from '../dependencies'
import { failTimedOutCommand } from './commandFailures'
import { dispatchCommand, recordCommand } from './commands'
import { carStateForUpdate } from './state'

// A minute longer each time, so for 45 minutes. Staff are told at the second failure.
const MOST_TRIES = 10

const recordOwedLock = async (tx: Transaction, carId: string) => {
  const { car, commandInFlight } = await failTimedOutCommand(tx, await carStateForUpdate(tx, carId))
  const [owed] = await listLocksDue(tx, tx.clock.steady(), carId)
  if (!owed || commandInFlight) {
    return null
  }
  const tries = owed.tries + 1
  if (tries === MOST_TRIES) {
    await deleteOwedLock(tx, carId)
  } else {
    await postponeOwedLock(tx, carId, { tries, dueAt: addMs(tx.clock.steady(), tries * MINUTE_MS) })
  }
  return recordCommand(tx, car, { bookingId: owed.bookingId, action: 'lock', automatic: true })
}

/** Locks a car that is open with nobody meant to have it. Answers whether a command went out. */
export const sendOwedLock = async (deps: Dependencies, carId: string) => {
  const command = await deps.transaction((tx) => recordOwedLock(tx, carId))
  if (command) {
    await dispatchCommand(deps, command)
  }
  return command !== null
}
