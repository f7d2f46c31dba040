import { and, eq, gt, sql, type SQL } from 'drizzle-orm'
import { brokenConstraint, type DbScope, type TransactionScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { slots, type BookingRow } from '../models/bookings'
import { cars } from '../models/cars'
import { conflict } from '../utils/refusal'
import { first, hasRows } from '../utils/rows'
import { carInService, slotBlocks } from './availability'

type Reservation = Omit<typeof slots.$inferSelect, 'bookingId'>

// Plain inserts that overlap can deadlock on the exclusion constraint. With this clause the loser simply gets no row.
const insertSlot = prepared('insert_reservation', (db, { id, carId, startAt, endAt }: Placeholders<Reservation>) =>
  db.insert(slots).values({ id, carId, startAt, endAt }).onConflictDoNothing().returning({ id: slots.id }),
)

/** False if the car is taken for some of that time. */
export const insertReservation = async (scope: DbScope, reservation: Reservation) =>
  hasRows(await insertSlot(scope, reservation))

/** The reservation becomes the booking's slot, so the car is never free in between. */
export const assignReservation = prepared(
  'assign_reservation',
  (db, { id, bookingId }: Placeholders<{ id: string; bookingId: string }>) =>
    db.update(slots).set({ bookingId }).where(eq(slots.id, id)),
)

export const deleteReservation = async ({ db }: DbScope, id: string) => {
  await db.delete(slots).where(eq(slots.id, id))
}

export const deleteSlotsOfBooking = async ({ db }: DbScope, bookingId: string) => {
  await db.delete(slots).where(eq(slots.bookingId, bookingId))
}

/** Refuses, and so fails the transaction, if the other car is taken. */
export const moveSlots = async ({ db }: TransactionScope, bookingId: string, carId: string) => {
  try {
    await db.update(slots).set({ carId }).where(eq(slots.bookingId, bookingId))
  } catch (error) {
    throw brokenConstraint(error) === 'slots_no_overlap' ? conflict('car_unavailable') : error
  }
}

/** When the booking's car is next taken after it, if ever. Undefined if the car is out of service. */
export const findNextUse = async ({ db }: DbScope, { carId, endAt, userId }: BookingRow) => {
  const nextStart = db
    .select({ startAt: sql`min(${slots.startAt})` })
    .from(slots)
    .where(and(eq(slots.carId, carId), gt(slots.endAt, endAt), slotBlocks(userId)))
  const startAt: SQL<Date | null> = sql`${nextStart}`.mapWith(slots.startAt)
  return first(
    await db
      .select({ startAt })
      .from(cars)
      .where(and(eq(cars.id, carId), carInService)),
  )
}
