import { eq } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { emailCodes, resetCodes } from '../models/codes'
import { first } from '../utils/rows'

/** Replaces the user's last code. */
export const saveResetCode = async ({ db }: DbScope, code: typeof resetCodes.$inferInsert) => {
  await db.insert(resetCodes).values(code).onConflictDoUpdate({ target: resetCodes.userId, set: code })
}

export const findResetCode = async ({ db }: DbScope, userId: string) =>
  first(await db.select().from(resetCodes).where(eq(resetCodes.userId, userId)))

export const deleteResetCode = async ({ db }: DbScope, userId: string) => {
  await db.delete(resetCodes).where(eq(resetCodes.userId, userId))
}

/** Replaces the user's last code. */
export const saveEmailCode = async ({ db }: DbScope, code: typeof emailCodes.$inferInsert) => {
  await db.insert(emailCodes).values(code).onConflictDoUpdate({ target: emailCodes.userId, set: code })
}

export const findEmailCode = async ({ db }: DbScope, userId: string) =>
  first(await db.select().from(emailCodes).where(eq(emailCodes.userId, userId)))
