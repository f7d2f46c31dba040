import { MOVEMENT_KINDS, MOVEMENT_PURPOSES, type LedgerEntry } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { id, instant, money, sequence } from './columns'

/** Every movement of money, written before the processor hears of it. A trigger refuses changes and deletions. */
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
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.bookingId), index().on(table.createdAt, table.seq)],
)

/** What became of a movement, once that is certain. Append-only like the ledger. */
export const ledgerOutcomes = pgTable('ledger_outcomes', {
  movementId: text()
    .primaryKey()
    .references(() => ledger.id),
  succeeded: boolean().notNull(),
  message: text(),
  settledAt: instant().notNull(),
})

/** For a query of `ledger` that is left-joined to its outcomes. */
export const movementState = sql<
  LedgerEntry['state']
>`case ${ledgerOutcomes.succeeded} when true then 'succeeded' when false then 'failed' else 'pending' end`

/** The movements that have no outcome yet, and whose turn it is to see to each. Its times are steady time. */
export const unsettled = pgTable(
  'unsettled',
  {
    id: id().references(() => ledger.id),
    bookingId: text().notNull(),
    attemptId: text(),
    instruction: jsonb().notNull(),
    /** Goes up each time that someone takes the movement, so that whoever had it before can no longer send it or give it up. */
    turn: integer().notNull(),
    /** When anyone may take it. Null while the renter is with their bank. */
    dueAt: instant(),
    /** When a call that may still be on its way was made. */
    sentAt: instant(),
    challengePage: text(),
  },
  (table) => [index().on(table.bookingId), index().on(table.dueAt)],
)
