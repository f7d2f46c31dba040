import { addMs, isBefore, MINUTE_MS } from '@rental/rules'
import { desc, eq } from 'drizzle-orm'
import { lockCommands, owedLocks } from '../models/rentals'
import { lockCar } from './carScene'
import { dispatchCommand, recordCommand } from './commands'
import type { Context, Dependencies, Transaction } from './dependencies'

// A minute longer each time, so for nearly an hour. Staff are told at the second failure.
const MOST_TRIES = 10
const COMMANDS_REMEMBERED = 20

export const recentCommands = ({ db }: Context, carId: string) =>
  db.select().from(lockCommands).where(eq(lockCommands.carId, carId)).orderBy(desc(lockCommands.seq)).limit(COMMANDS_REMEMBERED)

export const oweLock = async (tx: Transaction, carId: string, bookingId: string | null) => {
  const owed = { bookingId, precaution: false, dueAt: tx.clock.steady(), tries: 0 }
  await tx.db.insert(owedLocks).values({ carId, ...owed }).onConflictDoUpdate({ target: owedLocks.carId, set: owed })
}

export const forgetOwedLock = async (tx: Transaction, carId: string) => {
  await tx.db.delete(owedLocks).where(eq(owedLocks.carId, carId))
}

const openOwedLock = async (tx: Transaction, carId: string) => {
  const { car, holder, inFlight } = await lockCar(tx, carId)
  const [owed] = await tx.db.select().from(owedLocks).where(eq(owedLocks.carId, carId))
  if (!owed || inFlight || isBefore(tx.clock.steady(), owed.dueAt)) {
    return null
  }
  const [lastAsked] = await recentCommands(tx, carId)
  if (owed.tries >= MOST_TRIES || (holder && lastAsked?.action === 'unlock')) {
    await forgetOwedLock(tx, carId)
    return null
  }
  const tries = owed.tries + 1
  await tx.db.update(owedLocks).set({ tries, dueAt: addMs(tx.clock.steady(), tries * MINUTE_MS) }).where(eq(owedLocks.carId, carId))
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
