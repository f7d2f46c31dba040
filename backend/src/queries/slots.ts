import { timeOutside, type Period } from '@rental/rules'
import { and, eq, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm'
import { brokenConstraint, type DbScope, type TransactionScope } from '../db/database'
import { prepared, type Placeholders } from '../db/prepared'
import { slots, type BookingRow } from '../models/bookings'
import { cars } from '../models/cars'
import { conflict } from '../utils/refusal'
import { first, hasRows } from '../utils/rows'
import { carInService, slotBlocks } from './availability'
import { ownBookingsOf } from './bookings'
import { paperFields } from './cars'

interface Slot extends Period {
  id: string
  carId: string
  bookingId: string | null
}

export interface Reservation extends Period {
  carId: string
  /** The time for which the booking that is being changed has this car already. */
  except?: Period
}

// Plain inserts that overlap can deadlock on the exclusion constraint. With this clause the loser simply gets no row.
const insertSlot = prepared('insert_slot', (db, { id, carId, startAt, endAt, bookingId }: Placeholders<Slot>) =>
  db.insert(slots).values({ id, carId, startAt, endAt, bookingId }).onConflictDoNothing().returning({ id: slots.id }),
)

/** A change that adds time both before and after its booking needs a second slot. */
const secondSlotId = (id: string) => `${id}+`

export const deleteReservation = async ({ db }: DbScope, id: string) => {
  await db.delete(slots).where(inArray(slots.id, [id, secondSlotId(id)]))
}

/** False if the car is taken for some of that time. */
export const insertReservation = async (scope: DbScope, reservation: Reservation & { id: string }) => {
  const { id, carId, except } = reservation
  const parts = except ? timeOutside(reservation, except) : [reservation]
  for (const [index, { startAt, endAt }] of parts.entries()) {
    const slot = { id: index === 0 ? id : secondSlotId(id), carId, startAt, endAt, bookingId: null }
    if (!hasRows(await insertSlot(scope, slot))) {
      if (index > 0) {
        await deleteReservation(scope, id)
      }
      return false
    }
  }
  return true
}

/** The reservation becomes the booking's slot, so the car is never free in between. */
export const assignReservation = prepared(
  'assign_reservation',
  (db, { id, bookingId }: Placeholders<{ id: string; bookingId: string }>) =>
    db.update(slots).set({ bookingId }).where(eq(slots.id, id)),
)

export const deleteSlotsOfBooking = async ({ db }: DbScope, bookingId: string) => {
  await db.delete(slots).where(eq(slots.bookingId, bookingId))
}

/** Gives a changed booking one slot for its whole time, all of which it or its reservation holds already. */
export const replaceSlots = async (tx: TransactionScope, booking: BookingRow, reservationId: string) => {
  const { id: bookingId, carId, startAt, endAt } = booking
  await deleteSlotsOfBooking(tx, bookingId)
  await deleteReservation(tx, reservationId)
  await tx.db.insert(slots).values({ id: reservationId, carId, startAt, endAt, bookingId })
}

/** Refuses, and so fails the transaction, if the other car is taken. */
export const moveSlots = async ({ db }: TransactionScope, bookingId: string, carId: string) => {
  try {
    await db.update(slots).set({ carId }).where(eq(slots.bookingId, bookingId))
  } catch (error) {
    throw brokenConstraint(error) === 'slots_no_overlap' ? conflict('car_unavailable') : error
  }
}

/**
 * When the booking's car is next taken after it and next blocked, its papers, and the renter's bookings. Undefined for
 * a car out of service.
 */
export const findNextUse = async ({ db }: DbScope, { carId, endAt, userId }: BookingRow) => {
  const nextStartOf = (kind: SQL): SQL<Date | null> => {
    const next = db
      .select({ startAt: sql`min(${slots.startAt})` })
      .from(slots)
      .where(and(eq(slots.carId, carId), gt(slots.endAt, endAt), kind))
    return sql`${next}`.mapWith(slots.startAt)
  }
  return first(
    await db
      .select({
        startAt: nextStartOf(slotBlocks(userId)),
        blockedAt: nextStartOf(isNotNull(slots.blockReason)),
        ...paperFields,
        ownBookings: ownBookingsOf(db, userId),
      })
      .from(cars)
      .where(and(eq(cars.id, carId), carInService)),
  )
}
