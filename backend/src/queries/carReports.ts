import type { ReturnArea } from '@rental/rules'
import { and, eq, getTableColumns, gt, lte, sql, type Column, type SQL } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { jsonObject } from '../db/json'
import { prepared, type Placeholders } from '../db/prepared'
import type { CarReport } from '../gateways/cars'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { carReplies, lockCommands, owedLocks } from '../models/commands'
import { stations } from '../models/stations'
import { first, found, hasRows } from '../utils/rows'
import { hasTheCarSql, isConfirmedSql } from './rules'

/** A removed car is still followed while it has a booking or is owed a lock. */
export const carIsTracked = sql`(not ${cars.archived}
  or exists (select from ${slots} taken where taken.car_id = ${cars}.id)
  or exists (select from ${owedLocks} owed where owed.car_id = ${cars}.id))`

export const findCarOfDevice = async ({ db }: DbScope, deviceId: string) =>
  first(
    await db
      .select({ id: cars.id })
      .from(cars)
      .where(and(eq(cars.deviceId, deviceId), carIsTracked))
      .orderBy(cars.archived)
      .limit(1),
  )

const ofRental = <Value>(field: SQL<Value> | Column) =>
  sql<Value | null>`(select ${field} from ${bookings} where ${bookings.carId} = ${cars.id} and ${hasTheCarSql})`

const returnArea = jsonObject({ lat: stations.lat, lng: stations.lng, returnRadiusM: stations.returnRadiusM })

const { id, unlockedAt, actualEndAt, odometers } = bookings

const surroundings = jsonObject({
  rental: ofRental(jsonObject({ id, unlockedAt, actualEndAt, odometers })),
  // A rented car goes back to its booking's station, even if staff have since given it another.
  station: sql<ReturnArea>`(
    select ${returnArea} from ${stations}
    where ${stations.id} = coalesce(${ofRental(bookings.stationId)}, ${cars.stationId})
  )`,
  aboutToOpen: sql<boolean>`(
    exists (select from ${lockCommands} where ${lockCommands.carId} = ${cars.id} and ${lockCommands.state} = 'sent')
    or exists (
      select from ${bookings}
      where ${bookings.id} = any(array(
        select ${slots.bookingId} from ${slots} where ${slots.carId} = ${cars.id} and ${slots.bookingId} is not null
        order by ${slots.endAt} limit 3
      )) and ${isConfirmedSql} and ${bookings.checkedInAt} is not null
    )
  )`,
})

const situationFields = { car: getTableColumns(cars), surroundings }

const toSituation = <Car, Rest>(row: { car: Car; surroundings: Rest }) => ({ car: row.car, ...row.surroundings })

/** A car with what is needed to judge its reports. */
export const getCarSituation = async ({ db }: DbScope, carId: string) =>
  toSituation(found(await db.select(situationFields).from(cars).where(eq(cars.id, carId))))

export type CarSituation = Awaited<ReturnType<typeof getCarSituation>>

const REPORT_COLUMNS = sql`report(
  "deviceId" text, id text, at timestamptz, position jsonb, "speedKmh" int, odometer int, "fuelPercent" int,
  ignition boolean, motion boolean, moving boolean, alarms text[]
)`

type Values = Partial<Record<keyof typeof cars.$inferSelect, SQL | Column>>

const setIf = (condition: SQL, values: Values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      sql`case when ${condition} then ${value} else ${cars[name as keyof Values]} end`,
    ]),
  )

const updateFromReports = prepared('store_reports', (db, args: Placeholders<{ reportsJson: string; now: Date }>) => {
  const at = sql`report.at`
  // Reports can arrive out of order, so no figure is replaced by an older one, unless our clock has been set back.
  const newerThan = (age: Column) => sql`(${age} is null or ${age} <= ${at} or ${age} > ${args.now})`
  const newFix = sql`report.position is not null and report.id is distinct from ${cars.fixId}`
  return db
    .update(cars)
    .set({
      ...setIf(newerThan(cars.reportedAt), {
        reportedAt: at,
        motion: sql`report.motion`,
        speedKmh: sql`report."speedKmh"`,
        alarms: sql`report.alarms`,
        odometerLeftOut: sql`report.odometer is null`,
      }),
      ...setIf(sql`${newFix} and ${newerThan(cars.positionAt)}`, {
        lastLat: sql`(report.position ->> 'lat')::float8`,
        lastLng: sql`(report.position ->> 'lng')::float8`,
        positionAt: at,
        fixId: sql`report.id`,
        previousLat: cars.lastLat,
        previousLng: cars.lastLng,
        previousPositionAt: cars.positionAt,
      }),
      ...setIf(sql`report.odometer is not null and ${newerThan(cars.odometerAt)}`, {
        odometer: sql`report.odometer`,
        odometerAt: at,
        odometerSince: sql`least(${at}, case when report.odometer = ${cars.odometer} then ${cars.odometerSince} end)`,
      }),
      ...setIf(sql`report."fuelPercent" is not null and ${newerThan(cars.fuelAt)}`, {
        fuelPercent: sql`report."fuelPercent"`,
        fuelAt: at,
      }),
      ...setIf(sql`report.ignition is not null and ${newerThan(cars.ignitionAt)}`, {
        ignition: sql`report.ignition`,
        ignitionAt: at,
      }),
      movedAt: sql`greatest(
        case when report.moving then ${at} end, case when ${cars.movedAt} <= ${args.now} then ${cars.movedAt} end
      )`,
    })
    .from(sql`jsonb_to_recordset(${args.reportsJson}::text::jsonb) ${REPORT_COLUMNS}`)
    .where(and(sql`${cars.deviceId} = report."deviceId"`, carIsTracked))
    .returning(situationFields)
})

/** Answers each car that reported, as it now stands. `moving` says that the report shows it driven or towed. */
export const storeCarReports = async (scope: DbScope, reports: (CarReport & { moving: boolean })[], now: Date) =>
  (await updateFromReports(scope, { reportsJson: JSON.stringify(reports), now })).map(toSituation)

/** False if the reply is stored already. */
export const insertCarReply = async ({ db }: DbScope, reply: typeof carReplies.$inferInsert) =>
  hasRows(await db.insert(carReplies).values(reply).onConflictDoNothing().returning())

export const doorsMovedBetween = async ({ db }: DbScope, carId: string, after: Date, until: Date) => {
  const moved = and(eq(carReplies.carId, carId), eq(carReplies.moved, true))
  return (await db.$count(carReplies, and(moved, gt(carReplies.at, after), lte(carReplies.at, until)))) > 0
}
