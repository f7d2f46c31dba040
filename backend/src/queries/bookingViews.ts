import type { Booking } from '@rental/contract'
import type { BookingStatus, CarFacts } from '@rental/rules'
import { and, desc, eq, sql } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { limitFrom, prepared, type Placeholders } from '../db/prepared'
import { attempts } from '../models/attempts'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { ledger, ledgerOutcomes } from '../models/ledger'
import { stations } from '../models/stations'
import { found } from '../utils/rows'
import { stationOpen } from './availability'
import { bookingCarFields } from './bookingCars'
import { carSummaryFields, paperFields } from './cars'
import { bookingOutages } from './outages'
import { isCarBackSql, isConfirmedSql, isOpenSql } from './rules'
import { stationFields } from './stations'

const carFactsFields = {
  stationId: cars.stationId,
  archived: cars.archived,
  inMaintenance: cars.inMaintenance,
  awaySince: cars.awaySince,
  suspectedSince: cars.suspectedSince,
  ...paperFields,
  stationOpen,
  activeBooking: sql`(
    select json_build_object('id', id, 'status', status, 'endAt', end_at, 'actualEndAt', actual_end_at)
    from ${bookings} other where other.car_id = ${cars}.id and other.status = 'active' and not other.odometer_in_doubt
  )`,
}

// Only a renter who waits for the car can be let down by it.
const carFacts = sql<CarFacts | null>`case when ${isConfirmedSql} then ${jsonObject(carFactsFields)} end`

// Claims, and what a refused attempt took and gave back, are no part of the rental, so they count in neither sum.
const paidTotal = sql<number>`(
  select coalesce(sum(taken.amount), 0) from ${ledger} taken
  where taken.booking_id = ${bookings}.id and taken.claim_id is null and taken.kind in ('charge', 'capture')
    and (select succeeded from ${ledgerOutcomes} where movement_id = taken.id)
    and coalesce((select state = 'succeeded' from ${attempts} where id = taken.attempt_id), true)
)`

const refundedTotal = sql<number>`(
  select coalesce(sum(back.amount), 0) from ${ledger} back
  where back.booking_id = ${bookings}.id and back.claim_id is null and back.kind = 'refund' and back.attempt_id is null
)`

const lastReport = jsonObject({
  position: {
    lat: sql`coalesce(${cars.lastLat}, ${stations.lat})`,
    lng: sql`coalesce(${cars.lastLng}, ${stations.lng})`,
  },
  positionAt: cars.positionAt,
  odometer: cars.odometer,
  odometerAt: cars.odometerAt,
  odometerLeftOut: cars.odometerLeftOut,
  fuelPercent: cars.fuelPercent,
  fuelAt: cars.fuelAt,
  reportedAt: cars.reportedAt,
  locked: cars.locked,
  lockedBy: cars.lockedBy,
})

const carState = sql<Booking['carState']>`case
  when ${isOpenSql} and not ${bookings.odometerInDoubt} then ${lastReport}
end`

/** What `toBookingReply` makes a renter's booking from. The query must join `bookingCar` and `bookingStation`. */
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
  paidTotal,
  refundedTotal,
  balanceDue: bookings.balanceDue,
  waived: bookings.waived,
  freeCancellationOver: bookings.freeCancellationOver,
  timesLate: bookings.timesLate,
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
  odometers: bookings.odometers,
  excused: bookings.excused,
  outages: bookingOutages,
  unlockFailed: bookings.unlockFailed,
  carReplaced: bookings.carReplaced,
  returnsUndone: bookings.returnsUndone,
  odometerInDoubt: bookings.odometerInDoubt,
  car: { ...carSummaryFields, ...bookingCarFields },
  station: stationFields,
  carBack: sql<boolean>`(not ${isConfirmedSql} or ${isCarBackSql})`,
  keyHint: cars.keyHint,
  carFacts,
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
