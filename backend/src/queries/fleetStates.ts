import { addMs, FLEET_STATES, fleetGroupOf, type FleetGroup, type FleetState } from '@rental/rules'
import { eq, inArray, not, sql } from 'drizzle-orm'
import type { Db } from '../db/database'
import { slots } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { carAway, carOverdue, rentedCarIds, stationOpen } from './availability'
import { papersCoverSql } from './rules'

const hasSlotNow = (now: Date, column: typeof slots.blockReason | typeof slots.bookingId) => sql`${cars.id} in (
  select ${slots.carId} from ${slots}
  where ${column} is not null and ${slots.startAt} <= ${now} and ${slots.endAt} > ${now}
)`

/** For a query of cars that is joined to their stations. */
export const fleetState = (now: Date) => sql<FleetState>`(case
  when ${carOverdue(now)} then 'overdue'
  when ${cars.id} in ${rentedCarIds} then 'rented'
  when ${carAway} and ${cars.staffUse} is null then 'missing'
  when ${cars.inMaintenance} then 'maintenance'
  when ${hasSlotNow(now, slots.blockReason)} then 'blocked'
  when ${carAway} then 'with_staff'
  when not ${papersCoverSql(addMs(now, 1))} then 'no_papers'
  when not (${stationOpen}) then 'station_closed'
  when ${hasSlotNow(now, slots.bookingId)} then 'awaiting_renter'
  else 'free'
end)`

/** A field that counts the cars that are out, free and off the road. */
export const fleetCounts = (db: Db, now: Date) => {
  const states = db
    .select({ state: fleetState(now).as('state') })
    .from(cars)
    .innerJoin(stations, eq(stations.id, cars.stationId))
    .where(not(cars.archived))
  const countOf = (group: FleetGroup) => {
    const members = FLEET_STATES.filter((state) => fleetGroupOf(state) === group)
    return sql`count(*) filter (where ${inArray(sql`state`, members)})`
  }
  return sql<Record<FleetGroup, number>>`(
    select json_build_object('out', ${countOf('out')}, 'free', ${countOf('free')}, 'offRoad', ${countOf('offRoad')})
    from ${states} fleet
  )`
}
