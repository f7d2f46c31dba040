import { addMs, DAY_MS } from '@rental/rules'
import { and, count, eq, lte, min, sql, type SQL } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { submissions } from '../models/submissions'
import { users } from '../models/users'
import { found } from '../utils/rows'
import { bookingCar, bookingStation } from './bookingViews'
import { fleetCounts } from './fleetStates'
import { isConfirmedSql, isDrivingSql } from './rules'
import { inReviewQueue } from './submissions'
import { fullNameOf } from './users'

const MOST_LISTED = 100

const dueBy = (db: Db, state: SQL, dueAt: typeof bookings.startAt | typeof bookings.endAt, until: Date) => {
  const due = and(state, lte(dueAt, until))
  const renterName = sql<string | null>`${fullNameOf(bookings.userId)}`
  const soonest = db
    .select({ item: jsonObject({ id: bookings.id, dueAt, plate: cars.plate, station: stations.name, renterName }) })
    .from(bookings)
    .innerJoin(cars, bookingCar)
    .innerJoin(stations, bookingStation)
    .where(due)
    // A bare column would tempt the planner to walk every booking by its start.
    .orderBy(sql`${dueAt} + interval '0'`, bookings.id)
    .limit(MOST_LISTED)
  return { count: db.$count(bookings, due), items: jsonArray(soonest) }
}

const waitingReviews = (db: Db) => {
  const ofQueue = (figure: SQL) =>
    db.select({ figure }).from(submissions).innerJoin(users, eq(users.id, submissions.userId)).where(inReviewQueue)
  const nextReviewBy: SQL<Date | null> = sql`${ofQueue(min(users.reviewBy))}`.mapWith(users.reviewBy)
  return { count: sql`${ofQueue(count())}`.mapWith(Number), nextReviewBy }
}

/** One statement, so that its figures are of the same moment. */
export const getToday = async ({ db }: DbScope, now: Date) => {
  const until = addMs(now, DAY_MS)
  return found(
    await db
      .select({
        reviews: waitingReviews(db),
        pickUps: dueBy(db, isConfirmedSql, bookings.startAt, until),
        returns: dueBy(db, isDrivingSql, bookings.endAt, until),
        cars: fleetCounts(db, now),
      })
      .from(sql`(select) once`),
  )
}
