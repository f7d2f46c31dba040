import { FUELS, TRANSMISSIONS } from '@rental/contract'
import { sql, type SQLWrapper } from 'drizzle-orm'
import { boolean, doublePrecision, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { catalogRecord, instant, money } from './columns'
import { stations } from './stations'

/** The SQL twin of `barePlate`, for plates as they are stored: in capitals. */
export const barePlateSql = (plate: SQLWrapper) => sql`regexp_replace(${plate}, '[ -]', '', 'g')`

export const cars = pgTable(
  'cars',
  {
    ...catalogRecord(),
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
      .on(barePlateSql(table.plate))
      .where(sql`not ${table.archived}`),
    uniqueIndex('cars_deviceId')
      .on(table.deviceId)
      .where(sql`not ${table.archived}`),
  ],
)

export type CarRow = typeof cars.$inferSelect
