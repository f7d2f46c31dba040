import { and, eq, inArray, isNull, sql } from 'drizzle-orm'
import type { DbScope, TransactionScope } from '../db/database'
import { bookings, type BookingRow } from '../models/bookings'
import { cars } from '../models/cars'
import { companies, invoices, type InvoiceRow } from '../models/invoices'
import { serials } from '../models/receipts'
import { first, found } from '../utils/rows'
import { fullNameOf } from './users'

const SERIES = 'receipt'

/** The next number of the one series. Every other document waits for it until this transaction ends. */
const takeInvoiceNumber = async ({ db }: TransactionScope) => {
  const taken = await db
    .insert(serials)
    .values({ name: SERIES, last: 1 })
    .onConflictDoUpdate({ target: serials.name, set: { last: sql`${serials.last} + 1` } })
    .returning()
  return found(taken).last
}

/** 0 before the first document. */
export const getLastInvoiceNumber = async ({ db }: DbScope) =>
  first(await db.select().from(serials).where(eq(serials.name, SERIES)))?.last ?? 0

/** For a restore: numbers up to `last` were sent, and are never given again. It never goes back. */
export const skipInvoiceNumbersTo = async ({ db }: DbScope, last: number) => {
  await db
    .insert(serials)
    .values({ name: SERIES, last })
    .onConflictDoUpdate({ target: serials.name, set: { last: sql`greatest(${serials.last}, ${last})` } })
}

type Contents = Pick<InvoiceRow, 'issuedAt' | 'operator' | 'lines' | 'subtotal' | 'tax' | 'total'>

export const insertInvoice = async (
  tx: TransactionScope,
  { id, userId, carId, startAt, endAt }: BookingRow,
  contents: Contents & Pick<InvoiceRow, 'claimId'>,
) => {
  const row = {
    ...contents,
    number: await takeInvoiceNumber(tx),
    kind: 'invoice' as const,
    bookingId: id,
    renterName: fullNameOf(userId),
    company: sql`(select ${companies.details} from ${companies} where ${companies.userId} = ${userId})`,
    carModel: sql`(select ${cars.model} from ${cars} where ${cars.id} = ${carId})`,
    carPlate: sql`(select ${cars.plate} from ${cars} where ${cars.id} = ${carId})`,
    startAt,
    endAt,
  }
  return found(await tx.db.insert(invoices).values(row).returning())
}

/** It names the buyer and the rental as its invoice does. */
export const insertCreditNote = async (tx: TransactionScope, invoice: InvoiceRow, contents: Contents) => {
  const number = await takeInvoiceNumber(tx)
  const row: InvoiceRow = { ...invoice, ...contents, number, kind: 'credit_note', credits: invoice.number }
  return found(await tx.db.insert(invoices).values(row).returning())
}

/** The invoice of a rental, or of one of its claims, and then its credit notes. */
export const listInvoicesOfSale = ({ db }: DbScope, bookingId: string, claimId: string | null) =>
  db
    .select()
    .from(invoices)
    .where(and(eq(invoices.bookingId, bookingId), claimId ? eq(invoices.claimId, claimId) : isNull(invoices.claimId)))
    .orderBy(invoices.number)

export const anonymiseInvoices = async ({ db }: DbScope, userId: string) => {
  const theirBookings = db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId))
  await db.update(invoices).set({ renterName: null, company: null }).where(inArray(invoices.bookingId, theirBookings))
}
