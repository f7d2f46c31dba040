import { addMs, CHECK_IN_OPENS_MS, MINUTE_MS, NO_SHOW_MS, OUTAGE_GRACE_MS, UNFINISHED_RETURN_MS } from '@rental/rules'
import { and, eq, gt, gte, isNull, lte, not, notExists, type SQL } from 'drizzle-orm'
import type { DbScope } from '../db/database'
import { bookings, type BookingRow } from '../models/bookings'
import { cars } from '../models/cars'
import { reminders, type ReminderKind } from '../models/reminders'
import { stations } from '../models/stations'
import { hasRows } from '../utils/rows'
import { carProblemSql } from './availability'
import { bookingColumns } from './bookings'
import { outageEndedSince } from './outages'
import { hasTheCarSql, isCarBackSql, isConfirmedSql, isDrivingSql, isOpenSql, isOverdueSql } from './rules'

const ENDING_SOON_MS = 30 * MINUTE_MS
const NOT_ARRIVED_MS = 10 * MINUTE_MS

const carAwaitsRenter = (now: Date) =>
  and(isConfirmedSql, isNull(bookings.checkInStartedAt), isCarBackSql, isNull(carProblemSql(now)))

interface Schedule {
  /** The instant that the reminder is about. If that moves, the reminder is sent again. */
  about: 'startAt' | 'endAt' | 'actualEndAt'
  /** By the booking's own times. The job then asks the rules whether an outage has changed that. */
  isDue(now: Date): SQL | undefined
}

const SCHEDULES: Record<ReminderKind, Schedule> = {
  check_in_open: {
    about: 'startAt',
    isDue: (now) =>
      and(carAwaitsRenter(now), lte(bookings.startAt, addMs(now, CHECK_IN_OPENS_MS)), gte(bookings.startAt, now)),
  },
  not_arrived: {
    about: 'startAt',
    isDue: (now) =>
      and(
        carAwaitsRenter(now),
        not(bookings.excused),
        lte(bookings.startAt, addMs(now, -NOT_ARRIVED_MS)),
        gt(bookings.startAt, addMs(now, -NO_SHOW_MS)),
        gt(bookings.endAt, now),
      ),
  },
  ending: {
    about: 'endAt',
    isDue: (now) => and(isDrivingSql, lte(bookings.endAt, addMs(now, ENDING_SOON_MS)), gt(bookings.endAt, now)),
  },
  late: { about: 'endAt', isDue: isOverdueSql },
  deadline_moved: {
    about: 'endAt',
    isDue: (now) => and(outageEndedSince(addMs(now, -OUTAGE_GRACE_MS)), isOpenSql, lte(bookings.startAt, now)),
  },
  unfinished_return: {
    about: 'actualEndAt',
    isDue: (now) => and(hasTheCarSql, lte(bookings.actualEndAt, addMs(now, -UNFINISHED_RETURN_MS))),
  },
}

export const listRemindersDue = ({ db }: DbScope, kind: ReminderKind, now: Date) => {
  const { about, isDue } = SCHEDULES[kind]
  const sent = db
    .select({ kind: reminders.kind })
    .from(reminders)
    .where(and(eq(reminders.bookingId, bookings.id), eq(reminders.kind, kind), eq(reminders.about, bookings[about])))
  return db
    .select({ id: bookings.id, booking: bookingColumns, car: { model: cars.model, plate: cars.plate } })
    .from(bookings)
    .innerJoin(cars, eq(cars.id, bookings.carId))
    .innerJoin(stations, eq(stations.id, bookings.stationId))
    .where(and(isDue(now), notExists(sent)))
}

/** False if the reminder is recorded already. */
export const insertReminder = async ({ db }: DbScope, kind: ReminderKind, booking: BookingRow) => {
  const about = booking[SCHEDULES[kind].about] ?? booking.endAt
  return hasRows(
    await db.insert(reminders).values({ bookingId: booking.id, kind, about }).onConflictDoNothing().returning(),
  )
}
