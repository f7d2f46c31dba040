import type { Point } from '@rental/rules'
import { and, count, eq, gt, ne, sql } from 'drizzle-orm'
import type { Db, DbScope, TransactionScope } from '../db/database'
import { limitFrom, prepared, type Placeholders } from '../db/prepared'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { newId } from '../utils/ids'
import type { PageRange } from '../utils/paging'
import { first, found } from '../utils/rows'
import { carFreeInFleet, carInService, stationOpen, type CarSearch } from './availability'
import { archiveRecord, liveRecord, liveRecordsAfter } from './catalogRecords'

export const stationFields = {
  id: stations.id,
  name: stations.name,
  address: stations.address,
  bayNote: stations.bayNote,
  lat: stations.lat,
  lng: stations.lng,
  returnRadiusM: stations.returnRadiusM,
  active: stations.active,
}

type NewStation = Omit<typeof stations.$inferInsert, 'id'>

// Counted in one pass. Asked station by station, the planner may read the whole fleet for each.
const freeCarCounts = (db: Db, search: CarSearch | Placeholders<CarSearch>) =>
  db
    .select({ stationId: cars.stationId, total: count().as('total') })
    .from(cars)
    .where(and(carInService, carFreeInFleet(search)))
    .groupBy(cars.stationId)
    .as('free')

export const listStationPins = prepared('station_pins', (db, args: Placeholders<CarSearch & PageRange>) => {
  const free = freeCarCounts(db, args)
  return db
    .select({ ...stationFields, seq: stations.seq, availableCars: sql`coalesce(${free.total}, 0)`.mapWith(Number) })
    .from(stations)
    .leftJoin(free, eq(free.stationId, stations.id))
    .where(and(stationOpen, gt(stations.seq, args.after)))
    .orderBy(stations.seq)
    .limit(limitFrom(args))
})

/** Grows with the distance over the globe, so it sorts as `distanceM` does. */
const haversine = ({ lat, lng }: Point) => sql`sind((${stations.lat} - ${lat}) / 2) ^ 2
  + cosd(${stations.lat}) * cosd(${lat}) * sind((${stations.lng} - ${lng}) / 2) ^ 2`

export const listNearestWithFreeCars = (
  { db }: DbScope,
  origin: Point & { id: string },
  search: CarSearch,
  take: number,
) => {
  const free = freeCarCounts(db, search)
  return db
    .select({ ...stationFields, availableCars: free.total })
    .from(stations)
    .innerJoin(free, eq(free.stationId, stations.id))
    .where(and(stationOpen, ne(stations.id, origin.id)))
    .orderBy(haversine(origin), stations.seq)
    .limit(take)
}

export const listAllStations = ({ db }: DbScope, { after, take }: PageRange) =>
  db
    .select({ ...stationFields, seq: stations.seq })
    .from(stations)
    .where(liveRecordsAfter(stations, after))
    .orderBy(stations.seq)
    .limit(take)

export const getStation = async ({ db }: DbScope, id: string) =>
  found(await db.select().from(stations).where(eq(stations.id, id)))

export const isStationOpen = async ({ db }: DbScope, id: string) =>
  (await db.$count(stations, and(eq(stations.id, id), stationOpen))) > 0

/** Keeps the station from being removed until the transaction ends. Undefined if it is removed already. */
export const findStationForShare = async ({ db }: TransactionScope, id: string) =>
  first(await db.select({ id: stations.id }).from(stations).where(liveRecord(stations, id)).for('share'))

export const insertStation = async ({ db }: DbScope, station: NewStation) =>
  found(
    await db
      .insert(stations)
      .values({ ...station, id: newId() })
      .returning(stationFields),
  )

export const updateStation = async ({ db }: DbScope, id: string, changes: Partial<NewStation>) =>
  found(
    await db
      .update(stations)
      .set({ ...changes, id })
      .where(liveRecord(stations, id))
      .returning(stationFields),
  )

export const archiveStation = (scope: DbScope, id: string) => archiveRecord(scope, stations, id)
