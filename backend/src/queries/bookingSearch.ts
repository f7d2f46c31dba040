import { barePlate, type BookingStatus } from '@rental/rules'
import { and, eq, or, sql, type SQL } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { barePlateSql, cars } from '../models/cars'
import { stations } from '../models/stations'
import { users } from '../models/users'
import {
  bookingCar,
  bookingFields,
  bookingStation,
  inBookingRange,
  latestFirst,
  type BookingRange,
} from './bookingViews'
import { fullNameSql } from './users'

export interface BookingSearch extends BookingRange {
  /** Words of a renter's name, email or phone, part of a plate, or a booking's id. */
  text: string
  carId?: string
  statuses?: BookingStatus[]
}

const MOST_INDEXED_WORDS = 2
const FEW_RENTERS = 1000
const FEW_CARS = 5

// The same expression as the trigram index that the first migration makes.
const searchableUser = sql`(${fullNameSql} || ' ' || ${users.email} || ' ' || ${users.phone})`

const isPhoneNumber = (text: string) => /^[\d\s()+.-]*\d[\d\s()+.-]*$/.test(text)

const wordsOf = (text: string) => (isPhoneNumber(text) ? [text.replace(/\D/g, '')] : text.normalize().split(/\s+/))

const containing = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`

/** Given a word with no three letters or digits in a row, the index would be read from end to end. */
const hasTrigram = (word: string) => /[\p{L}\p{N}]{3}/u.test(word)

const latest = (condition: SQL | undefined, take: number) => sql`(
  select ${bookings.id}, ${bookings.startAt} from ${bookings}
  where ${condition} order by ${sql.join(latestFirst, sql`, `)} limit ${take}
)`

/** If few renters and cars match, their bookings are looked up. If many do, the latest bookings soon fill a page. */
const latestMatching = (text: string, filters: SQL | undefined, take: number) => {
  const words = wordsOf(text)
  const hasEveryWord = sql`${searchableUser} ilike all(${sql.param(words.map(containing))}::text[])`
  const indexedWords = words.filter(hasTrigram).slice(0, MOST_INDEXED_WORDS)
  const inIndex = indexedWords.map((word) => sql`${searchableUser} ilike ${containing(word)}`)
  const renterMatches = sql`(select ${hasEveryWord} from ${users} where ${users.id} = ${bookings.userId})`
  const latestWhere = (condition: SQL) => latest(and(condition, filters), take)

  return sql`(
    with renter as (select id from ${users} where ${and(...inIndex, hasEveryWord)} limit ${FEW_RENTERS + 1}),
      car as (select id from ${cars} where strpos(${barePlateSql(cars.plate)}, ${barePlate(text)}) > 0),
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

export const searchBookingViews = ({ db }: DbScope, search: BookingSearch) => {
  const { text, carId, statuses, take } = search
  const filters = and(
    inBookingRange(search),
    carId === undefined ? undefined : eq(bookings.carId, carId),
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
