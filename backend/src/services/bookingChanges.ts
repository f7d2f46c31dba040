import { canBecome, type BookingStatus } from '@rental/rules'
import { and, eq, sql } from 'drizzle-orm'
import { prepared } from '../gateways/database'
import { preparedWrite } from '../gateways/preparedWrite'
import { bookings, type BookingRow } from '../models/bookings'
import { lockCommands } from '../models/rentals'
import { conflict, found } from '../utils/refusal'
import type { Context, Transaction } from './dependencies'

const lockedBooking = prepared('lock_booking', (db) =>
  db
    .select()
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder('id')))
    .for('no key update'),
)

/** Every change to a booking starts here, so that two changes never interleave. */
export const lockBooking = async (tx: Transaction, id: string) => found(await lockedBooking(tx, { id }))

const glance = prepared('glance_at_booking', (db) =>
  db
    .select({
      id: bookings.id,
      carId: bookings.carId,
      stationId: bookings.stationId,
      startAt: bookings.startAt,
      endAt: bookings.endAt,
    })
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder('id'))),
)

/** Where and when a booking is, without its lock, for a caller who must lock its car first. */
export const glanceAtBooking = async (context: Context, id: string) => found(await glance(context, { id }))

export type Glance = Awaited<ReturnType<typeof glanceAtBooking>>

type Changes = Partial<Omit<BookingRow, 'id' | 'status'>>

const updateBooking = preparedWrite('update_booking', bookings, (db, changes) =>
  db
    .update(bookings)
    .set(changes)
    .where(eq(bookings.id, sql.placeholder('id'))),
)

/** Answers the booking as changed, which is what the next change must be given. Under its lock, that needs no reading back. */
const write = async (tx: Transaction, booking: BookingRow, changes: Partial<BookingRow>): Promise<BookingRow> => {
  await tx.sendAhead(updateBooking(tx, changes, { id: booking.id }))
  return { ...booking, ...changes }
}

export const changeBooking = (tx: Transaction, booking: BookingRow, changes: Changes) => write(tx, booking, changes)

export const changeStatus = (tx: Transaction, booking: BookingRow, status: BookingStatus, changes: Changes = {}) => {
  if (!canBecome(booking.status, status)) {
    throw conflict('wrong_state')
  }
  return write(tx, booking, { status, ...changes })
}

const commandInFlight = prepared('command_in_flight', (db) =>
  db
    .select({ id: lockCommands.id })
    .from(lockCommands)
    .where(and(eq(lockCommands.bookingId, sql.placeholder('bookingId')), eq(lockCommands.state, 'sent'))),
)

/** A booking is not closed or moved while its car may be opening. */
export const hasCommandInFlight = async (context: Context, bookingId: string) =>
  (await commandInFlight(context, { bookingId })).length > 0
