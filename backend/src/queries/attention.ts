import { addMs, CHECK_IN_OPENS_MS } from '@rental/rules'
import {
  and,
  count,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  lte,
  ne,
  not,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { alerts } from '../models/alerts'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { holidays } from '../models/holidays'
import { serviceFailures } from '../models/monitoring'
import { outbox } from '../models/outbox'
import { stations } from '../models/stations'
import { submissions } from '../models/submissions'
import { users } from '../models/users'
import { found } from '../utils/rows'
import { carInService, carProblemSql } from './availability'
import { bookingCarFields } from './bookingCars'
import { bookingCar, bookingStation } from './bookingViews'
import { hasFailedDelivery } from './outbox'
import { carsToRenew } from './papers'
import { hasTheCarSql, isConfirmedSql, isOverdueSql, isSilentSql } from './rules'
import { inReviewQueue } from './submissions'
import { fullNameSql } from './users'

const MOST_OF_A_KIND = 50
const PLATES_NAMED = 5

const bookingsWhere = (db: Db, condition: SQL | undefined) => {
  const { id, startAt, endAt, balanceDue } = bookings
  // A bare column in the order would tempt the planner to walk every booking by its start.
  const earliestFirst = sql`${startAt} + interval '0'`
  return db
    .select({ item: jsonObject({ id, startAt, endAt, balanceDue, plate: bookingCarFields.plate }) })
    .from(bookings)
    .innerJoin(cars, bookingCar)
    .innerJoin(stations, bookingStation)
    .where(condition)
    .orderBy(earliestFirst)
    .limit(MOST_OF_A_KIND)
}

/** An overdue car's alert is only for its push. The car itself is listed for as long as it is overdue. */
const openAlerts = (db: Db) => {
  const { id, kind, message, bookingId, carId, userId, createdAt } = alerts
  return db
    .select({
      item: jsonObject({
        id,
        kind,
        message,
        bookingId,
        carId,
        userId,
        since: createdAt,
        name: fullNameSql,
        email: users.email,
      }),
    })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.userId))
    .where(and(isNull(alerts.dismissedAt), ne(alerts.kind, 'overdue')))
    .orderBy(desc(alerts.seq))
    .limit(MOST_OF_A_KIND)
}

const failingServices = (db: Db) => {
  const { service, cause, since } = serviceFailures
  return db
    .select({ item: jsonObject({ service, cause, since }) })
    .from(serviceFailures)
    .orderBy(since, service)
}

const unlockedIdleCars = (db: Db) => {
  const rented = db.select({ id: bookings.carId }).from(bookings).where(hasTheCarSql)
  return db
    .select({ item: jsonObject({ id: cars.id, plate: cars.plate }) })
    .from(cars)
    .where(and(not(cars.locked), not(cars.archived), notInArray(cars.id, rented)))
    .limit(MOST_OF_A_KIND)
}

const silentCars = (db: Db, now: Date) => {
  const silent = and(carInService, isSilentSql(now))
  const plates = db.select({ item: cars.plate }).from(cars).where(silent).orderBy(cars.seq).limit(PLATES_NAMED)
  return { plates: jsonArray(plates), count: db.$count(cars, silent) }
}

const overdueReviews = (db: Db, now: Date) =>
  db
    .select({ count: count() })
    .from(submissions)
    .innerJoin(users, eq(users.id, submissions.userId))
    .where(and(inReviewQueue, lt(users.reviewBy, now)))

const undelivered = (db: Db) => {
  const oldest = db
    .select({ since: sql`min(${outbox.createdAt})` })
    .from(outbox)
    .where(hasFailedDelivery)
  const since: SQL<Date | null> = sql`${oldest}`.mapWith(outbox.createdAt)
  return { since, count: db.$count(outbox, hasFailedDelivery) }
}

/** One statement, so that the page takes one connection from the renters and not a dozen. */
export const getAttention = async ({ db }: DbScope, now: Date) => {
  const checkInOpen = lte(bookings.startAt, addMs(now, CHECK_IN_OPENS_MS))
  const problem = carProblemSql(now)
  const withoutCar = or(eq(bookings.unlockFailed, true), isNotNull(problem))
  const rows = await db
    .select({
      failingServices: jsonArray(failingServices(db)),
      renter_waiting: jsonArray(bookingsWhere(db, and(isConfirmedSql, withoutCar, checkInOpen))),
      car_overdue: jsonArray(bookingsWhere(db, isOverdueSql(now))),
      car_withdrawn: jsonArray(bookingsWhere(db, and(isConfirmedSql, eq(problem, 'withdrawn')))),
      car_away: jsonArray(bookingsWhere(db, and(isConfirmedSql, eq(problem, 'away')))),
      balance_due: jsonArray(bookingsWhere(db, gt(bookings.balanceDue, 0))),
      alerts: jsonArray(openAlerts(db)),
      openCars: jsonArray(unlockedIdleCars(db)),
      carsToRenew: jsonArray(carsToRenew(db, now).limit(MOST_OF_A_KIND)),
      silentCars: silentCars(db, now),
      overdueReviews: sql`${overdueReviews(db, now)}`.mapWith(Number),
      holidayDates: jsonArray(db.select({ item: holidays.date }).from(holidays)),
      undelivered: undelivered(db),
    })
    .from(sql`(select) once`)
  return found(rows)
}

export type Attention = Awaited<ReturnType<typeof getAttention>>
