import { isBefore, outsideStationM } from '@rental/rules'
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm'
import type { CarReport } from '../gateways/cars'
import { prepared } from '../gateways/database'
import { bookings } from '../models/bookings'
import { cars } from '../models/catalog'
import { carIsTracked, lastPosition, lockScene, stationOf } from './carScene'
import type { Dependencies } from './dependencies'
import { voidReturn } from './returns'

const { placeholder } = sql

// Reports overtake each other, so an older one changes nothing. A time ahead of now is left by a clock that was set back.
const storeReports = prepared('store_reports', (db) =>
  db
    .update(cars)
    .set({
      lastLat: sql`coalesce((report -> 'position' ->> 'lat')::float8, ${cars.lastLat})`,
      lastLng: sql`coalesce((report -> 'position' ->> 'lng')::float8, ${cars.lastLng})`,
      reportedAt: sql`case when report ? 'position' then (report ->> 'at')::timestamptz else ${cars.reportedAt} end`,
      odometer: sql`case when report ? 'odometer' then (report ->> 'odometer')::int else ${cars.odometer} end`,
      fuelPercent: sql`case when report ? 'fuelPercent' then (report ->> 'fuelPercent')::int else ${cars.fuelPercent} end`,
    })
    .from(sql`jsonb_array_elements(${placeholder('reports')}::text::jsonb) report`)
    .where(
      and(
        sql`${cars.deviceId} = report ->> 'deviceId'`,
        carIsTracked,
        sql`(${cars.reportedAt} is null or ${cars.reportedAt} <= (report ->> 'at')::timestamptz or ${cars.reportedAt} > ${placeholder('now')})`,
      ),
    )
    .returning({
      id: cars.id,
      returning: sql<boolean>`exists (select from ${bookings} ended where ended.car_id = ${cars}.id and ended.status = 'active' and ended.actual_end_at is not null)`,
    }),
)

const voidIfDrivenOff = (deps: Dependencies, seen: { id: string; carId: string }) =>
  deps.transaction(async (tx) => {
    const { car, booking } = await lockScene(tx, seen)
    const position = lastPosition(car)
    if (!position || !car.reportedAt || !booking.actualEndAt) {
      return
    }
    // A tracker that was out of coverage sends the journey back to the station afterwards.
    const fromBeforeTheEnd =
      isBefore(car.reportedAt, booking.actualEndAt) && !isBefore(tx.clock.now(), booking.actualEndAt)
    if (!fromBeforeTheEnd && outsideStationM(await stationOf(tx, booking), [position]) !== null) {
      await voidReturn(tx, booking)
    }
  })

export const hearReports = async (deps: Dependencies, reports: CarReport[]) => {
  if (reports.length === 0) {
    return
  }
  const now = deps.clock.now()
  const stored = await storeReports(deps, {
    now,
    reports: JSON.stringify(reports.map((report) => (isBefore(now, report.at) ? { ...report, at: now } : report))),
  })
  const returning = stored.filter((car) => car.returning).map((car) => car.id)
  if (returning.length === 0) {
    return
  }
  const ended = await deps.db
    .select({ id: bookings.id, carId: bookings.carId })
    .from(bookings)
    .where(and(inArray(bookings.carId, returning), eq(bookings.status, 'active'), isNotNull(bookings.actualEndAt)))
  for (const booking of ended) {
    await voidIfDrivenOff(deps, booking)
  }
}
