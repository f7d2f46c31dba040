import { addMs, CAR_SILENT_MS, COMMAND_MS, OPEN_STATUSES, type Instant } from '@rental/rules'
import { gte, inArray, isNull, lt, lte, or, sql, type SQLWrapper } from 'drizzle-orm'
import type { OrPlaceholder } from '../db/prepared'
import { attempts } from '../models/attempts'
import { bookings } from '../models/bookings'
import { cars } from '../models/cars'
import { lockCommands } from '../models/commands'

// The rules that a query needs in SQL. Each is named for its twin in @rental/rules, and ruleTwins.test.ts checks that
// the two agree. Statuses are written into the SQL, so that a prepared statement can use the partial indexes.

type Now = OrPlaceholder<Date>

export const isOpenSql = inArray(bookings.status, OPEN_STATUSES).inlineParams()

export const isConfirmedSql = sql`${bookings.status} = 'confirmed'`

export const isActiveSql = sql`${bookings.status} = 'active'`

export const hasTheCarSql = sql`(${isActiveSql} and not ${bookings.odometerInDoubt})`

export const isDrivingSql = sql`(${hasTheCarSql} and ${bookings.actualEndAt} is null)`

export const isOverdueSql = (now: Now) => sql`(${isDrivingSql} and ${lt(bookings.endAt, now)})`

export const isCarBackSql = sql<boolean>`((
  select other.id from ${bookings} other
  where other.car_id = ${bookings}.car_id and other.status = 'active' and not other.odometer_in_doubt
    and other.id <> ${bookings}.id
) is null)`

export const isSilentSql = (now: Date) =>
  sql`(${isNull(cars.reportedAt)} or ${lte(cars.reportedAt, addMs(now, -CAR_SILENT_MS))})`

/** The last day of the car's first paper to expire. Null if none has a date. */
export const firstExpiry = sql`least(${cars}.insurance_expiry, ${cars}.fitness_expiry, ${cars}.revenue_license_expiry)`

export const papersCoverSql = (until: Instant | SQLWrapper) =>
  sql<boolean>`(((${firstExpiry} + 1)::timestamp at time zone interval '-04:00' < ${until}::timestamptz) is not true)`

export const hasTimedOutSql = (now: Date) =>
  or(lte(lockCommands.sentAt, addMs(now, -COMMAND_MS)), gte(lockCommands.sentAt, addMs(now, COMMAND_MS)))

export const attemptLapsedSql = (now: Date) => lte(attempts.lapsesAt, now)
