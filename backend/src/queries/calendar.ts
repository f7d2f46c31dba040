import { and, inArray, lt, not, sql } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { found } from '../utils/rows'
import { blocksWhere, slotWithin } from './blocks'
import { lastedUntil } from './bookingSearch'
import { allStations, namedCarFields } from './fleet'
import { fullNameOf } from './users'

/** Those that held or will hold a car in that time. */
const bookingsWithin = (db: Db, from: Date, until: Date, now: Date) => {
  const { id, carId, status, startAt, endAt, actualEndAt } = bookings
  // With a join, PostgreSQL reads every user, as it cannot tell how few bookings there will be.
  const renterName = sql<string | null>`${fullNameOf(bookings.userId)}`
  const heldItsCar = inArray(status, ['confirmed', 'active', 'completed'])
  return db
    .select({ item: jsonObject({ id, carId, status, startAt, endAt, actualEndAt, renterName }) })
    .from(bookings)
    .where(and(lt(startAt, until), lastedUntil(from, now), heldItsCar))
    .orderBy(startAt)
}

export const getCalendar = async ({ db }: DbScope, from: Date, until: Date, now: Date) => {
  const liveCars = db
    .select({ item: jsonObject({ ...namedCarFields, inMaintenance: cars.inMaintenance }) })
    .from(cars)
    .where(not(cars.archived))
    .orderBy(cars.plate)
  return found(
    await db
      .select({
        stations: allStations(db),
        cars: jsonArray(liveCars),
        bookings: jsonArray(bookingsWithin(db, from, until, now)),
        blocks: blocksWhere(db, slotWithin(from, until)),
      })
      .from(sql`(select) once`),
  )
}
