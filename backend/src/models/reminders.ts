import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { instant } from './columns'

export const reminders = pgTable(
  'reminders',
  {
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    kind: text({
      enum: ['check_in_open', 'not_arrived', 'ending', 'late', 'unfinished_return', 'deadline_moved'],
    }).notNull(),
    /** The start or end that it was about, so that an extended rental is reminded again. */
    about: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookingId, table.kind, table.about] })],
)

export type ReminderKind = (typeof reminders.$inferSelect)['kind']
