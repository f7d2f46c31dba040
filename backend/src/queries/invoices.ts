import { and, eq, inArray, isNull, sql, type SQLWrapper } from 'drizzle-orm'
import type { Db, DbScope, TransactionScope } from '../db/database'
import { bookings, type BookingRow } from '../models/bookings'
import { companies, invoices, type InvoiceRow } from '../models/invoices'
import { serials } from '../models/receipts'
import type { PageRange } from '../utils/paging'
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
  { id, userId, startAt, endAt }: BookingRow,
  contents: Contents & Pick<InvoiceRow, 'claimId'>,
) => {
  const row = {
    ...contents,
    number: await takeInvoiceNumber(tx),
    kind: 'invoice' as const,
    bookingId: id,
    renterName: fullNameOf(userId),
    company: sql`(select ${companies.details} from ${companies} where ${companies.userId} = ${userId})`,
    carModel: sql`(select ${bookings.carModel} from ${bookings} where ${bookings.id} = ${id})`,
    carPlate: sql`(select ${bookings.carPlate} from ${bookings} where ${bookings.id} = ${id})`,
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

/** Written as the index `invoices_one_for_each_sale` is, so that a join uses it. */
export const isInvoiceOfSale = ({ bookingId, claimId }: Record<'bookingId' | 'claimId', SQLWrapper>) =>
  sql`${invoices.kind} = 'invoice' and ${invoices.bookingId} = ${bookingId}
    and coalesce(${invoices.claimId}, '') = coalesce(${claimId}, '')`

export const getInvoice = async ({ db }: DbScope, number: number) =>
  found(await db.select().from(invoices).where(eq(invoices.number, number)))

/** `number` is any text from a path. */
export const getInvoiceOfBooking = async ({ db }: DbScope, bookingId: string, number: string) =>
  found(
    await db
      .select()
      .from(invoices)
      .where(and(eq(invoices.bookingId, bookingId), sql`${invoices.number}::text = ${number}`)),
  )

export const listInvoices = ({ db }: DbScope, bookingId: string, { after, take }: PageRange) => {
  const { kind, number, issuedAt, claimId, credits, subtotal, tax, total } = invoices
  return db
    .select({ seq: number, kind, number, issuedAt, claimId, credits, subtotal, tax, total })
    .from(invoices)
    .where(and(eq(invoices.bookingId, bookingId), sql`${number} > ${after}::bigint`))
    .orderBy(number)
    .limit(take)
}

const isOfUser = (db: Db, userId: string) =>
  inArray(invoices.bookingId, db.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId)))

export const listInvoicesOfUser = ({ db }: DbScope, userId: string) =>
  db.select().from(invoices).where(isOfUser(db, userId)).orderBy(invoices.number)

export const anonymiseInvoices = async ({ db }: DbScope, userId: string) => {
  await db.update(invoices).set({ renterName: null, company: null }).where(isOfUser(db, userId))
}
