import { EXTRA_KINDS, FUELS, TRANSMISSIONS } from '@rental/contract'
import { sql } from 'drizzle-orm'
import { boolean, date, doublePrecision, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { id, instant, money, sequence } from './columns'

/** An archived record has left every list, and stays for the bookings that used it. */
const record = () => ({ id: id(), seq: sequence(), archived: boolean().notNull().default(false) })

export const stations = pgTable('stations', {
  ...record(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  returnRadiusM: integer().notNull().default(100),
  active: boolean().notNull().default(true),
})

export const cars = pgTable(
  'cars',
  {
    ...record(),
    stationId: text()
      .notNull()
      .references(() => stations.id),
    plate: text().notNull(),
    model: text().notNull(),
    seats: integer().notNull(),
    transmission: text({ enum: TRANSMISSIONS }).notNull(),
    fuel: text({ enum: FUELS }).notNull(),
    photoKey: text(),
    hourlyRate: money().notNull(),
    dailyRate: money().notNull(),
    kmPerDayIncluded: integer().notNull(),
    extraKmRate: money().notNull(),
    deviceId: text().notNull(),
    /** The one status that is set by hand. The others follow from bookings. */
    inMaintenance: boolean().notNull().default(false),

    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    odometer: integer(),
    fuelPercent: integer(),
    /** Follows the last command that the car acknowledged. */
    locked: boolean().notNull().default(true),
    reportedAt: instant(),
  },
  (table) => [
    index().on(table.stationId, table.seq),
    uniqueIndex('cars_plate')
      .on(sql`regexp_replace(${table.plate}, '[ -]', '', 'g')`)
      .where(sql`not ${table.archived}`),
    uniqueIndex('cars_deviceId')
      .on(table.deviceId)
      .where(sql`not ${table.archived}`),
  ],
)

export const protectionPlans = pgTable('protection_plans', {
  ...record(),
  name: text().notNull(),
  deductible: money().notNull(),
  pricePerDay: money().notNull(),
  /** Null follows the deductible. */
  deposit: money(),
  active: boolean().notNull().default(true),
})

export const extras = pgTable('extras', {
  ...record(),
  kind: text({ enum: EXTRA_KINDS }).notNull(),
  label: text().notNull(),
  unitPrice: money().notNull(),
  perDay: boolean().notNull(),
  maxQty: integer().notNull(),
  kmPerUnit: integer(),
})

export const holidays = pgTable('holidays', {
  date: date().primaryKey(),
  name: text().notNull(),
})

export type StationRow = typeof stations.$inferSelect
export type CarRow = typeof cars.$inferSelect
export type ExtraRow = typeof extras.$inferSelect
