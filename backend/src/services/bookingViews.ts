import { id, instant } from '@rental/contract'
import { isOpen, priceRental } from '@rental/rules'
import { desc, eq, sql } from 'drizzle-orm'
import * as z from 'zod'
import { prepared, type Db } from '../gateways/database'
import { bookings } from '../models/bookings'
import { cars, stations } from '../models/catalog'
import { readCursor } from '../utils/paging'
import { found, notFound } from '../utils/refusal'
import { carLooksColumns, stationColumns } from './catalogViews'
import type { Context } from './dependencies'

const { lastLat, lastLng, odometer, fuelPercent, locked } = cars

export const bookingViewColumns = {
  booking: bookings,
  car: { ...carLooksColumns, lastLat, lastLng, odometer, fuelPercent, locked },
  station: stationColumns,
  carBack: sql<boolean>`${bookings.status} <> 'confirmed'
    or (select other.id from ${bookings} other where other.car_id = ${bookings.carId} and other.status = 'active') is null`,
}

export const selectBookingViews = (db: Db) => db
  .select(bookingViewColumns)
  .from(bookings)
  .innerJoin(cars, eq(cars.id, bookings.carId))
  .innerJoin(stations, eq(stations.id, bookings.stationId))

export type BookingViewRow = Awaited<ReturnType<typeof selectBookingViews>>[number]

/** A booking as the API gives it. Where the car is shows only on an open booking, and never while someone else has it. */
export const toBookingView = ({ booking, car, station, carBack }: BookingViewRow) => {
  const { lastLat, lastLng, odometer, fuelPercent, locked, ...looks } = car
  const { extras, kmAllowed } = priceRental(booking.terms, booking)
  const position = { lat: lastLat ?? station.lat, lng: lastLng ?? station.lng }
  const carState = isOpen(booking.status) && carBack ? { position, odometer, fuelPercent, locked } : null
  return { ...booking, extras, kmAllowed, car: looks, station, carBack, carState }
}

export type BookingView = ReturnType<typeof toBookingView>

const bookingById = prepared('booking_view', (db) => selectBookingViews(db).where(eq(bookings.id, sql.placeholder('id'))))

export const readBooking = async (context: Context, bookingId: string) => toBookingView(found(await bookingById(context, { id: bookingId })))

/** Someone else's booking is answered like one that does not exist. */
export const ownedBy = <Booking extends { userId: string | null }>(caller: { id: string }, booking: Booking) => {
  if (booking.userId !== caller.id) {
    throw notFound()
  }
  return booking
}

export const latestFirst = [desc(bookings.startAt), desc(bookings.id)]

export const bookingKey = ({ booking }: BookingViewRow) => [booking.startAt, booking.id]

const cursorKey = z.tuple([instant, id])

/** Where a page of `latestFirst` bookings begins. */
export const readBookingCursor = (cursor: string | undefined) => {
  const [beforeStart, beforeId] = readCursor(cursor, cursorKey) ?? [new Date('9999-01-01'), '']
  return { beforeStart, beforeId }
}

export const beforeCursor = sql`(${bookings.startAt}, ${bookings.id}) < (${sql.placeholder('beforeStart')}, ${sql.placeholder('beforeId')})`
