import { addMs, OVERDUE_BLOCK_MS, startsSoon, type CarProblem, type Instant, type Period } from '@rental/rules'
import { sql, type SQLWrapper } from 'drizzle-orm'
import type { OrPlaceholder, Placeholders } from '../db/prepared'
import { attempts } from '../models/attempts'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { hasTheCarSql, isOverdueSql, papersCoverSql } from './rules'

/** What the conditions below need to know. */
export interface AvailabilityArgs {
  startAt: Instant
  endAt: Instant
  now: Date
  /** Whether the start is so near that a missing car may not be back for it. */
  startsSoon: boolean
}

type Given<Args> = Args | Placeholders<Args>

export const availabilityArgs = ({ startAt, endAt }: Period, now: Date): AvailabilityArgs => ({
  startAt,
  endAt,
  now,
  startsSoon: startsSoon(startAt, now),
})

export const stationOpen = sql`${stations}.active and not ${stations}.archived`

export const carInService = sql`not ${cars}.archived and not ${cars}.in_maintenance`

/** For a query of cars that is joined to their stations. */
export const carOnSale = sql<boolean>`${carInService} and ${stationOpen}`

export const rentedCarIds = sql`(select ${bookings.carId} from ${bookings} where ${hasTheCarSql})`

export const carAway = sql`(${cars}.suspected_since is not null
  or (${cars}.away_since is not null and ${cars}.id not in ${rentedCarIds}))`

export const carOverdue = (now: OrPlaceholder<Date>) =>
  sql`${cars}.id in (select ${bookings.carId} from ${bookings} where ${isOverdueSql(now)})`

/**
 * For a query that is joined to a car and a station. By default it judges a confirmed booking's own car. The searches
 * put the same parts together as `carOnSale` and `carMissing`, in a form that a prepared statement plans well.
 */
export const carProblemSql = (now: Date, stationId: SQLWrapper = bookings.stationId) => sql<CarProblem | null>`(case
  when not (${carOnSale}) or ${cars}.station_id <> ${stationId} then 'withdrawn'
  when ${bookings.startAt} >= ${addMs(now, OVERDUE_BLOCK_MS)} then null
  when not ${papersCoverSql(bookings.endAt)} then 'withdrawn'
  when ${carAway} then 'away'
  when ${carOverdue(now)} or (${bookings.startAt} <= ${now} and ${cars}.id in ${rentedCarIds}) then 'not_back'
end)`

/**
 * Away or not back, for a start that is still ahead. The subselect hides `startsSoon` from the planner, which would
 * otherwise plan a prepared statement afresh for every call.
 */
export const carMissing = (args: Given<AvailabilityArgs>) =>
  sql<boolean>`((select ${args.startsSoon}::boolean) and (${carAway} or ${carOverdue(args.now)}))`

/** A reservation that the renter left at 3-D Secure is not in their own way, as their next attempt replaces it. */
export const slotBlocks = (
  userId: OrPlaceholder<string | null>,
) => sql`(${slots.bookingId} is not null or ${slots.id} not in (
  select own.id from ${attempts} own where own.user_id = ${userId} and own.state = 'challenge'
))`

export interface CarSearch extends AvailabilityArgs {
  /** A visitor has none. */
  userId: string | null
  /** A booking that the user is changing, which is not in their own way either. */
  changing?: string | null
}

const slotOverlaps = ({ startAt, endAt, userId, changing = null }: Given<CarSearch>) =>
  sql`${slots.endAt} > ${startAt} and ${slots.startAt} < ${endAt} and ${slotBlocks(userId)} and (${slots.bookingId} = (
    select own.id from ${bookings} own where own.id = ${changing} and own.user_id = ${userId}
  )) is not true`

const carFit = (search: Given<CarSearch>) => sql`not ${carMissing(search)} and ${papersCoverSql(search.endAt)}`

/** Looks up each car's own slots, which suits one station. */
export const carFree = (search: Given<CarSearch>) => sql`${carFit(search)} and (
  select ${slots.endAt} from ${slots} where ${slotOverlaps(search)} and ${slots.carId} = ${cars.id} limit 1
) is null`

/** The same from one pass over the slots, which suits the whole fleet. */
export const carFreeInFleet = (search: Given<CarSearch>) => sql`${carFit(search)}
  and ${cars.id} not in (select ${slots.carId} from ${slots} where ${slotOverlaps(search)})`
