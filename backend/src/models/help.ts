import { HELP_KINDS } from '@rental/contract'
import type { Position } from '@rental/rules'
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { id, instant, sequence } from './columns'
import { users } from './users'

/** A report holds a position and free text, so it goes with its renter's account. */
export const helpReports = pgTable(
  'help_reports',
  {
    id: id(),
    seq: sequence(),
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: HELP_KINDS }).notNull(),
    note: text().notNull(),
    photoKeys: text().array().notNull(),
    position: jsonb().$type<Position>(),
    madeAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId), index().on(table.userId)],
)
