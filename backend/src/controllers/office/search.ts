import type { api } from '@rental/contract'
import { OPEN_STATUSES } from '@rental/rules'
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import { prepared, type Db } from '../../gateways/database'
import { withRowReader } from '../../gateways/rowReader'
import { bookings } from '../../models/bookings'
import { cars, stations } from '../../models/catalog'
import { users } from '../../models/users'
import { beforeCursor, bookingKey, itsCar, itsStation, latestFirst, listedBookingColumns, readBookingCursor, toBookingView } from '../../services/bookingViews'
import { nameOfUser } from '../../services/staffActions'
import { toPage } from '../../utils/paging'
import type { Controller } from '../controller'

const take = sql.placeholder('take')

const selectPage = (db: Db, condition: SQL | undefined) => db
  .select({ ...listedBookingColumns, renterName: nameOfUser })
  .from(bookings)
  .innerJoin(cars, itsCar)
  .innerJoin(stations, itsStation)
  .leftJoin(users, eq(users.id, bookings.userId))
  .where(condition)
  .orderBy(...latestFirst)
  .limit(take)

const everyBooking = prepared('every_booking', (db) => selectPage(db, beforeCursor))

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`

// The same expression as the trigram index that the first migration makes.
const searchableUser = sql`(${users.firstName} || ' ' || ${users.lastName} || ' ' || ${users.email} || ' ' || ${users.phone})`

const wordsOf = (typed: string) => /^[\d\s()+.-]*\d[\d\s()+.-]*$/.test(typed) ? [typed.replace(/\D/g, '')] : typed.normalize().split(/\s+/)

const carsWithPlate = prepared('cars_with_plate', (db) => db.select({ id: cars.id }).from(cars)
  .where(sql`translate(${cars.plate}, ' -', '') ilike ${sql.placeholder('pattern')}`))

/** Each way of matching finds its own latest page through its own index. One condition joined by OR would read every booking. */
const matching = async (db: Db, typed: string, filters: SQL | undefined) => {
  const renters = db.select({ id: users.id }).from(users).where(and(...wordsOf(typed).map((word) => sql`${searchableUser} ilike ${containing(word)}`)))
  // Read apart: told that it is one car, the planner takes that car's latest bookings and does not sort them all.
  const carIds = (await carsWithPlate({ db }, { pattern: containing(typed.replace(/[\s-]/g, '')) })).map(({ id }) => id)
  const latest = (match: SQL) => db.select({ id: bookings.id }).from(bookings).where(and(match, filters)).orderBy(...latestFirst).limit(take)
  const ways = [inArray(bookings.userId, renters), inArray(bookings.carId, carIds), eq(bookings.id, typed.toLowerCase())]
  return sql`${bookings.id} in (${sql.join(ways.map(latest), sql` union all `)})`
}

export const searchBookings: Controller<typeof api.searchBookings> = async (deps, _caller, { query: { q, carId, status, cursor, limit } }) => {
  const values = { ...readBookingCursor(cursor), take: limit + 1 }
  const filters = and(
    beforeCursor,
    carId ? eq(bookings.carId, carId) : undefined,
    status && sql`(${sql.join((status === 'open' ? OPEN_STATUSES : [status]).map((each) => eq(bookings.status, each)), sql` or `)})`,
  )
  // A search has no name, and so is planned afresh each time, as its best plan depends on the words.
  const rows = q || carId || status
    ? await withRowReader(selectPage(deps.db, q ? await matching(deps.db, q, filters) : filters).prepare('')).execute(values)
    : await everyBooking(deps, values)
  return toPage(rows, limit, bookingKey, (row) => ({ renterName: row.renterName, ...toBookingView(row) }))
}
