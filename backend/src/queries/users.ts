import type { ClaimSummary, SavedCard } from '@rental/contract'
import { isStaff, USER_ROLES } from '@rental/rules'
import { eq, inArray, sql, type SQLWrapper } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { jsonObject } from '../db/json'
import { prepared, type Placeholders } from '../db/prepared'
import { bookings } from '../models/bookings'
import { claims, isUnpaidSql } from '../models/claims'
import { users, type UserRow } from '../models/users'
import { first, found, hasRows } from '../utils/rows'

/** The SQL twin of `fullName`. */
export const fullNameSql = sql<string | null>`${users}.first_name || ' ' || ${users}.last_name`

export const fullNameOf = (userId: SQLWrapper | string | null) =>
  sql`(select ${fullNameSql} from ${users} where ${users.id} = ${userId})`

/** What the use cases know of a user. It has no secret: neither the password's hash nor the processor's token. */
export const profileFields = {
  id: users.id,
  email: users.email,
  emailConfirmed: users.emailConfirmed,
  firstName: users.firstName,
  lastName: users.lastName,
  phone: users.phone,
  birthDate: users.birthDate,
  role: users.role,
  status: users.status,
  rejectReason: users.rejectReason,
  submittedAt: users.submittedAt,
  reviewBy: users.reviewBy,
  reviewedAt: users.reviewedAt,
  renewing: users.renewing,
  licenseExpiry: users.licenseExpiry,
  createdAt: users.createdAt,
}

const unpaidClaims = sql`from ${claims} unpaid where unpaid.user_id = ${users}.id and ${isUnpaidSql}`

export const accountFields = {
  ...profileFields,
  pendingEmail: users.pendingEmail,
  validatedName: users.validatedName,
  card: users.card,
  balanceDue: sql<number>`(
    select coalesce(sum(owing.balance_due), 0) from ${bookings} owing
    where owing.user_id = ${users}.id and owing.balance_due > 0
  ) + (select coalesce(sum(unpaid.amount) filter (where unpaid.state = 'due'), 0) ${unpaidClaims})`,
  unpaidClaims: sql<ClaimSummary[]>`to_json(array(
    select json_build_object('id', id, 'bookingId', booking_id, 'kind', kind, 'amount', amount, 'state', state)
    ${unpaidClaims} order by seq
  ))`,
}

// Every signed-in request reads an account, and one JSON value is read faster than a column for each field.
const account = jsonObject(accountFields)

export const getAccount = async ({ db }: DbScope, id: string) =>
  found(await db.select({ account }).from(users).where(eq(users.id, id))).account

export type Profile = Pick<Account, keyof typeof profileFields>
export type Account = Awaited<ReturnType<typeof getAccount>>

export const findUserByEmail = async ({ db }: DbScope, email: string) =>
  first(await db.select().from(users).where(eq(users.email, email)))

export const findUserByEmailForUpdate = async ({ db }: TransactionScope, email: string) =>
  first(await db.select().from(users).where(eq(users.email, email)).for('no key update'))

export const fleetManagersForUpdate = ({ db }: TransactionScope) =>
  db.select().from(users).where(eq(users.role, 'fleet')).orderBy(users.id).for('no key update')

const selectForUpdate = prepared('user_for_update', (db, { id }: Placeholders<{ id: string }>) =>
  db.select().from(users).where(eq(users.id, id)).for('no key update'),
)

/** Every change to an account starts here, so that two changes never interleave. */
export const userForUpdate = async (tx: TransactionScope, id: string) => found(await selectForUpdate(tx, { id }))

export const findUserForUpdate = async (tx: TransactionScope, id: string) => first(await selectForUpdate(tx, { id }))

/** The processor's token for the user's saved card. */
export const findCardToken = async ({ db }: DbScope, id: string) => {
  const [user] = await db.select({ token: users.paymentCustomerId }).from(users).where(eq(users.id, id))
  return user?.token ?? undefined
}

export const isStaffSql = inArray(
  users.role,
  USER_ROLES.filter((role) => isStaff({ role })),
)

export const listStaff = ({ db }: DbScope) => db.select({ id: users.id }).from(users).where(isStaffSql)

/** False if the email is taken. */
export const insertUser = async ({ db }: DbScope, user: typeof users.$inferInsert) =>
  hasRows(await db.insert(users).values(user).onConflictDoNothing().returning({ id: users.id }))

/** An account that has the email already gets only `changes`. Answers the account's id. */
export const upsertUser = async ({ db }: DbScope, user: typeof users.$inferInsert, changes: Partial<UserRow>) => {
  const saved = await db
    .insert(users)
    .values({ ...user, ...changes })
    .onConflictDoUpdate({ target: users.email, set: changes })
    .returning({ id: users.id })
  return found(saved).id
}

/** Answers the account as changed. */
export const updateUser = async ({ db }: DbScope, id: string, changes: Partial<UserRow>) => {
  const changed = await db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id))
    .returning({ account })
  return found(changed).account
}

export const saveCard = prepared(
  'save_card',
  (db, args: Placeholders<{ userId: string; card: SavedCard | null; token: string | null }>) =>
    db.update(users).set({ card: args.card, paymentCustomerId: args.token }).where(eq(users.id, args.userId)),
)

export const deleteUser = async ({ db }: DbScope, id: string) => {
  await db.delete(users).where(eq(users.id, id))
}
