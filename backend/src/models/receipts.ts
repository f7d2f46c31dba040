import type { Company, Receipt } from '@rental/contract'
import { integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { instant, money } from './columns'

/** A rental's running statement: its invoice, whose number it bears, less the refunds made since. */
export const receipts = pgTable('receipts', {
  bookingId: text()
    .primaryKey()
    .references(() => bookings.id),
  number: integer().notNull().unique(),
  issuedAt: instant().notNull(),
  operator: jsonb().$type<Receipt['operator']>().notNull(),
  /** Both are as they were then, and null once the account is deleted. */
  renterName: text(),
  company: jsonb().$type<Company>(),
  lines: jsonb().$type<Receipt['lines']>().notNull(),
  subtotal: money().notNull(),
  tax: money().notNull(),
  total: money().notNull(),
  /** The refunds that staff made, each with its Idempotency-Key. One with no credit note amended the invoice itself. */
  refunds: jsonb().$type<{ key: string; amount: number; creditNote?: number }[]>().notNull().default([]),
})

/** A sequence would leave a gap wherever a transaction rolls back. This row rolls back with it. */
export const serials = pgTable('serials', {
  name: text().primaryKey(),
  last: integer().notNull(),
})

export type ReceiptRow = typeof receipts.$inferSelect
