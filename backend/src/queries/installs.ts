import { and, desc, eq, inArray } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { installs } from '../models/installs'

export const hasInstall = async ({ db }: DbScope, userId: string, digest: string) =>
  (await db.$count(installs, and(eq(installs.userId, userId), eq(installs.digest, digest)))) > 0

export const countInstalls = ({ db }: DbScope, userId: string) => db.$count(installs, eq(installs.userId, userId))

/** Leaves the user's `keep` newest. */
export const saveInstall = async ({ db }: TransactionScope, userId: string, digest: string, keep: number) => {
  const ofUser = eq(installs.userId, userId)
  await db.insert(installs).values({ userId, digest }).onConflictDoNothing()
  const old = db
    .select({ digest: installs.digest })
    .from(installs)
    .where(ofUser)
    .orderBy(desc(installs.seq))
    .offset(keep)
  await db.delete(installs).where(and(ofUser, inArray(installs.digest, old)))
}

export const deleteInstalls = async ({ db }: DbScope, userId: string) => {
  await db.delete(installs).where(eq(installs.userId, userId))
}
