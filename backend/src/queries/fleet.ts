import { and, desc, eq, gt, not, sql } from 'drizzle-orm'
import type { Db, DbScope } from '../db/database'
import { jsonArray, jsonObject } from '../db/json'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { commandSenders, lockCommands } from '../models/commands'
import { inspections } from '../models/inspections'
import { staffActions } from '../models/staffActions'
import { stations } from '../models/stations'
import { users } from '../models/users'
import { found } from '../utils/rows'
import { blocksWhere } from './blocks'
import { adminFields, paperFields } from './cars'
import { liveRecord } from './catalogRecords'
import { fleetState } from './fleetStates'
import { MOST_EARLIER_MARKS } from './inspections'
import { hasTheCarSql } from './rules'
import { fullNameSql } from './users'

const COMMANDS_SHOWN = 10

export const namedCarFields = {
  id: cars.id,
  plate: cars.plate,
  model: cars.model,
  stationId: cars.stationId,
  ...paperFields,
}

const placedStationFields = {
  id: stations.id,
  name: stations.name,
  lat: stations.lat,
  lng: stations.lng,
  returnRadiusM: stations.returnRadiusM,
}

const liveFields = (now: Date) => {
  const { lastLat, lastLng, positionAt, reportedAt, fuelPercent, odometer, locked } = cars
  return { state: fleetState(now), lastLat, lastLng, positionAt, reportedAt, fuelPercent, odometer, locked }
}

/** A field that lists every station by name, those that are switched off too. */
export const allStations = (db: Db) =>
  jsonArray(
    db
      .select({ item: jsonObject(placedStationFields) })
      .from(stations)
      .where(not(stations.archived))
      .orderBy(stations.name),
  )

export const getFleet = async ({ db }: DbScope, now: Date) => {
  const liveCars = db
    .select({ item: jsonObject({ ...namedCarFields, ...liveFields(now) }) })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .where(not(cars.archived))
    .orderBy(cars.plate)
  return found(await db.select({ cars: jsonArray(liveCars), stations: allStations(db) }).from(sql`(select) once`))
}

const staffCommandsOfCar = (db: Db) => {
  const { id, bookingId, carId, action, state, sentAt, outcome } = lockCommands
  const command = { id, bookingId, carId, action, state, sentAt, outcome }
  return db
    .select({ item: jsonObject({ ...command, by: fullNameSql, reason: staffActions.reason }) })
    .from(lockCommands)
    .leftJoin(staffActions, eq(staffActions.commandId, id))
    .leftJoin(commandSenders, eq(commandSenders.commandId, id))
    .leftJoin(users, eq(users.id, commandSenders.userId))
    .where(and(eq(carId, cars.id), eq(lockCommands.byStaff, true)))
    .orderBy(desc(lockCommands.seq))
    .limit(COMMANDS_SHOWN)
}

const markedInspectionsOfCar = (db: Db) => {
  const { bookingId, phase, damages, corrections, createdAt } = inspections
  return db
    .select({ item: jsonObject({ bookingId, phase, damages, corrections, createdAt }) })
    .from(inspections)
    .where(
      and(eq(inspections.carId, cars.id), sql`(${damages} <> '[]' or ${corrections} <> '[]')`, not(inspections.voided)),
    )
    .orderBy(desc(inspections.seq))
    .limit(MOST_EARLIER_MARKS)
}

export const getCarFile = async ({ db }: DbScope, id: string, now: Date) => {
  const activeBooking = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.carId, cars.id), hasTheCarSql))
  return found(
    await db
      .select({
        ...adminFields,
        ...liveFields(now),
        station: placedStationFields,
        starter: cars.starter,
        activeBookingId: sql<string | null>`${activeBooking}`,
        blocks: blocksWhere(db, and(eq(slots.carId, cars.id), gt(slots.endAt, now))),
        marked: jsonArray(markedInspectionsOfCar(db)),
        commands: jsonArray(staffCommandsOfCar(db)),
      })
      .from(cars)
      .innerJoin(stations, eq(stations.id, cars.stationId))
      .where(liveRecord(cars, id)),
  )
}
