import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { sequence } from './columns'
import { users } from './users'

/** The installs of the app on which an account has been signed in. */
export const installs = pgTable(
  'installs',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A keyed digest of the install's secret. */
    digest: text().notNull(),
    seq: sequence(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.digest] })],
)
