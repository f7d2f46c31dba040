import { hasTimedOut, isSilent } from '@rental/rules'
import { and, eq, sql } from 'drizzle-orm'
import { prepared, together } from '../gateways/database'
import { bookings, slots, type BookingRow } from '../models/bookings'
import { cars, stations, type CarRow } from '../models/catalog'
import { lockCommands, owedLocks } from '../models/rentals'
import { conflict, found } from '../utils/refusal'
import { lockBooking } from './bookingChanges'
import { failCommand } from './commandFailures'
import type { Context, Transaction } from './dependencies'

const { placeholder } = sql

/** A removed car is still followed while it has a booking or is owed a lock. */
export const carIsTracked = sql`(not ${cars.archived}
  or exists (select from ${slots} taken where taken.car_id = ${cars}.id)
  or exists (select from ${owedLocks} owed where owed.car_id = ${cars}.id))`

const lockedCar = prepared('lock_car', (db) =>
  db
    .select()
    .from(cars)
    .where(eq(cars.id, placeholder('id')))
    .for('no key update'),
)

const goingsOn = prepared('car_goings_on', (db) =>
  db
    .select({ holder: { id: bookings.id, endAt: bookings.endAt }, inFlight: lockCommands })
    .from(cars)
    .leftJoin(bookings, and(eq(bookings.carId, cars.id), sql`${bookings.status} = 'active'`))
    .leftJoin(lockCommands, and(eq(lockCommands.carId, cars.id), sql`${lockCommands.state} = 'sent'`))
    .where(eq(cars.id, placeholder('id'))),
)

/**
 * Everything done at a car starts here, so that two such things never interleave. A command whose 20 seconds are up
 * is failed first, so no rule waits for a job. `holder` is the car's active booking.
 */
export const lockCar = async (tx: Transaction, id: string) => {
  // Two statements, as one that waited for the lock would see the other tables as they were before.
  const [locked, around] = await together(lockedCar(tx, { id }), goingsOn(tx, { id }))
  const car = found(locked)
  const { holder, inFlight } = found(around)
  if (inFlight && hasTimedOut(inFlight.sentAt, tx.clock.now())) {
    await failCommand(tx, car, inFlight)
    return { car, holder, inFlight: null }
  }
  return { car, holder, inFlight }
}

export type CarScene = Awaited<ReturnType<typeof lockCar>>

export interface Scene extends CarScene {
  booking: BookingRow
}

/** Locks the car, then the booking. `seen` is the booking as it was read before. */
export const lockScene = async (tx: Transaction, seen: { id: string; carId: string }): Promise<Scene> => {
  const scene = await lockCar(tx, seen.carId)
  const booking = await lockBooking(tx, seen.id)
  if (booking.carId !== seen.carId) {
    throw conflict('wrong_state')
  }
  return { ...scene, booking }
}

export const isCarBack = ({ holder, booking }: Scene) => !holder || holder.id === booking.id

export const lastPosition = ({ lastLat, lastLng }: CarRow) =>
  lastLat === null || lastLng === null ? null : { lat: lastLat, lng: lastLng }

/** A silent car may have been driven since it gave its figure. */
export const reportedOdometer = (car: CarRow, now: Date) => (isSilent(car.reportedAt, now) ? null : car.odometer)

const stationById = prepared('station_of_booking', (db) =>
  db
    .select()
    .from(stations)
    .where(eq(stations.id, placeholder('stationId'))),
)

export const stationOf = async (context: Context, { stationId }: BookingRow) =>
  found(await stationById(context, { stationId }))

/** Where the car last reported, or its station if it never has. */
export const whereCarIs = async (context: Context, { car, booking }: Scene) =>
  lastPosition(car) ?? stationOf(context, booking)
