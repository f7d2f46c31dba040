import type { api } from '@rental/contract'
import { BOOKING_STATUSES, isOpen } from '@rental/rules'
import { and, eq, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { bookings } from '../models/bookings'
import { cars, stations } from '../models/catalog'
import {
  beforeCursor,
  latestFirst,
  listedBookingColumns,
  readBookingCursor,
  toBookingPage,
} from '../services/bookingLists'
import { itsCar, itsStation, ownedBy, readBooking } from '../services/bookingViews'
import type { Controller } from './controller'

const { placeholder } = sql

const bookingsOfRenter = prepared('bookings_of_renter', (db) =>
  db
    .select(listedBookingColumns({}))
    .from(bookings)
    .innerJoin(cars, itsCar)
    .innerJoin(stations, itsStation)
    .where(
      and(
        eq(bookings.userId, placeholder('userId')),
        sql`${bookings.status} = any(${placeholder('statuses')})`,
        beforeCursor,
      ),
    )
    .orderBy(...latestFirst)
    .limit(placeholder('take')),
)

export const listBookings: Controller<typeof api.bookings> = async (
  deps,
  caller,
  { query: { group, cursor, limit } },
) => {
  const statuses = BOOKING_STATUSES.filter((status) => !group || isOpen(status) === (group === 'open'))
  const rows = await bookingsOfRenter(deps, {
    userId: caller.id,
    statuses,
    ...readBookingCursor(cursor),
    take: limit + 1,
  })
  return toBookingPage(rows, limit)
}

export const showBooking: Controller<typeof api.booking> = async (deps, caller, { params }) =>
  ownedBy(caller, await readBooking(deps, params.id))
