import type { Damage, Inspection } from '@rental/contract'
import { INSPECTION_PHASES } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { cars } from './cars'
import { id, instant, sequence } from './columns'

export const inspections = pgTable(
  'inspections',
  {
    id: id(),
    seq: sequence(),
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    /** A booking can be moved to another car; its inspection stays with this one. */
    carId: text()
      .notNull()
      .references(() => cars.id),
    phase: text({ enum: INSPECTION_PHASES }).notNull(),
    photoKeys: text().array().notNull(),
    fuelPercent: integer().notNull(),
    odometer: integer().notNull(),
    damages: jsonb().$type<Damage[]>().notNull(),
    /** Without it, an empty `damages` says nothing about the car. */
    damageAsked: boolean().notNull().default(false),
    /** How many times the renter had confirmed it, if their app says. */
    revision: integer(),
    /** Only ever added to. */
    corrections: jsonb().$type<Inspection['corrections']>().notNull().default([]),
    /** Written by release 0.1.0 only, when the car reported its odometer. The booking's `odometers` now say so. */
    carReported: boolean().notNull().default(false),
    /** One that a changed repeat replaced, or a check-out after which the car left the station again. */
    voided: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    index('inspections_with_damage')
      .on(table.carId, table.seq)
      .where(sql`${table.damages} <> '[]' or ${table.corrections} <> '[]'`),
  ],
)

export type InspectionRow = typeof inspections.$inferSelect
