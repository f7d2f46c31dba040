import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant, sequence } from './columns'
import { users } from './users'

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    /** When a staff member passed the second step for it, in steady time. */
    secondStepAt: instant(),
  },
  (table) => [index().on(table.userId)],
)

/** A phone's address for pushes. It ends with the session that last registered it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    seq: sequence(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
)
