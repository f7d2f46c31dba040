import { index, integer, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'

/** What a write with an `Idempotency-Key` was first answered. Payments and uploads keep their own keys. */
export const outcomes = pgTable(
  'outcomes',
  {
    /** A keyed digest of the sender and the key. */
    id: id(),
    /** A keyed digest of the request. Null for a key that was settled before any request came with it. */
    fingerprint: text(),
    /** The status and the body, encrypted so that only the key opens them. Null once whom they name is deleted. */
    sealed: text(),
    /** The ids in the body, by which a deletion finds it. */
    mentions: text().array().notNull(),
    /** How often the key has come with another request. */
    mismatches: integer().notNull().default(0),
    /** In steady time. */
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.createdAt), index().using('gin', table.mentions)],
)

export type OutcomeRow = typeof outcomes.$inferSelect
