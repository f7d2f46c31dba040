import { addMs, MINUTE_MS } from '@rental/rules'
import { eq } from 'drizzle-orm'
import { owedLocks } from '../models/rentals'
import { lockCar } from './carScene'
import { dispatchCommand, recordCommand } from './commands'
import type { Dependencies, Transaction } from './dependencies'
import { forgetOwedLock, locksDue } from './owedLocks'

// A minute longer each time, so for 45 minutes. Staff are told at the second failure.
const MOST_TRIES = 10

const openOwedLock = async (tx: Transaction, carId: string) => {
  const { car, inFlight } = await lockCar(tx, carId)
  const [owed] = await locksDue(tx, carId)
  if (!owed || inFlight) {
    return null
  }
  const tries = owed.tries + 1
  await (tries === MOST_TRIES
    ? forgetOwedLock(tx, carId)
    : tx.db
        .update(owedLocks)
        .set({ tries, dueAt: addMs(tx.clock.steady(), tries * MINUTE_MS) })
        .where(eq(owedLocks.carId, carId)))
  return recordCommand(tx, car, { bookingId: owed.bookingId, action: 'lock', automatic: true })
}

/** Answers whether a lock went out. */
export const sendOwedLock = async (deps: Dependencies, carId: string) => {
  const command = await deps.transaction((tx) => openOwedLock(tx, carId))
  if (command) {
    await dispatchCommand(deps, command)
  }
  return command !== null
}
