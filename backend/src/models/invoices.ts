import type { Company, Receipt } from '@rental/contract'
import { INVOICE_KINDS } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { check, index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core'
import { bookings } from './bookings'
import { instant, money } from './columns'
import { users } from './users'

/** Invoices and credit notes, in one series. A trigger refuses every change but taking the buyer off. */
export const invoices = pgTable(
  'invoices',
  {
    number: integer().primaryKey(),
    kind: text({ enum: INVOICE_KINDS }).notNull(),
    bookingId: text()
      .notNull()
      .references(() => bookings.id),
    /** Null on the documents of the rental itself. */
    claimId: text(),
    /** On a credit note, the number of the invoice that it lowers. */
    credits: integer(),
    issuedAt: instant().notNull(),
    operator: jsonb().$type<Receipt['operator']>().notNull(),
    /** Both are null once the account is deleted. */
    renterName: text(),
    company: jsonb().$type<Company>(),
    carModel: text().notNull(),
    carPlate: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    lines: jsonb().$type<Receipt['lines']>().notNull(),
    /** Amounts are positive on a credit note too. */
    subtotal: money().notNull(),
    tax: money().notNull(),
    total: money().notNull(),
  },
  (table) => [
    index().on(table.bookingId),
    index().on(table.issuedAt, table.number),
    uniqueIndex('invoices_one_for_each_sale')
      .on(table.bookingId, sql`coalesce(${table.claimId}, '')`)
      .where(sql`${table.kind} = 'invoice'`),
    check('invoices_add_up', sql`${table.subtotal} + ${table.tax} = ${table.total}`),
  ],
)

/** The company that a renter's next invoices will name. */
export const companies = pgTable('companies', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  details: jsonb().$type<Company>().notNull(),
})

export type InvoiceRow = typeof invoices.$inferSelect
