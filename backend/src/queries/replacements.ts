import { and, eq, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { lockCommands } from '../models/commands'
import { stations } from '../models/stations'
import { found } from '../utils/rows'
import { carProblemSql } from './availability'
import { carFields, rateFields } from './cars'
import { papersCoverSql } from './rules'
import { stationFields } from './stations'

// Each query here is of cars, joined to their own stations and to the one booking that might move.

const ownStation = eq(stations.id, cars.stationId)

const canServe = (now: Date) => sql<boolean>`(
  ${carProblemSql(now, cars.stationId)} is null and ${papersCoverSql(bookings.endAt)} and not exists (
    select from ${slots} taken
    where taken.car_id = ${cars.id} and taken.end_at > ${bookings.startAt} and taken.start_at < ${bookings.endAt}
      and taken.booking_id is distinct from ${bookings.id}
  )
)`

const isAnother = sql`(${cars.id}, ${cars.stationId}) <> (${bookings.carId}, ${bookings.stationId})`

/** A renter is offered no smaller car than they chose, and none that has failed to open for them. */
const suitsRenter = sql<boolean>`(
  ${isAnother}
  and ${cars.seats} >= coalesce(${bookings.seatsBooked}, (select seats from ${cars} own where id = ${bookings.carId}))
  and ${cars.id} not in (select car_id from ${lockCommands} where booking_id = ${bookings.id} and state = 'failed')
)`

export const listReplacements = ({ db }: DbScope, bookingId: string, now: Date, by: 'staff' | 'renter') =>
  db
    .select({ ...carFields, seq: cars.seq, station: stationFields })
    .from(cars)
    .innerJoin(stations, ownStation)
    .innerJoin(bookings, eq(bookings.id, bookingId))
    .where(and(by === 'renter' ? suitsRenter : isAnother, canServe(now)))

export const getReplacement = async ({ db }: DbScope, bookingId: string, carId: string, now: Date) =>
  found(
    await db
      .select({
        car: { model: cars.model, plate: cars.plate },
        rates: rateFields,
        station: stationFields,
        canServe: canServe(now),
        suitsRenter,
      })
      .from(cars)
      .innerJoin(stations, ownStation)
      .innerJoin(bookings, eq(bookings.id, bookingId))
      .where(eq(cars.id, carId)),
  )

export const isCarKnown = async ({ db }: DbScope, id: string) => (await db.$count(cars, eq(cars.id, id))) > 0
