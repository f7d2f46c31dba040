import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { instant, sequence } from './columns'
import { users } from './users'

/** Each time that one of a person's identity photos was sent to a member of staff. */
export const documentLooks = pgTable(
  'document_looks',
  {
    seq: sequence().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    staffId: text().references(() => users.id, { onDelete: 'set null' }),
    lookedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.lookedAt), index().on(table.staffId)],
)
