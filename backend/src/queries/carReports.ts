import { and, eq, gt, isNull, lte, or, sql } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import type { CarReport } from '../gateways/cars'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { carReplies, owedLocks } from '../models/commands'
import { first, hasRows } from '../utils/rows'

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

const reportTime = sql`(report ->> 'at')::timestamptz`

const reportedFigure = (name: 'odometer' | 'fuelPercent') =>
  sql`case when report ? ${name}::text then (report ->> ${name}::text)::int else ${cars[name]} end`

const updateFromReports = prepared('store_reports', (db, args: Placeholders<{ reportsJson: string; now: Date }>) =>
  db
    .update(cars)
    .set({
      lastLat: sql`coalesce((report -> 'position' ->> 'lat')::float8, ${cars.lastLat})`,
      lastLng: sql`coalesce((report -> 'position' ->> 'lng')::float8, ${cars.lastLng})`,
      reportedAt: sql`case when report ? 'position' then ${reportTime} else ${cars.reportedAt} end`,
      odometer: reportedFigure('odometer'),
      fuelPercent: reportedFigure('fuelPercent'),
    })
    .from(sql`jsonb_array_elements(${args.reportsJson}::text::jsonb) report`)
    .where(
      and(
        sql`${cars.deviceId} = report ->> 'deviceId'`,
        carIsTracked,
        // Reports can arrive out of order, so an older one changes nothing, unless our clock has been set back.
        or(isNull(cars.reportedAt), lte(cars.reportedAt, reportTime), gt(cars.reportedAt, args.now)),
      ),
    )
    .returning({
      carId: cars.id,
      endedBookingId: sql<string | null>`(
        select ended.id from ${bookings} ended
        where ended.car_id = ${cars}.id and ended.status = 'active' and ended.actual_end_at is not null
      )`,
    }),
)

/** Answers each car that changed, with its booking if that is between End rental and completion. */
export const storeCarReports = (scope: DbScope, reports: CarReport[], now: Date) =>
  updateFromReports(scope, { reportsJson: JSON.stringify(reports), now })

/** False if the reply is stored already. */
export const insertCarReply = async ({ db }: DbScope, reply: typeof carReplies.$inferInsert) =>
  hasRows(await db.insert(carReplies).values(reply).onConflictDoNothing().returning())

export const doorsMovedBetween = async ({ db }: DbScope, carId: string, after: Date, until: Date) => {
  const moved = and(eq(carReplies.carId, carId), eq(carReplies.moved, true))
  return (await db.$count(carReplies, and(moved, gt(carReplies.at, after), lte(carReplies.at, until)))) > 0
}
