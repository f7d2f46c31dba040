import { index, jsonb, pgTable } from 'drizzle-orm/pg-core'
import { id, instant } from './columns'

/** Recent tries of one kind on one email address, which `id` names by a keyed digest. */
export const throttles = pgTable(
  'tallies',
  {
    id: id(),
    /** For each try, the millisecond at which it stops counting. */
    expiries: jsonb('lapses').$type<number[]>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
)
