import { pgTable, text } from 'drizzle-orm/pg-core'
import { instant } from './columns'
import { users } from './users'

/** The newest code for a forgotten password. */
export const resetCodes = pgTable('reset_codes', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  digest: text().notNull(),
  expiresAt: instant().notNull(),
})

/** The newest code that confirms an address. It stays once it is used, so that a repeat can be told from a guess. */
export const emailCodes = pgTable('email_codes', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Of the code together with the address to which it went. */
  digest: text().notNull(),
  expiresAt: instant().notNull(),
})
