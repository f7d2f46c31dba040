import { COMMAND_STATES, LOCK_ACTIONS, type Position } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { cars } from './cars'
import { id, instant, sequence } from './columns'
import { users } from './users'

export const lockCommands = pgTable(
  'lock_commands',
  {
    id: id(),
    seq: sequence(),
    bookingId: text().references(() => bookings.id),
    carId: text()
      .notNull()
      .references(() => cars.id),
    action: text({ enum: LOCK_ACTIONS }).notNull(),
    state: text({ enum: COMMAND_STATES }).notNull(),
    sentAt: instant().notNull(),
    /** Sent by the server itself, to close a car that nobody wanted open. */
    automatic: boolean().notNull().default(false),
    byStaff: boolean().notNull().default(false),
    /** An unlock that is kept back until the car says that its starter is free. */
    awaitsStarter: boolean().notNull().default(false),
    /** False when the command is known not to have left for the car. */
    mayArrive: boolean().notNull().default(true),
    /** The car's reply, or why the command did not reach it. */
    outcome: text(),
    answeredAt: instant(),
    /** When, in steady time, the gateway is next asked whether a reply was missed. */
    askAt: instant(),
    timesAsked: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.bookingId),
    index().on(table.carId, table.seq),
    uniqueIndex('lock_commands_one_in_flight')
      .on(table.carId)
      .where(sql`${table.state} = 'sent'`),
    index('lock_commands_to_ask')
      .on(table.askAt)
      .where(sql`${table.askAt} is not null`),
  ],
)

/** Who sent a command, and from where. Apart from the command, so that it goes with the account. */
export const commandSenders = pgTable(
  'command_senders',
  {
    commandId: text()
      .primaryKey()
      .references(() => lockCommands.id),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    position: jsonb().$type<Position>(),
  },
  (table) => [index().on(table.userId)],
)

/** Every reply in the car's own words, so that one received twice counts once. */
export const carReplies = pgTable(
  'car_replies',
  {
    carId: text()
      .notNull()
      .references(() => cars.id),
    replyId: text().notNull(),
    text: text().notNull(),
    /** Whether it says that the doors moved. */
    moved: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.carId, table.replyId] }), index().on(table.carId, table.at)],
)

/** A car that is open, or may be. The row goes when the car is locked. */
export const owedLocks = pgTable('owed_locks', {
  carId: text()
    .primaryKey()
    .references(() => cars.id),
  bookingId: text().references(() => bookings.id),
  /** The booking's renter asked for it open, so nothing is sent until the booking closes or moves to another car. */
  onClosing: boolean().notNull(),
  /** In steady time. */
  dueAt: instant().notNull(),
  tries: integer().notNull().default(0),
})

export type CommandRow = typeof lockCommands.$inferSelect
