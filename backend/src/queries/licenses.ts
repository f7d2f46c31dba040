import { guyanaDate, licenseReminderDate } from '@rental/rules'
import { and, eq, inArray, isNotNull, ne, not, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { bareLicenseNumber, identityDocuments, suspendedLicenses } from '../models/submissions'
import { users } from '../models/users'

const bareNumber = bareLicenseNumber(identityDocuments.licenseNumber).mapWith(String)

/** Every licence number that the user has sent, in the spelling in which numbers are compared. */
export const listLicenseNumbers = async ({ db }: DbScope, userId: string) => {
  const rows = await db
    .selectDistinct({ number: bareNumber })
    .from(identityDocuments)
    .where(and(eq(identityDocuments.userId, userId), isNotNull(identityDocuments.licenseNumber)))
  return rows.map((row) => row.number)
}

/** The statuses of the other accounts that have sent any of these numbers. */
export const listOtherHolders = ({ db }: DbScope, bareNumbers: string[], userId: string) =>
  db
    .selectDistinct({ status: users.status })
    .from(identityDocuments)
    .innerJoin(users, eq(users.id, identityDocuments.userId))
    .where(and(inArray(bareNumber, bareNumbers), ne(users.id, userId)))

export const insertSuspendedLicense = async ({ db }: DbScope, digest: string) => {
  await db.insert(suspendedLicenses).values({ digest }).onConflictDoNothing()
}

export const hasSuspendedLicense = async ({ db }: DbScope, digests: string[]) =>
  (await db.$count(suspendedLicenses, inArray(suspendedLicenses.digest, digests))) > 0

/** The SQL twin of `licenseExpiresSoon`. */
export const licenseExpiresSoonSql = (now: Date) =>
  sql`${users.licenseExpiry} between ${guyanaDate(now)} and ${licenseReminderDate(now)}`

const needsReminder = (now: Date) =>
  and(
    eq(users.status, 'approved'),
    not(users.renewing),
    licenseExpiresSoonSql(now),
    sql`${users.remindedOfExpiry} is distinct from ${users.licenseExpiry}`,
  )

export const listLicenseRemindersDue = ({ db }: DbScope, now: Date, take: number) =>
  db.select({ id: users.id }).from(users).where(needsReminder(now)).limit(take)

/** Answers the expiry date, or nothing if the reminder is no longer due. */
export const markLicenseReminded = async ({ db }: TransactionScope, userId: string, now: Date) => {
  const [reminded] = await db
    .update(users)
    .set({ remindedOfExpiry: users.licenseExpiry })
    .where(and(eq(users.id, userId), needsReminder(now)))
    .returning({ licenseExpiry: users.licenseExpiry })
  return reminded?.licenseExpiry
}
