import { and, count, eq, gt, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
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

export const listStationPins = prepared('station_pins', (db, args: Placeholders<CarSearch & PageRange>) => {
  // Counted in one pass. Asked station by station, the planner may read the whole fleet for each.
  const free = db
    .select({ stationId: cars.stationId, total: count().as('total') })
    .from(cars)
    .where(and(carInService, carFreeInFleet(args)))
    .groupBy(cars.stationId)
    .as('free')
  return db
    .select({ ...stationFields, seq: stations.seq, availableCars: sql`coalesce(${free.total}, 0)`.mapWith(Number) })
    .from(stations)
    .leftJoin(free, eq(free.stationId, stations.id))
    .where(and(stationOpen, gt(stations.seq, args.after)))
    .orderBy(stations.seq)
    .limit(limitFrom(args))
})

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
