import { sql } from 'drizzle-orm'
import { index, pgTable, text, unique } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { cars } from './cars'
import { id, instant, sequence } from './columns'
import { users } from './users'

/** Events that staff are told of. The message names cars and amounts, never people. */
export const alerts = pgTable(
  'alerts',
  {
    id: id(),
    seq: sequence(),
    kind: text().notNull(),
    /** With `kind`, names the event, so that it is raised once. */
    subject: text().notNull(),
    message: text().notNull(),
    bookingId: text().references(() => bookings.id),
    /** For an event about a car, which leads to the car's page unless it has a booking. */
    carId: text().references(() => cars.id),
    /** For an event about an account. Staff are shown whose it is, and the alert goes with the account. */
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    dismissedAt: instant(),
  },
  (table) => [
    unique().on(table.kind, table.subject),
    index()
      .on(table.userId)
      .where(sql`${table.userId} is not null`),
    index('alerts_open')
      .on(table.seq)
      .where(sql`${table.dismissedAt} is null`),
  ],
)
