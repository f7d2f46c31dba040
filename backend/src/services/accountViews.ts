import { reviewTarget } from '@rental/rules'
import { eq } from 'drizzle-orm'
import { holidays } from '../models/catalog'
import { users } from '../models/users'
import { found } from '../utils/refusal'
import type { Context } from './dependencies'
import { accountColumns, type Account } from './sessions'

export const holidayDates = async ({ db }: Context) => new Set((await db.select().from(holidays)).map((holiday) => holiday.date))

export const toMe = async (context: Context, account: Account) => ({
  id: account.id,
  email: account.email,
  firstName: account.firstName,
  lastName: account.lastName,
  phone: account.phone,
  birthDate: account.birthDate,
  role: account.role,
  status: account.status,
  rejectReason: account.rejectReason,
  submittedAt: account.submittedAt,
  reviewedAt: account.reviewedAt,
  createdAt: account.createdAt,
  reviewBy: account.status === 'pending' && account.submittedAt ? reviewTarget(account.submittedAt, await holidayDates(context)) : null,
  licenseExpiry: account.licenseExpiry,
  card: account.card,
  balanceDue: account.balanceDue,
})

export const readMe = async (context: Context, userId: string) =>
  toMe(context, found(await context.db.select(accountColumns).from(users).where(eq(users.id, userId))))
