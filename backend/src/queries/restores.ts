import { and, eq, gt, max, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { ledger, unsettled } from '../models/ledger'
import { outages, waitingReturns } from '../models/outages'
import { users } from '../models/users'
import { found, hasRows } from '../utils/rows'
import { bookingColumns } from './bookings'
import { isOpenSql } from './rules'
import { fullNameSql } from './users'

// deploy/restore.sh leaves an empty schema as its mark, which it can do whichever release made the backup.
const MARK = 'just_restored'

export const hasRestoreMark = async ({ db }: DbScope) =>
  (await db.$count(sql`pg_namespace`, sql`nspname = ${MARK}`)) > 0

/** False if another process has taken it. */
export const takeRestoreMark = async (tx: TransactionScope) => {
  await tx.db.execute(sql`lock table ${outages} in exclusive mode`)
  const marked = await hasRestoreMark(tx)
  await tx.db.execute(sql`drop schema if exists ${sql.identifier(MARK)}`)
  return marked
}

/** Dates a backup that has no heartbeat. */
export const findLastActivity = async ({ db }: DbScope) => {
  const lastPayment = db.select({ at: max(ledger.createdAt) }).from(ledger)
  const at = sql`greatest(${max(cars.reportedAt)}, ${lastPayment})`.mapWith(cars.reportedAt)
  return found(await db.select({ at }).from(cars)).at as Date | null
}

export const predatesRestore = async ({ db }: DbScope, bookingId: string) =>
  hasRows(
    await db
      .select({ id: bookings.id })
      .from(outages)
      .innerJoin(bookings, gt(outages.restoredAt, bookings.createdAt))
      .where(and(eq(outages.cause, 'restore'), eq(bookings.id, bookingId))),
  )

/** Counts each movement as sent once more, so that it is looked up before anything else is done about it. */
export const markUnsettledAsSent = async ({ db }: TransactionScope) => {
  await db.update(unsettled).set({ lease: sql`${unsettled.lease} + 1` })
}

export const listOpenBookingsWithRenters = ({ db }: DbScope) =>
  db
    .select({
      booking: bookingColumns,
      car: { plate: cars.plate, awaySince: cars.awaySince, reportedAt: cars.reportedAt },
      renter: { name: fullNameSql, phone: users.phone },
    })
    .from(bookings)
    .innerJoin(cars, eq(cars.id, bookings.carId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(isOpenSql)
    .orderBy(bookings.startAt, bookings.id)

export const insertWaitingReturn = async ({ db }: TransactionScope, bookingId: string) => {
  await db.insert(waitingReturns).values({ bookingId })
}

export const listWaitingReturns = ({ db }: DbScope) =>
  db
    .select({ id: bookings.id, carId: bookings.carId })
    .from(waitingReturns)
    .innerJoin(bookings, eq(bookings.id, waitingReturns.bookingId))

export const deleteWaitingReturn = async ({ db }: TransactionScope, bookingId: string) => {
  await db.delete(waitingReturns).where(eq(waitingReturns.bookingId, bookingId))
}
