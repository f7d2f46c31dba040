import {
  BOOKING_STATUSES,
  CAR_PROBLEMS,
  DEPOSIT_STATES,
  NO_ODOMETERS,
  type Odometers,
  type OutageOnWire,
  type Terms,
} from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { cars } from './cars'
import { id, instant, money } from './columns'
import { extras } from './extras'
import { protectionPlans } from './protectionPlans'
import { stations } from './stations'
import { users } from './users'

export const bookings = pgTable(
  'bookings',
  {
    id: id(),
    /** Null once the account is deleted. */
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    carId: text()
      .notNull()
      .references(() => cars.id),
    /** As they were when the booking closed. Null while it is open. */
    carPlate: text(),
    carModel: text(),
    stationId: text()
      .notNull()
      .references(() => stations.id),
    protectionPlanId: text()
      .notNull()
      .references(() => protectionPlans.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    terms: jsonb().$type<Terms>().notNull(),
    /** Of the rental terms that Confirm accepted. */
    termsVersion: text(),
    createdAt: instant().notNull(),

    quotedTotal: money().notNull(),
    finalTotal: money(),
    balanceDue: money().notNull().default(0),
    paymentId: text(),
    depositHoldId: text(),
    depositState: text({ enum: DEPOSIT_STATES }).notNull(),
    depositDueAt: instant(),
    /** Staff made the rental free. */
    waived: boolean().notNull().default(false),
    freeCancellationOver: boolean().notNull().default(false),
    timesLate: integer().notNull().default(0),

    checkInStartedAt: instant(),
    checkedInAt: instant(),
    unlockedAt: instant(),
    actualEndAt: instant(),
    checkedOutAt: instant(),
    kmStart: integer(),
    kmEnd: integer(),
    odometers: jsonb().$type<Odometers>().notNull().default(NO_ODOMETERS),
    /** The excuse that lasts. A renter is also excused for as long as their car cannot serve them. */
    excused: boolean().notNull().default(false),
    unlockFailed: boolean().notNull().default(false),
    carReplaced: boolean().notNull().default(false),
    /** Of the car that the renter chose, once it has been replaced. */
    seatsBooked: integer(),
    returnsUndone: integer().notNull().default(0),
    /** What the renter was last told is wrong with their car. */
    toldProblem: text({ enum: CAR_PROBLEMS }),
    odometerInDoubt: boolean().notNull().default(false),
  },
  (table) => [
    check('bookings_period', sql`${table.startAt} < ${table.endAt}`),
    index().on(table.userId, table.startAt, table.id),
    index().on(table.carId, table.startAt, table.id),
    index().on(table.startAt, table.id),
    index('bookings_confirmed')
      .on(table.startAt)
      .where(sql`${table.status} = 'confirmed'`),
    index('bookings_open')
      .on(table.startAt, table.id)
      .where(sql`${table.status} = 'confirmed' or ${table.status} = 'active'`),
    index('bookings_closed')
      .on(table.status, table.startAt, table.id)
      .where(sql`${table.status} <> 'confirmed' and ${table.status} <> 'active'`),
    index('bookings_owing')
      .on(table.userId)
      .where(sql`${table.balanceDue} > 0`),
    index('bookings_deposit_due')
      .on(table.depositDueAt)
      .where(sql`${table.depositDueAt} is not null`),
    uniqueIndex('bookings_one_active')
      .on(table.carId)
      .where(sql`${table.status} = 'active' and not ${table.odometerInDoubt}`),
  ],
)

export const bookingExtras = pgTable(
  'booking_extras',
  {
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    extraId: text()
      .notNull()
      .references(() => extras.id),
    qty: integer().notNull(),
    lineTotal: money().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.extraId] })],
)

/**
 * The time for which a car is taken: by an open booking, by a reservation that waits for its payment, or by a block.
 * Rows go when the booking closes, so the table stays small. The first migration adds the constraint that refuses an
 * overlap.
 */
export const slots = pgTable(
  'slots',
  {
    id: id(),
    carId: text()
      .notNull()
      .references(() => cars.id),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** Null on a reservation and on a block. */
    bookingId: text().references(() => bookings.id),
    /** Only a block has one. */
    blockReason: text(),
  },
  (table) => [index().on(table.bookingId), index().on(table.carId, table.endAt, table.startAt)],
)

export type BookingRow = typeof bookings.$inferSelect & { outages: OutageOnWire[] }
