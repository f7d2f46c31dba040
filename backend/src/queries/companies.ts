import type { Company } from '@rental/contract'
import { eq } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { companies } from '../models/invoices'
import { first } from '../utils/rows'

export const findCompany = async ({ db }: DbScope, userId: string) =>
  first(await db.select().from(companies).where(eq(companies.userId, userId)))?.details ?? null

export const replaceCompany = async ({ db }: TransactionScope, userId: string, details: Company | null) => {
  await db.delete(companies).where(eq(companies.userId, userId))
  if (details) {
    await db.insert(companies).values({ userId, details })
  }
}
