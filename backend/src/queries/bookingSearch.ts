import { addMs, CHECK_IN_OPENS_MS, MAX_RENTAL_MS, type BookingStatus } from '@rental/rules'
import { and, eq, lte, or, sql, type SQL } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { invoices } from '../models/invoices'
import { stations } from '../models/stations'
import { users } from '../models/users'
import { carHasHadPlate } from './bookingCars'
import {
  bookingCar,
  bookingFields,
  bookingStation,
  inBookingRange,
  latestFirst,
  type BookingRange,
} from './bookingViews'
import { userHasWords, usersWithWords } from './personSearch'
import { isActiveSql, isDrivingSql } from './rules'
import { fullNameSql } from './users'

export interface BookingSearch extends BookingRange {
  /** Words of a renter's name, email or phone, part of a plate, or a booking's id. */
  text: string
  carId?: string
  stationId?: string
  userId?: string
  statuses?: BookingStatus[]
  /** The number of an invoice or a credit note. */
  invoice?: number
  /** The booking must have had its car at some moment from one to the other. */
  from?: Date
  to?: Date
  now: Date
}

const FEW_RENTERS = 1000
const FEW_CARS = 5

const latest = (condition: SQL | undefined, take: number) => sql`(
  select ${bookings.id}, ${bookings.startAt} from ${bookings}
  where ${condition} order by ${sql.join(latestFirst, sql`, `)} limit ${take}
)`

/** If few renters and cars match, their bookings are looked up. If many do, the latest bookings soon fill a page. */
const latestMatching = (text: string, filters: SQL | undefined, take: number) => {
  const renterMatches = sql`(select ${userHasWords(text)} from ${users} where ${users.id} = ${bookings.userId})`
  const latestWhere = (condition: SQL) => latest(and(condition, filters), take)

  return sql`(
    with renter as (select id from ${users} where ${usersWithWords(text)} limit ${FEW_RENTERS + 1}),
      car as (select id from ${cars} where ${carHasHadPlate(text)}),
      few as (select from renter having count(*) <= ${FEW_RENTERS} and (select count(*) from car) <= ${FEW_CARS})
    select of_renter.* from renter, lateral ${latestWhere(sql`${bookings.userId} = renter.id`)} of_renter
      where exists (table few)
    union select of_car.* from (table car limit ${FEW_CARS}) car,
      lateral ${latestWhere(sql`${bookings.carId} = car.id`)} of_car
      where exists (table few)
    union select * from ${latestWhere(sql`(${bookings.carId} in (select id from car) or ${renterMatches})`)} recent
      where not exists (table few)
    union ${latestWhere(eq(bookings.id, text.toLowerCase()))}
    order by start_at desc, id desc limit ${take}
  )`
}

/** A renter can open the car a little before the start. */
const beganBy = (to: Date) =>
  and(lte(bookings.startAt, addMs(to, CHECK_IN_OPENS_MS)), or(lte(bookings.startAt, to), lte(bookings.unlockedAt, to)))

// Longer than any rental is sold for. The condition of the index `bookings_overlong`.
const keptOverlong = sql`${bookings.actualEndAt} - ${bookings.startAt} > interval '30 days'`

/** Goes by when the car really came back. The bound on the start keeps the search from reading all history. */
export const lastedUntil = (from: Date, now: Date) => sql`(
  coalesce(${bookings.actualEndAt}, ${bookings.endAt}) >= ${from} or (${isDrivingSql} and ${from <= now}::boolean)
) and ${bookings.startAt} >= least(${addMs(from, -MAX_RENTAL_MS)}::timestamptz, (
  select min(${bookings.startAt} + interval '0') from ${bookings}
  where ${isActiveSql} or (${keptOverlong} and ${bookings.actualEndAt} >= ${from})
))`

const hasInvoice = (number: number) =>
  sql`${bookings.id} = (select ${invoices.bookingId} from ${invoices} where ${invoices.number} = ${number})`

export const searchBookingViews = ({ db }: DbScope, search: BookingSearch) => {
  const { text, carId, stationId, userId, statuses, invoice, from, to, now, take } = search
  const filters = and(
    inBookingRange(search),
    carId === undefined ? undefined : eq(bookings.carId, carId),
    stationId === undefined ? undefined : eq(bookings.stationId, stationId),
    userId === undefined ? undefined : eq(bookings.userId, userId),
    invoice === undefined ? undefined : hasInvoice(invoice),
    from && lastedUntil(from, now),
    to && beganBy(to),
    statuses && or(...statuses.map((status) => eq(bookings.status, status))),
  )
  const page = text ? latestMatching(text, filters, take) : latest(filters, take)
  return db
    .select({ view: jsonObject({ ...bookingFields, renterName: fullNameSql }) })
    .from(bookings)
    .innerJoin(cars, bookingCar)
    .innerJoin(stations, bookingStation)
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(sql`${bookings.id} = any(array(select id from ${page} page))`)
    .orderBy(...latestFirst)
}
