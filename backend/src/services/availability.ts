import { addMs, lengthProblem, OVERDUE_BLOCK_MS, periodProblem, type Instant, type Period } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { t } from '../lang/i18n'
import { attempts } from '../models/attempts'
import { bookings, slots } from '../models/bookings'
import { cars, stations } from '../models/catalog'
import { invalid } from '../utils/refusal'

const { placeholder } = sql

const refuseProblem = (problem: ReturnType<typeof periodProblem>) => {
  if (problem) {
    throw invalid({ [problem.field]: t(`common.period.${problem.code}`) })
  }
}

export const requireBookablePeriod = (period: Period, now: Instant) => refuseProblem(periodProblem(period, now))

export const requireRentalLength = (period: Period) => refuseProblem(lengthProblem(period))

/** The values that the conditions below take. */
export const availabilityValues = ({ startAt, endAt }: Period, now: Date) => ({
  startAt,
  endAt,
  now,
  startsSoon: new Date(startAt) < addMs(now, OVERDUE_BLOCK_MS),
})

export const stationOpen = sql`${stations}.active and not ${stations}.archived`

export const carInService = sql`not ${cars}.archived and not ${cars}.in_maintenance`

// Hidden from the planner, which would otherwise plan every call afresh in order to leave out half a condition.
const startsSoon = sql`(select ${placeholder('startsSoon')}::boolean)`

/** Nobody knows when an overdue car will be back, so it is kept from starts in the next 24 hours. */
export const carBlockedAsOverdue = sql<boolean>`(${startsSoon} and ${cars}.id in (
  select late.car_id from ${bookings} late where late.status = 'active' and late.end_at < ${placeholder('now')} and late.actual_end_at is null
))`

/** For the renter `userId`, whose new attempt would replace a claim that they left at their bank's challenge. */
const slotsInTheWay = sql`${slots} taken where taken.end_at > ${placeholder('startAt')} and taken.start_at < ${placeholder('endAt')}
  and (taken.booking_id is not null or taken.id not in (
    select own.id from ${attempts} own where own.user_id = ${placeholder('userId')} and own.state = 'challenge'
  ))`

/** Looks up each car's own slots, which suits one station. */
export const carFree = sql<boolean>`not ${carBlockedAsOverdue} and (select taken.end_at from ${slotsInTheWay} and taken.car_id = ${cars}.id limit 1) is null`

/** The same from one pass over the slots, which suits the whole fleet. */
export const carFreeInFleet = sql<boolean>`not ${carBlockedAsOverdue} and ${cars}.id not in (select taken.car_id from ${slotsInTheWay})`
