import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { VERSIONED_PAGES } from '../config/settings'
import { id, instant, sequence } from './columns'
import { users } from './users'

/** Every text of the terms and the privacy notice that has been in force. */
export const pageVersions = pgTable(
  'page_versions',
  {
    page: text({ enum: VERSIONED_PAGES }).notNull(),
    /** A digest of `html`. */
    version: text().notNull(),
    seq: sequence(),
    html: text().notNull(),
    publishedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.page, table.version] })],
)

/** What a user accepted at sign-up and with each set of documents. A booking has its own `termsVersion`. */
export const acceptances = pgTable(
  'acceptances',
  {
    id: id(),
    seq: sequence(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    occasion: text({ enum: ['sign_up', 'documents'] }).notNull(),
    page: text({ enum: VERSIONED_PAGES }).notNull(),
    version: text().notNull(),
    acceptedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
)
