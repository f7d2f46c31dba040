import { and, eq, gt } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { resetCodes } from '../models/users'
import { hasRows } from '../utils/rows'

/** Replaces the user's last code. */
export const saveResetCode = async ({ db }: DbScope, code: typeof resetCodes.$inferInsert) => {
  await db.insert(resetCodes).values(code).onConflictDoUpdate({ target: resetCodes.userId, set: code })
}

/** False if the user has no such code, or it has expired. */
export const spendResetCode = async ({ db }: DbScope, userId: string, digest: string, now: Date) => {
  const matches = and(eq(resetCodes.userId, userId), eq(resetCodes.digest, digest), gt(resetCodes.expiresAt, now))
  return hasRows(await db.delete(resetCodes).where(matches).returning())
}
