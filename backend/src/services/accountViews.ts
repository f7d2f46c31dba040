import { reviewTarget, type CalendarDate } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { preparedWrite } from '../gateways/preparedWrite'
import { holidays } from '../models/catalog'
import { users, type UserRow } from '../models/users'
import { found } from '../utils/refusal'
import type { Context, Transaction } from './dependencies'
import { accountColumns, startSession, type Account } from './sessions'

type Profile = Omit<UserRow, 'passwordHash'>

const allHolidays = prepared('all_holidays', (db) => db.select({ date: holidays.date }).from(holidays))

export const holidayDates = async (context: Context) =>
  new Set((await allHolidays(context)).map((holiday) => holiday.date))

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
  toUser(user, awaitsReview(user) ? await holidayDates(context) : new Set())

export const toMe = async (context: Context, account: Account) => ({
  card: account.card,
  balanceDue: account.balanceDue,
  ...(await describeUser(context, account)),
})

const accountById = prepared('account_by_id', (db) =>
  db
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('id'))),
)

export const readAccount = async (context: Context, id: string) => found(await accountById(context, { id }))

export const readMe = async (context: Context, userId: string) => toMe(context, await readAccount(context, userId))

const lockedUser = prepared('locked_user_row', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .for('no key update'),
)

/** Every change to an account starts here, so that two changes never interleave. */
export const lockUser = async (tx: Transaction, id: string) => found(await lockedUser(tx, { id }))

const updateUser = preparedWrite('update_user', users, (db, changes) =>
  db
    .update(users)
    .set(changes)
    .where(eq(users.id, sql.placeholder('id')))
    .returning(accountColumns),
)

export const changeUser = async (context: Context, id: string, changes: Partial<UserRow>) =>
  found(await updateUser(context, changes, { id }))

/** What a phone is given when it signs in. */
export const openSession = async (context: Context, userId: string) => ({
  token: await startSession(context, userId),
  user: await readMe(context, userId),
})
