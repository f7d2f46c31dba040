import type { Car } from '@rental/contract'
import { and, eq, gt, not, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { limitFrom, prepared, type Placeholders } from '../db/prepared'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { newId } from '../utils/ids'
import type { PageRange } from '../utils/paging'
import { found } from '../utils/rows'
import { carMissing, carFree, carInService, stationOpen, type CarSearch } from './availability'
import { archiveRecord, liveRecordsAfter } from './catalogRecords'
import { papersCoverSql } from './rules'

export type NewCar = Omit<typeof cars.$inferInsert, 'id'>

export const carSummaryFields = {
  plate: cars.plate,
  model: cars.model,
  seats: cars.seats,
  transmission: cars.transmission,
  fuel: cars.fuel,
  photoKey: cars.photoKey,
}

export const rateFields = {
  hourlyRate: cars.hourlyRate,
  dailyRate: cars.dailyRate,
  kmPerDayIncluded: cars.kmPerDayIncluded,
  extraKmRate: cars.extraKmRate,
}

export const paperFields = {
  insuranceExpiry: cars.insuranceExpiry,
  fitnessExpiry: cars.fitnessExpiry,
  revenueLicenseExpiry: cars.revenueLicenseExpiry,
}

// Without the order, the planner takes the exclusion constraint's index, which is several times slower to search.
const carStatus = sql<Car['status']>`case
  when ${cars}.in_maintenance then 'maintenance'
  when (
    select driven.car_id from ${bookings} driven where driven.car_id = ${cars}.id and driven.status = 'active'
      and not driven.odometer_in_doubt
  ) is not null then 'in_use'
  when (
    select sold.car_id from ${slots} sold
    where sold.car_id = ${cars}.id and sold.booking_id is not null order by sold.end_at limit 1
  ) is not null then 'reserved'
  else 'available'
end`

/** What a renter may know of a car. */
export const carFields = {
  id: cars.id,
  stationId: cars.stationId,
  ...carSummaryFields,
  ...rateFields,
  status: carStatus,
}

export const adminFields = {
  ...carFields,
  ...paperFields,
  deviceId: cars.deviceId,
  keyHint: cars.keyHint,
  lastLat: cars.lastLat,
  lastLng: cars.lastLng,
  reportedAt: cars.reportedAt,
}

export type StationSearch = CarSearch & PageRange & { stationId: string }

const atOpenStation = ({ stationId, after }: Placeholders<StationSearch>) =>
  and(
    sql`${cars.stationId} = (
      select ${stations.id} from ${stations} where ${stations.id} = ${stationId} and ${stationOpen}
    )`,
    gt(cars.seq, after),
    carInService,
  )

export const listFreeCars = prepared('free_cars', (db, search: Placeholders<StationSearch>) =>
  db
    .select({ ...carFields, seq: cars.seq })
    .from(cars)
    .where(and(atOpenStation(search), carFree(search)))
    .orderBy(cars.seq)
    .limit(limitFrom(search)),
)

const lengthOf = ({ startAt, endAt }: Placeholders<StationSearch>) =>
  sql`(${endAt}::timestamptz - ${startAt}::timestamptz)`

// A gap always opens at the end of some slot: the first end after which nothing begins too soon.
const nextFreeAt = (search: Placeholders<StationSearch>) =>
  sql`case when not ${carMissing(search)} then (
    select gap.end_at from ${slots} gap
    where gap.car_id = ${cars}.id and gap.end_at > ${search.startAt}
      and ${papersCoverSql(sql`(gap.end_at + ${lengthOf(search)})`)}
      and (gap.booking_id = ${search.changing}) is not true and not exists (
      select from ${slots} later
      where later.car_id = gap.car_id and later.end_at > gap.end_at
        and (later.booking_id = ${search.changing}) is not true
        and later.start_at < gap.end_at + ${lengthOf(search)}
    ) order by gap.end_at limit 1
  ) end`.mapWith(slots.endAt)

export const listTakenCars = prepared('taken_cars', (db, search: Placeholders<StationSearch>) =>
  db
    .select({ ...carFields, seq: cars.seq, nextFreeAt: nextFreeAt(search) })
    .from(cars)
    .where(and(atOpenStation(search), sql`not (${carFree(search)})`))
    .orderBy(cars.seq)
    .limit(limitFrom(search)),
)

export const listAllCars = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({ ...adminFields, seq: cars.seq })
    .from(cars)
    .where(liveRecordsAfter(cars, after))
    .orderBy(cars.seq)
    .limit(take)

export const countCarsAtStation = ({ db }: DbScope, stationId: string) =>
  db.$count(cars, and(eq(cars.stationId, stationId), not(cars.archived)))

export const countCarsWithPhoto = ({ db }: DbScope, photoKey: string) => db.$count(cars, eq(cars.photoKey, photoKey))

/** Whether the tracker belongs to a removed car that still has a slot. */
export const isDeviceStillBooked = async ({ db }: DbScope, deviceId: string) => {
  const booked = await db
    .select({ id: cars.id })
    .from(cars)
    .innerJoin(slots, eq(slots.carId, cars.id))
    .where(and(eq(cars.deviceId, deviceId), eq(cars.archived, true)))
    .limit(1)
  return booked.length > 0
}

export const getPapers = async ({ db }: DbScope, id: string) =>
  found(await db.select(paperFields).from(cars).where(eq(cars.id, id)))

export const carForUpdate = async ({ db }: TransactionScope, id: string) =>
  found(await db.select().from(cars).where(eq(cars.id, id)).for('no key update'))

/** Always in one order, so that two transactions never wait for each other. */
export const carsForUpdate = async (tx: TransactionScope, ids: string[]) => {
  for (const id of [...new Set(ids)].sort()) {
    await carForUpdate(tx, id)
  }
}

export const insertCar = async ({ db }: DbScope, car: NewCar) =>
  found(
    await db
      .insert(cars)
      .values({ ...car, id: newId() })
      .returning(adminFields),
  )

// What the old tracker reported says nothing of the new one.
export const UNREPORTED = {
  reportedAt: null,
  lastLat: null,
  lastLng: null,
  positionAt: null,
  odometer: null,
  odometerAt: null,
  fuelPercent: null,
  fuelAt: null,
  ignition: null,
  ignitionAt: null,
  alarms: [],
  parkedSince: null,
  awaySince: null,
  suspectedSince: null,
  theftSigns: [],
}

export const updateCar = async ({ db }: DbScope, id: string, changes: Partial<NewCar>) =>
  found(
    await db
      .update(cars)
      .set({ ...changes, id })
      .where(eq(cars.id, id))
      .returning(adminFields),
  )

export const archiveCar = (scope: DbScope, id: string) => archiveRecord(scope, cars, id)
