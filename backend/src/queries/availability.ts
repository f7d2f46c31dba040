import { addMs, isBefore, OVERDUE_BLOCK_MS, type Instant, type Period } from '@rental/rules'
import { sql } from 'drizzle-orm'
import type { OrPlaceholder, Placeholders } from '../db/prepared'
import { attempts } from '../models/attempts'
import { bookings, slots } from '../models/bookings'
import { cars } from '../models/cars'
import { stations } from '../models/stations'
import { isOverdueSql } from './rules'

/** What the conditions below need to know. */
export interface AvailabilityArgs {
  startAt: Instant
  endAt: Instant
  now: Date
  /** Whether the start is so near that an overdue car may not be back for it. */
  startsSoon: boolean
}

type Given<Args> = Args | Placeholders<Args>

export const availabilityArgs = ({ startAt, endAt }: Period, now: Date): AvailabilityArgs => ({
  startAt,
  endAt,
  now,
  startsSoon: isBefore(startAt, addMs(now, OVERDUE_BLOCK_MS)),
})

export const stationOpen = sql`${stations}.active and not ${stations}.archived`

export const carInService = sql`not ${cars}.archived and not ${cars}.in_maintenance`

/** For a query of cars that is joined to their stations. */
export const carOnSale = sql<boolean>`${carInService} and ${stationOpen}`

export const overdueCarIds = (now: OrPlaceholder<Date>) =>
  sql`(select ${bookings.carId} from ${bookings} where ${isOverdueSql(now)})`

/**
 * Nobody knows when an overdue car will be back, so it is kept from starts in the next 24 hours. The subselect hides
 * `startsSoon` from the planner, which would otherwise plan a prepared statement afresh for every call.
 */
export const carBlockedAsOverdue = ({ startsSoon, now }: Given<AvailabilityArgs>) =>
  sql<boolean>`((select ${startsSoon}::boolean) and ${cars}.id in ${overdueCarIds(now)})`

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

/** Looks up each car's own slots, which suits one station. */
export const carFree = (search: Given<CarSearch>) => sql`not ${carBlockedAsOverdue(search)} and (
  select ${slots.endAt} from ${slots} where ${slotOverlaps(search)} and ${slots.carId} = ${cars.id} limit 1
) is null`

/** The same from one pass over the slots, which suits the whole fleet. */
export const carFreeInFleet = (search: Given<CarSearch>) => sql`not ${carBlockedAsOverdue(search)}
  and ${cars.id} not in (select ${slots.carId} from ${slots} where ${slotOverlaps(search)})`
