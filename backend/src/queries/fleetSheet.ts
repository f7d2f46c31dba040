import { and, not, sql, type Column } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import type { DbScope, TransactionScope } from '../db/database'
import { slots } from '../models/bookings'
import { cars, type CarRow } from '../models/cars'
import { stations } from '../models/stations'
import { paperFields, rateFields, UNREPORTED } from './cars'

const { id, stationId, plate, model, seats, transmission, fuel, deviceId, keyHint, inMaintenance } = cars

const sheetFields = {
  id,
  stationId,
  plate,
  model,
  seats,
  transmission,
  fuel,
  deviceId,
  keyHint,
  inMaintenance,
  ...rateFields,
  ...paperFields,
}

export type SheetCar = Pick<CarRow, keyof typeof sheetFields>

const isAnyOf = (column: Column, ids: string[]) => sql`${column} = any(${sql.param(ids)}::text[])`

/** What an import is checked against. A removed car's tracker stays taken for as long as the car is booked. */
export const getSheetFleet = async ({ db }: DbScope) => ({
  cars: await db.select(sheetFields).from(cars).where(not(cars.archived)).orderBy(cars.seq),
  stations: await db.select({ id: stations.id, name: stations.name }).from(stations).where(not(stations.archived)),
  removedButBooked: await db
    .select({ plate, deviceId })
    .from(cars)
    .where(and(sql`${cars.archived}`, sql`${id} in (select car_id from ${slots})`)),
})

export type SheetFleet = Awaited<ReturnType<typeof getSheetFleet>>

/** Holds these cars, in the order of `carsForUpdate`, and keeps every station from being removed. */
export const holdForImport = async ({ db }: TransactionScope, carIds: string[]) => {
  await db
    .select({ id })
    .from(cars)
    .where(isAnyOf(id, carIds))
    .orderBy(sql`${id} collate "C"`)
    .for('no key update')
  await db.select({ id: stations.id }).from(stations).for('share')
}

/** Two cars may swap trackers in one file, and the unique index is checked row by row. So each lets go first. */
export const releaseTrackers = async ({ db }: TransactionScope, carIds: string[]) => {
  await db
    .update(cars)
    .set({ ...UNREPORTED, deviceId: sql`chr(10) || ${id}` })
    .where(isAnyOf(id, carIds))
}

const columnNames = Object.keys(sheetFields).map((name) => sql.identifier(toSnakeCase(name)))
const columnList = sql.join(columnNames, sql`, `)

/** One statement with one parameter, as building one with a parameter for each cell would hold up other requests. */
export const upsertSheetCars = async ({ db }: TransactionScope, saved: SheetCar[]) => {
  const records = saved.map((car) =>
    Object.fromEntries(Object.entries(car).map(([name, value]) => [toSnakeCase(name), value])),
  )
  const updates = columnNames.map((name) => sql`${name} = excluded.${name}`)
  await db.execute(sql`
    insert into ${cars} (${columnList})
    select ${columnList} from json_populate_recordset(null::${cars}, ${JSON.stringify(records)}::text::json)
    on conflict (id) do update set ${sql.join(updates.slice(1), sql`, `)}`)
}
