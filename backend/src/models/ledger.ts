import { MOVEMENT_KINDS, MOVEMENT_PURPOSES, VERDICTS, type MovementState } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, check, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant, money, sequence } from './columns'

/** Every movement of money, written before the processor is called. A trigger refuses changes and deletions. */
export const ledger = pgTable(
  'ledger',
  {
    /** The id that the processor is sent. */
    id: id(),
    seq: sequence(),
    kind: text({ enum: MOVEMENT_KINDS }).notNull(),
    purpose: text({ enum: MOVEMENT_PURPOSES }).notNull(),
    amount: money().notNull(),
    /** Chosen before the booking exists. After a Confirm that was refused, it never does. */
    bookingId: text().notNull(),
    attemptId: text(),
    parentId: text(),
    /** Null on the movements of the rental itself. */
    claimId: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    index().on(table.createdAt, table.seq),
    // Card rules: no claim is taken from the deposit, and damage is charged only at the renter's own request.
    check('ledger_claims_spare_deposit', sql`${table.claimId} is null or ${table.kind} in ('charge', 'refund')`),
    check('ledger_damage_asked', sql`${table.purpose} <> 'damage' or ${table.attemptId} is not null`),
  ],
)

/** What became of a movement, once that is certain. Append-only like the ledger. */
export const ledgerOutcomes = pgTable('ledger_outcomes', {
  movementId: text()
    .primaryKey()
    .references(() => ledger.id),
  succeeded: boolean().notNull(),
  message: text(),
  settledAt: instant().notNull(),
  /** Null if the renter did not come back from 3-D Secure, or was never sent there. */
  verdict: text({ enum: VERDICTS }),
})

/** For a query of `ledger` that is left-joined to its outcomes. */
export const movementState = sql<MovementState>`case ${ledgerOutcomes.succeeded}
  when true then 'succeeded' when false then 'failed' else 'pending'
end`

/** The movements that have no outcome yet, each with its lease. Its times are steady time. */
export const unsettled = pgTable(
  'unsettled',
  {
    id: id().references(() => ledger.id),
    bookingId: text().notNull(),
    attemptId: text(),
    instruction: jsonb().notNull(),
    /** Goes up with each new lease, so that whoever had the last one can no longer send the movement or give it up. */
    lease: integer('turn').notNull(),
    /** When anyone may lease it. Null while the renter is with their bank. */
    dueAt: instant(),
    /** When a call that may still be on its way was made. */
    sentAt: instant(),
    challengePage: text(),
  },
  (table) => [index().on(table.bookingId), index().on(table.dueAt)],
)
