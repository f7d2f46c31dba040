import { FUELS, TRANSMISSIONS } from '@rental/contract'
import { CAR_ALARMS, COMMAND_SENDERS, STAFF_USES, STARTER_STATES, THEFT_SIGNS } from '@rental/rules'
import { sql, type SQLWrapper } from 'drizzle-orm'
import { boolean, date, doublePrecision, index, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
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
    /** Its closed bookings may show these, and are found by them. */
    formerPlates: text().array().notNull().default([]),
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
    /** Where the key is kept in this car, if not where the operator's setting says. */
    keyHint: text(),
    insuranceExpiry: date(),
    fitnessExpiry: date(),
    revenueLicenseExpiry: date(),
    /** The expiry dates of which staff have been sent a warning. */
    warnedExpiries: date().array().notNull().default([]),

    /** When the tracker was last heard, with or without a fix. Each figure below has a time of its own. */
    reportedAt: instant(),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    /** Of the last fix, or of when a silent car was taken to be at its station. Older fixes are ignored. */
    positionAt: instant(),
    /** The report that gave the last fix, so that one received twice is not two in a row. */
    fixId: text(),
    previousLat: doublePrecision(),
    previousLng: doublePrecision(),
    previousPositionAt: instant(),
    odometer: integer(),
    odometerAt: instant(),
    /** When the odometer first showed its present figure. */
    odometerSince: instant(),
    odometerLeftOut: boolean().notNull().default(false),
    fuelPercent: integer(),
    fuelAt: instant(),
    ignition: boolean(),
    ignitionAt: instant(),
    /** Motion, speed and alarms are those of the newest report. */
    motion: boolean(),
    speedKmh: integer(),
    alarms: text({ enum: CAR_ALARMS }).array().notNull().default([]),
    /** When it was last being driven or towed. */
    movedAt: instant(),

    /** Since when it has stood within its station's radius. */
    parkedSince: instant(),
    /** Since when it has been outside that radius, with or without a rental. */
    awaySince: instant(),
    /** From the first sign of theft until it is back. */
    suspectedSince: instant(),
    /** Those of which staff have been told since then. */
    theftSigns: text({ enum: THEFT_SIGNS }).array().notNull().default([]),
    staffUse: text({ enum: STAFF_USES }),

    /** Follows the last command that the car acknowledged. */
    locked: boolean().notNull().default(true),
    /** Who sent that command, if it was a lock. */
    lockedBy: text({ enum: COMMAND_SENDERS }),
    starter: text({ enum: STARTER_STATES }).notNull().default('free'),
    starterSentAt: instant(),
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
