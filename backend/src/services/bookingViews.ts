import { isOpen, priceRental, type Period, type Point } from '@rental/rules'
import { eq, getTableColumns, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { bookings, type BookingRow } from '../models/bookings'
import { cars, stations, type CarRow } from '../models/catalog'
import { found, notFound } from '../utils/refusal'
import { carLooksColumns, stationColumns } from './catalogViews'
import type { Context } from './dependencies'

const { lastLat, lastLng, odometer, fuelPercent, locked } = cars

export const reportedColumns = { lastLat, lastLng, odometer, fuelPercent, locked }

export const carBack = sql<boolean>`${bookings.status} <> 'confirmed'
  or (select other.id from ${bookings} other where other.car_id = ${bookings.carId} and other.status = 'active') is null`

export const bookingViewColumns = { booking: { ...getTableColumns(bookings), carBack }, car: carLooksColumns, station: stationColumns, reported: reportedColumns }

export const itsCar = eq(cars.id, bookings.carId)
export const itsStation = eq(stations.id, bookings.stationId)

const bookingById = prepared('booking_view', (db) => db
  .select(bookingViewColumns)
  .from(bookings)
  .innerJoin(cars, itsCar)
  .innerJoin(stations, itsStation)
  .where(eq(bookings.id, sql.placeholder('id'))))

export type BookingFacts = Period & Pick<BookingRow, 'terms' | 'status'> & { carBack: boolean }

export interface Whereabouts {
  reported: Pick<CarRow, keyof typeof reportedColumns>
  station: Point
}

/** What the API adds to a stored booking. Where the car is shows only on an open booking, and never while someone else has it. */
export const workedOutFields = (booking: BookingFacts, { reported, station }: Whereabouts) => {
  const { lastLat, lastLng, odometer, fuelPercent, locked } = reported
  const { extras, kmAllowed } = priceRental(booking.terms, booking)
  const position = { lat: lastLat ?? station.lat, lng: lastLng ?? station.lng }
  return { extras, kmAllowed, carState: isOpen(booking.status) && booking.carBack ? { position, odometer, fuelPercent, locked } : null }
}

// In Node 20, fields that follow a leading spread cost twenty times as much.
export const toBookingView = (row: Awaited<ReturnType<typeof bookingById>>[number]) =>
  ({ car: row.car, station: row.station, ...workedOutFields(row.booking, row), ...row.booking })

export const readBooking = async (context: Context, bookingId: string) => toBookingView(found(await bookingById(context, { id: bookingId })))

/** Someone else's booking is answered like one that does not exist. */
export const ownedBy = <Booking extends { userId: string | null }>(caller: { id: string }, booking: Booking) => {
  if (booking.userId !== caller.id) {
    throw notFound()
  }
  return booking
}
