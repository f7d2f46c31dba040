import { eq, inArray, lte } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { throttles } from '../models/throttles'
import { first, found } from '../utils/rows'

export const findThrottle = async ({ db }: DbScope, id: string) =>
  first(await db.select().from(throttles).where(eq(throttles.id, id)))

/** Makes the row if there is none, and keeps it until `expiresAt`. */
export const throttleForUpdate = async ({ db }: TransactionScope, id: string, expiresAt: Date) =>
  found(
    await db
      .insert(throttles)
      .values({ id, expiries: [], expiresAt })
      .onConflictDoUpdate({ target: throttles.id, set: { expiresAt } })
      .returning(),
  )

export const updateThrottle = async ({ db }: TransactionScope, id: string, expiries: number[]) => {
  await db.update(throttles).set({ expiries }).where(eq(throttles.id, id))
}

export const deleteThrottles = async ({ db }: DbScope, ids: string[]) => {
  await db.delete(throttles).where(inArray(throttles.id, ids))
}

export const deleteExpiredThrottles = async ({ db }: DbScope, now: Date) => {
  await db.delete(throttles).where(lte(throttles.expiresAt, now))
}
