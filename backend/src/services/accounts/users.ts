import { isStaff, reviewTarget, type CalendarDate } from '@rental/rules'
import type { UserRow } from '../../models/users'
import { getHolidayDates } from '../../queries/holidays'
import { getAccount, type Account } from '../../queries/users'
import type { Context } from '../dependencies'

type Profile = Omit<UserRow, 'passwordHash'>

export const awaitsReview = ({ status, renewing }: Profile) =>
  status === 'pending' || (status === 'approved' && renewing)

export const toUser = (user: Profile, daysOff: ReadonlySet<CalendarDate>) => ({
  id: user.id,
  email: user.email,
  firstName: user.firstName,
  lastName: user.lastName,
  phone: user.phone,
  birthDate: user.birthDate,
  role: user.role,
  status: user.status,
  rejectReason: user.rejectReason,
  submittedAt: user.submittedAt,
  reviewedAt: user.reviewedAt,
  createdAt: user.createdAt,
  reviewBy: awaitsReview(user) && user.submittedAt ? reviewTarget(user.submittedAt, daysOff) : null,
  licenseExpiry: user.licenseExpiry,
})

/** Reads the holidays only for someone who waits for review. */
export const describeUser = async (context: Context, user: Profile) =>
  toUser(user, awaitsReview(user) ? await getHolidayDates(context) : new Set())

export const toMe = async (context: Context, account: Account) => ({
  card: account.card,
  balanceDue: account.balanceDue,
  ...(await describeUser(context, account)),
})

export const getMe = async (context: Context, userId: string) => toMe(context, await getAccount(context, userId))

/** A suspended agent or fleet manager keeps the role, and loses what it allows. */
export const actsAsStaff = (user: Pick<UserRow, 'role' | 'status'>) => isStaff(user) && user.status !== 'suspended'
