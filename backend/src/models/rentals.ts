import { COMMAND_STATES, LOCK_ACTIONS, type Damage } from '@rental/contract'
import { INSPECTION_PHASES } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { cars } from './catalog'
import { id, instant } from './columns'

export const inspections = pgTable('inspections', {
  id: id(),
  bookingId: text().notNull().references(() => bookings.id),
  phase: text({ enum: INSPECTION_PHASES }).notNull(),
  photoKeys: text().array().notNull(),
  fuelPercent: integer().notNull(),
  odometer: integer().notNull(),
  damages: jsonb().$type<Damage[]>().notNull(),
  createdAt: instant().notNull(),
}, (table) => [index().on(table.bookingId)])

export const lockCommands = pgTable('lock_commands', {
  id: id(),
  bookingId: text().references(() => bookings.id),
  carId: text().notNull().references(() => cars.id),
  action: text({ enum: LOCK_ACTIONS }).notNull(),
  state: text({ enum: COMMAND_STATES }).notNull(),
  sentAt: instant().notNull(),
}, (table) => [index().on(table.bookingId), uniqueIndex('lock_commands_one_in_flight').on(table.carId).where(sql`${table.state} = 'sent'`)])
