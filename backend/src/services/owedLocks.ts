import { and, eq, lte, not, or, sql } from 'drizzle-orm'
import { bookings } from '../models/bookings'
import { owedLocks } from '../models/rentals'
import type { Context, Transaction } from './dependencies'

type Debt = Pick<typeof owedLocks.$inferInsert, 'carId' | 'bookingId' | 'onClosing'>

const insertDebt = ({ db, clock }: Transaction, debt: Debt) =>
  db.insert(owedLocks).values({ ...debt, dueAt: clock.steady() })

export const oweLock = async (tx: Transaction, debt: Debt) => {
  await insertDebt(tx, debt).onConflictDoUpdate({
    target: owedLocks.carId,
    set: { ...debt, dueAt: tx.clock.steady(), tries: 0 },
  })
}

export const oweLockUnlessOwed = async (tx: Transaction, debt: Debt) => {
  await insertDebt(tx, debt).onConflictDoNothing()
}

export const forgetOwedLock = async ({ db }: Transaction, carId: string) => {
  await db.delete(owedLocks).where(eq(owedLocks.carId, carId))
}

const bookingStillOpen = sql`exists (
  select from ${bookings} waiting
  where waiting.id = ${owedLocks}.booking_id and waiting.car_id = ${owedLocks}.car_id and waiting.status in ('confirmed', 'active')
)`

export const locksDue = ({ db, clock }: Context, carId?: string) =>
  db
    .select()
    .from(owedLocks)
    .where(
      and(
        carId === undefined ? undefined : eq(owedLocks.carId, carId),
        lte(owedLocks.dueAt, clock.steady()),
        or(not(owedLocks.onClosing), not(bookingStillOpen)),
      ),
    )
