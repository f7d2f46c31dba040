import { CLAIM_EVENTS, CLAIM_KINDS, CLAIM_STATES, RETURN_FINDINGS, UNPAID_CLAIM_STATES } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, check, index, pgTable, text } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { id, instant, money, sequence } from './columns'
import { users } from './users'

/** The SQL twin of `isUnpaid`. It is here because an index uses it. */
export const isUnpaidSql = sql`state in ${UNPAID_CLAIM_STATES}`.inlineParams()

/** A claim changes only while its booking's row is held. */
export const claims = pgTable(
  'claims',
  {
    id: id(),
    seq: sequence(),
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    /** Null once the account is deleted. */
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: CLAIM_KINDS }).notNull(),
    state: text({ enum: CLAIM_STATES }).notNull(),
    /** What the renter pays. It is only ever lowered. */
    amount: money().notNull(),
    /** Whether the amount includes VAT, as the setting was when the claim was opened. */
    withVat: boolean().notNull(),
    photoKeys: text().array().notNull(),
    answerBy: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('claims_amount', sql`${table.amount} > 0`),
    index().on(table.bookingId),
    index().on(table.userId),
    index().on(table.seq),
    index().on(table.state, table.seq),
    index('claims_unpaid').on(table.userId).where(isUnpaidSql),
    index('claims_unanswered')
      .on(table.answerBy)
      .where(sql`${table.state} = 'open'`),
  ],
)

/** Who did what to a claim, and why. The first is its opening. */
export const claimEvents = pgTable(
  'claim_events',
  {
    seq: sequence().primaryKey(),
    claimId: text()
      .notNull()
      .references(() => claims.id),
    event: text({ enum: CLAIM_EVENTS }).notNull(),
    /** The claim's, after the event. */
    amount: money().notNull(),
    reason: text().notNull(),
    byId: text().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.claimId), index().on(table.byId)],
)

/** A row goes once staff have looked at the return. */
export const returnsToInspect = pgTable('returns_to_inspect', {
  bookingId: text()
    .primaryKey()
    .references(() => bookings.id, { onDelete: 'cascade' }),
  seq: sequence(),
  findings: text({ enum: RETURN_FINDINGS }).array().notNull(),
})

export type ClaimRow = typeof claims.$inferSelect
