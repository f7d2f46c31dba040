import type { Booking } from '@rental/contract'
import type { BookingStatus } from '@rental/rules'
import { and, desc, eq, sql } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { limitFrom, prepared, type Placeholders } from '../db/prepared'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { found } from '../utils/rows'
import { carSummaryFields } from './cars'
import { isCarBackSql, isConfirmedSql, isOpenSql } from './rules'
import { stationFields } from './stations'

// The API's `carBack` is about a renter who waits for the car, so it is true of any booking that is not confirmed.
const carBack = sql<boolean>`(not ${isConfirmedSql} or ${isCarBackSql})`

const lastReport = jsonObject({
  position: {
    lat: sql`coalesce(${cars.lastLat}, ${stations.lat})`,
    lng: sql`coalesce(${cars.lastLng}, ${stations.lng})`,
  },
  odometer: cars.odometer,
  fuelPercent: cars.fuelPercent,
  locked: cars.locked,
})

/** Where the car is shows only on an open booking, and never while someone else has it. */
const carState = sql<Booking['carState']>`case when ${isOpenSql} and ${carBack} then ${lastReport} end`

/** What a renter may know of their booking. The query must join `bookingCar` and `bookingStation`. */
export const bookingFields = {
  id: bookings.id,
  userId: bookings.userId,
  carId: bookings.carId,
  stationId: bookings.stationId,
  protectionPlanId: bookings.protectionPlanId,
  startAt: bookings.startAt,
  endAt: bookings.endAt,
  status: bookings.status,
  terms: bookings.terms,
  termsVersion: bookings.termsVersion,
  createdAt: bookings.createdAt,
  quotedTotal: bookings.quotedTotal,
  finalTotal: bookings.finalTotal,
  balanceDue: bookings.balanceDue,
  paymentId: bookings.paymentId,
  depositHoldId: bookings.depositHoldId,
  depositState: bookings.depositState,
  depositDueAt: bookings.depositDueAt,
  checkInStartedAt: bookings.checkInStartedAt,
  checkedInAt: bookings.checkedInAt,
  unlockedAt: bookings.unlockedAt,
  actualEndAt: bookings.actualEndAt,
  checkedOutAt: bookings.checkedOutAt,
  kmStart: bookings.kmStart,
  kmEnd: bookings.kmEnd,
  excused: bookings.excused,
  odometerInDoubt: bookings.odometerInDoubt,
  car: carSummaryFields,
  station: stationFields,
  carBack,
  carState,
}

export const bookingCar = eq(cars.id, bookings.carId)
export const bookingStation = eq(stations.id, bookings.stationId)

// One JSON value is read several times faster than a column for each field.
const selectViews = (db: Db) =>
  db
    .select({ view: jsonObject(bookingFields) })
    .from(bookings)
    .innerJoin(cars, bookingCar)
    .innerJoin(stations, bookingStation)

const selectView = prepared('booking_view', (db, { id }: Placeholders<{ id: string }>) =>
  selectViews(db).where(eq(bookings.id, id)),
)

export const getBookingView = async (scope: DbScope, id: string) => found(await selectView(scope, { id })).view

export type BookingView = Awaited<ReturnType<typeof getBookingView>>

/** A page of bookings, latest start first: up to `take` of those that come after this start and id. */
export interface BookingRange {
  beforeStart: Date
  beforeId: string
  take: number
}

export const latestFirst = [desc(bookings.startAt), desc(bookings.id)]

export const inBookingRange = ({ beforeStart, beforeId }: BookingRange | Placeholders<BookingRange>) =>
  sql`(${bookings.startAt}, ${bookings.id}) < (${beforeStart}, ${beforeId})`

export const listBookingViews = prepared(
  'bookings_of_renter',
  (db, args: Placeholders<BookingRange & { userId: string; statuses: BookingStatus[] }>) =>
    selectViews(db)
      .where(
        and(eq(bookings.userId, args.userId), sql`${bookings.status} = any(${args.statuses})`, inBookingRange(args)),
      )
      .orderBy(...latestFirst)
      .limit(limitFrom(args)),
)
