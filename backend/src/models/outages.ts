import { OUTAGE_CAUSES } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, index, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { instant } from './columns'

export const outages = pgTable(
  'outages',
  {
    cause: text({ enum: OUTAGE_CAUSES }).notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    ongoing: boolean().notNull(),
    restoredAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.cause, table.startAt] }),
    index().on(table.endAt),
    uniqueIndex('outages_one_pause')
      .on(table.cause)
      .where(sql`${table.cause} = 'restore' and ${table.ongoing}`),
  ],
)

/** One row: when any server process last wrote to the database. */
export const heartbeat = pgTable('heartbeat', {
  single: boolean().primaryKey().default(true),
  businessAt: instant().notNull(),
  realAt: instant().notNull(),
})

/** Rentals whose cars were handed back during a pause. They are completed when it ends. */
export const waitingReturns = pgTable('waiting_returns', {
  bookingId: text()
    .primaryKey()
    .references(() => bookings.id, { onDelete: 'cascade' }),
})

export type OutageRow = typeof outages.$inferSelect
