import { id, instant } from '@rental/contract'
import { isOpen, priceRental, type Period } from '@rental/rules'
import { desc, eq, sql } from 'drizzle-orm'
import * as z from 'zod'
import { prepared } from '../gateways/database'
import { bookings, type BookingRow } from '../models/bookings'
import { cars, stations } from '../models/catalog'
import { columnsOnWire } from '../models/columns'
import { readCursor } from '../utils/paging'
import { found, notFound } from '../utils/refusal'
import { carLooksColumns, stationColumns } from './catalogViews'
import type { Context } from './dependencies'

const { lastLat, lastLng, odometer, fuelPercent, locked } = cars

const surroundings = {
  car: carLooksColumns,
  reported: { lastLat, lastLng, odometer, fuelPercent, locked },
  station: stationColumns,
  carBack: sql<boolean>`${bookings.status} <> 'confirmed'
    or (select other.id from ${bookings} other where other.car_id = ${bookings.carId} and other.status = 'active') is null`,
}

export const listedBookingColumns = { booking: columnsOnWire(bookings), ...surroundings }

export const itsCar = eq(cars.id, bookings.carId)
export const itsStation = eq(stations.id, bookings.stationId)

const bookingById = prepared('booking_view', (db) => db
  .select({ booking: bookings, ...surroundings })
  .from(bookings)
  .innerJoin(cars, itsCar)
  .innerJoin(stations, itsStation)
  .where(eq(bookings.id, sql.placeholder('id'))))

type Row<Booking> = Omit<Awaited<ReturnType<typeof bookingById>>[number], 'booking'> & { booking: Booking }

/** A booking as the API gives it. Where the car is shows only on an open booking, and never while someone else has it. */
export const toBookingView = <Booking extends Period & Pick<BookingRow, 'terms' | 'status'>>({ booking, car, reported, station, carBack }: Row<Booking>) => {
  const { lastLat, lastLng, odometer, fuelPercent, locked } = reported
  const { extras, kmAllowed } = priceRental(booking.terms, booking)
  const position = { lat: lastLat ?? station.lat, lng: lastLng ?? station.lng }
  const carState = isOpen(booking.status) && carBack ? { position, odometer, fuelPercent, locked } : null
  // In Node 20, fields that follow a leading spread cost twenty times as much.
  return { extras, kmAllowed, car, station, carBack, carState, ...booking }
}

export const readBooking = async (context: Context, bookingId: string) => toBookingView(found(await bookingById(context, { id: bookingId })))

/** Someone else's booking is answered like one that does not exist. */
export const ownedBy = <Booking extends { userId: string | null }>(caller: { id: string }, booking: Booking) => {
  if (booking.userId !== caller.id) {
    throw notFound()
  }
  return booking
}

export const latestFirst = [desc(bookings.startAt), desc(bookings.id)]

export const bookingKey = ({ booking }: Row<{ id: string, startAt: string }>) => [booking.startAt, booking.id]

const cursorKey = z.tuple([instant, id])

/** Where a page of `latestFirst` bookings begins. */
export const readBookingCursor = (cursor: string | undefined) => {
  const [beforeStart, beforeId] = readCursor(cursor, cursorKey) ?? [new Date('9999-01-01'), '']
  return { beforeStart, beforeId }
}

export const beforeCursor = sql`(${bookings.startAt}, ${bookings.id}) < (${sql.placeholder('beforeStart')}, ${sql.placeholder('beforeId')})`
