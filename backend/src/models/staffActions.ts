import { RECORDED_ACTIONS } from '@rental/contract'
import { USER_STATUSES } from '@rental/rules'
import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { id, instant, sequence } from './columns'
import { lockCommands } from './commands'
import { users } from './users'

/** What staff did by hand to a booking, a car or an account, and why. */
export const staffActions = pgTable(
  'staff_actions',
  {
    id: id(),
    seq: sequence(),
    action: text({ enum: RECORDED_ACTIONS }).notNull(),
    reason: text().notNull(),
    staffId: text().references(() => users.id, { onDelete: 'set null' }),
    bookingId: text().references(() => bookings.id),
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    /** On a lock or an unlock. */
    commandId: text().references(() => lockCommands.id),
    /** On a suspension: the status to which the account goes back. */
    statusBefore: text({ enum: USER_STATUSES }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    index().on(table.userId),
    index().on(table.staffId),
    index().on(table.commandId),
  ],
)
