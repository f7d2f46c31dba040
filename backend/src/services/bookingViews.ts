import type { Booking } from '@rental/contract'
import { OPEN_STATUSES, priceRental, type Period, type Terms } from '@rental/rules'
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { bookings } from '../models/bookings'
import { cars, stations } from '../models/catalog'
import { asJson } from '../models/json'
import { found, notFound } from '../utils/refusal'
import { carLooksColumns, stationColumns } from './catalogViews'
import type { Context } from './dependencies'

const carBack = sql<boolean>`(${bookings.status} <> 'confirmed'
  or (select other.id from ${bookings} other where other.car_id = ${bookings.carId} and other.status = 'active') is null)`

const lastReport = asJson({
  position: {
    lat: sql`coalesce(${cars.lastLat}, ${stations.lat})`,
    lng: sql`coalesce(${cars.lastLng}, ${stations.lng})`,
  },
  odometer: cars.odometer,
  fuelPercent: cars.fuelPercent,
  locked: cars.locked,
})

/** Where the car is shows only on an open booking, and never while someone else has it. */
const carState = sql<
  Booking['carState']
>`case when ${inArray(bookings.status, OPEN_STATUSES).inlineParams()} and ${carBack} then ${lastReport} end`

/** For a query of `bookings` that is joined to `itsCar` and `itsStation`. */
export const bookingColumns = {
  ...getTableColumns(bookings),
  car: asJson(carLooksColumns),
  station: asJson(stationColumns),
  carBack,
  carState,
}

export const itsCar = eq(cars.id, bookings.carId)
export const itsStation = eq(stations.id, bookings.stationId)

const bookingById = prepared('booking_view', (db) =>
  db
    .select(bookingColumns)
    .from(bookings)
    .innerJoin(cars, itsCar)
    .innerJoin(stations, itsStation)
    .where(eq(bookings.id, sql.placeholder('id'))),
)

export type Priced = Period & { terms: Terms }

/** What the API adds to a booking from its terms. */
export const pricedFields = (booking: Priced) => {
  const { extras, kmAllowed } = priceRental(booking.terms, booking)
  return { extras, kmAllowed }
}

export const toBookingView = <Row extends Priced>(row: Row) => Object.assign(row, pricedFields(row))

export const readBooking = async (context: Context, bookingId: string) =>
  toBookingView(found(await bookingById(context, { id: bookingId })))

/** Someone else's booking is answered like one that does not exist. */
export const ownedBy = <Booking extends { userId: string | null }>(caller: { id: string }, booking: Booking) => {
  if (booking.userId !== caller.id) {
    throw notFound()
  }
  return booking
}
