import type { SavedCard } from '@rental/contract'
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'
import { users } from './users'

/** Each time that a user gave a new card to be stored, whatever the bank then made of it. */
export const cardConsents = pgTable(
  'card_consents',
  {
    id: id(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for a card that came with no payment. */
    attemptId: text(),
    card: jsonb().$type<SavedCard>().notNull(),
    /** Of the rental terms, which say how a stored card is used. */
    termsVersion: text().notNull(),
    givenAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.givenAt)],
)
