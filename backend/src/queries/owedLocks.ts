import { and, eq, lte, not, or, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { bookings } from '../models/bookings'
import { owedLocks } from '../models/commands'
import { isOpenSql } from './rules'

export type OwedLock = Pick<typeof owedLocks.$inferInsert, 'carId' | 'bookingId' | 'onClosing' | 'dueAt'>

/** Replaces any lock that the car is owed already. */
export const saveOwedLock = async ({ db }: DbScope, owed: OwedLock) => {
  await db
    .insert(owedLocks)
    .values(owed)
    .onConflictDoUpdate({ target: owedLocks.carId, set: { ...owed, tries: 0 } })
}

export const saveOwedLockIfNone = async ({ db }: DbScope, owed: OwedLock) => {
  await db.insert(owedLocks).values(owed).onConflictDoNothing()
}

export const postponeOwedLock = async ({ db }: DbScope, carId: string, next: { tries: number; dueAt: Date }) => {
  await db.update(owedLocks).set(next).where(eq(owedLocks.carId, carId))
}

export const deleteOwedLock = async ({ db }: DbScope, carId: string) => {
  await db.delete(owedLocks).where(eq(owedLocks.carId, carId))
}

const bookingStillOpen = sql`exists (
  select from ${bookings}
  where ${bookings.id} = ${owedLocks.bookingId} and ${bookings.carId} = ${owedLocks.carId} and ${isOpenSql}
    and not ${bookings.odometerInDoubt}
)`

/** Of one car, or of all. */
export const listLocksDue = ({ db }: DbScope, now: Date, carId?: string) =>
  db
    .select()
    .from(owedLocks)
    .where(
      and(
        carId === undefined ? undefined : eq(owedLocks.carId, carId),
        lte(owedLocks.dueAt, now),
        or(not(owedLocks.onClosing), not(bookingStillOpen)),
      ),
    )
