import { addMs, GUYANA_OFFSET_MINUTES, MAX_LEAD_MS } from '@rental/rules'
import { and, count, eq, gt, gte, isNotNull, isNull, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { claims } from '../models/claims'
import { invoices, type InvoiceRow } from '../models/invoices'
import { stations } from '../models/stations'
import { users } from '../models/users'
import { found } from '../utils/rows'
import { lastedUntil } from './bookingSearch'
import { isInvoiceOfSale } from './invoices'
import { fullNameSql } from './users'

export interface Month {
  startAt: Date
  endAt: Date
}

const issuedIn = ({ startAt, endAt }: Month) => and(gte(invoices.issuedAt, startAt), lt(invoices.issuedAt, endAt))

const issuedOn = sql<string>`to_char(
  ${invoices.issuedAt} at time zone make_interval(mins => ${sql.raw(String(GUYANA_OFFSET_MINUTES))}), 'YYYY-MM-DD'
)`

/** Negative on a credit note. */
const signed = (amount: SQLWrapper) =>
  sql`case ${invoices.kind} when 'invoice' then ${amount} else -${amount} end`.mapWith(Number)

const sumOf = (value: SQLWrapper, where: SQL = sql`true`) =>
  sql`coalesce(sum(${value}) filter (where ${where}), 0)`.mapWith(Number)

/** A row for each day and kind of document. */
export const listInvoiceTotals = ({ db }: DbScope, month: Month) =>
  db
    .select({
      date: issuedOn,
      kind: invoices.kind,
      count: count(),
      subtotal: sumOf(invoices.subtotal),
      tax: sumOf(invoices.tax),
      total: sumOf(invoices.total),
      withoutVat: sumOf(signed(invoices.subtotal), and(isNotNull(invoices.claimId), eq(invoices.tax, 0))),
    })
    .from(invoices)
    .where(issuedIn(month))
    .groupBy(issuedOn, invoices.kind)

const place = { carId: bookings.carId, stationId: bookings.stationId }

export const listRevenue = ({ db }: DbScope, month: Month) =>
  db
    .select({
      ...place,
      revenue: sumOf(signed(invoices.subtotal), isNull(invoices.claimId)),
      claims: sumOf(signed(invoices.subtotal), isNotNull(invoices.claimId)),
    })
    .from(invoices)
    .innerJoin(bookings, eq(bookings.id, invoices.bookingId))
    .where(issuedIn(month))
    .groupBy(place.carId, place.stationId)

/** A rental that is still under way counts up to `now`. */
export const listTimeOut = ({ db }: DbScope, { startAt, endAt }: Month, now: Date) => {
  const { unlockedAt, actualEndAt } = bookings
  const inMonth = sql`least(coalesce(${actualEndAt}, ${now}), ${endAt}) - greatest(${unlockedAt}, ${startAt})`
  // Nothing is booked further ahead than this. With no upper bound on the start, PostgreSQL reads every booking.
  const startsInReach = lt(bookings.startAt, addMs(endAt, MAX_LEAD_MS))
  return db
    .select({
      ...place,
      rentals: sumOf(sql`1`, gte(unlockedAt, startAt)),
      outMs: sumOf(sql`greatest(0, 1000 * extract(epoch from ${inMonth}))`),
    })
    .from(bookings)
    .where(and(lt(unlockedAt, endAt), startsInReach, lastedUntil(startAt, now)))
    .groupBy(place.carId, place.stationId)
}

/** Removed ones too, which may have worked in the month. */
export const listCarsAndStations = async ({ db }: DbScope) => ({
  cars: await db
    .select({ id: cars.id, archived: cars.archived, plate: cars.plate, model: cars.model, stationId: cars.stationId })
    .from(cars)
    .orderBy(cars.plate),
  stations: await db
    .select({ id: stations.id, archived: stations.archived, name: stations.name })
    .from(stations)
    .orderBy(stations.name),
})

type InvoicePosition = Pick<InvoiceRow, 'issuedAt' | 'number'>

export const listInvoicesForExport = ({ db }: DbScope, after: InvoicePosition, until: Date, take: number) => {
  const { issuedAt, number, kind, credits, claimId, renterName, bookingId } = invoices
  return db
    .select({
      issuedAt,
      number,
      kind,
      credits,
      claimId,
      renterName,
      bookingId,
      date: issuedOn,
      company: sql<string | null>`${invoices.company} ->> 'name'`,
      vatNumber: sql<string | null>`${invoices.company} ->> 'vatNumber'`,
      plate: invoices.carPlate,
      net: signed(invoices.subtotal),
      tax: signed(invoices.tax),
      total: signed(invoices.total),
    })
    .from(invoices)
    .where(and(sql`(${issuedAt}, ${number}) > (${after.issuedAt}, ${after.number})`, lt(issuedAt, until)))
    .orderBy(issuedAt, number)
    .limit(take)
}

/** A row for each rental and each claim on which money is owed. */
const debts = (db: Db) =>
  db
    .select({ bookingId: claims.bookingId, claimId: sql<string>`${claims.id}`.as('debt_claim'), amount: claims.amount })
    .from(claims)
    .where(eq(claims.state, 'due'))
    .unionAll(
      db
        .select({ bookingId: bookings.id, claimId: sql<string>`null`.as('debt_claim'), amount: bookings.balanceDue })
        .from(bookings)
        .where(gt(bookings.balanceDue, 0)),
    )
    .as('debts')

export const getBalanceTotal = async ({ db }: DbScope) => {
  const owed = debts(db)
  return found(await db.select({ count: count(), total: sumOf(owed.amount) }).from(owed))
}

/** In the order of their invoices. */
export const listBalances = ({ db }: DbScope, after: { invoice: number }, take: number) => {
  const owed = debts(db)
  return db
    .select({
      bookingId: bookings.id,
      renterName: sql<string>`${fullNameSql}`,
      email: users.email,
      phone: users.phone,
      plate: invoices.carPlate,
      invoice: invoices.number,
      date: issuedOn,
      amount: owed.amount,
    })
    .from(owed)
    .innerJoin(invoices, isInvoiceOfSale(owed))
    .innerJoin(bookings, eq(bookings.id, owed.bookingId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(gt(invoices.number, after.invoice))
    .orderBy(invoices.number)
    .limit(take)
}
