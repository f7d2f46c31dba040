import { creditOf, lessCredits, type Totals } from '@rental/rules'
import type { BookingRow } from '../../models/bookings'
import type { InvoiceRow } from '../../models/invoices'
import { insertCreditNote, insertInvoice, listInvoicesOfSale } from '../../queries/invoices'
import type { Transaction } from '../dependencies'

const issuedNow = ({ clock, settings }: Transaction) => {
  const { name, address, vatNumber } = settings.operator
  return { issuedAt: clock.now(), operator: { name, address, vatNumber } }
}

/** After a restore, the log tells the operator which number was the last. */
const logged = ({ log }: Transaction, invoice: InvoiceRow) => {
  log.info('An invoice number was taken', { number: invoice.number })
  return invoice
}

/** A label stays after its renter's account is deleted, so it holds no words that a person typed about them. */
export interface Sale extends Totals {
  claimId?: string
  lines: InvoiceRow['lines']
}

/** Hold the booking's row. Every other document waits for its number until this transaction ends, so call it late. */
export const issueInvoice = async (
  tx: Transaction,
  booking: BookingRow,
  { claimId, lines, subtotal, tax, total }: Sale,
) =>
  logged(
    tx,
    await insertInvoice(tx, booking, { ...issuedNow(tx), claimId: claimId ?? null, lines, subtotal, tax, total }),
  )

interface Credit {
  claimId?: string
  /** With VAT. */
  amount: number
  label: string
}

/** Lowers the invoice of the rental, or of one of its claims. Call it as `issueInvoice` is called. */
export const issueCreditNote = async (tx: Transaction, booking: BookingRow, { claimId, amount, label }: Credit) => {
  const documents = await listInvoicesOfSale(tx, booking.id, claimId ?? null)
  const [invoice] = documents
  const standing = lessCredits(documents)
  if (!invoice || amount <= 0 || amount > standing.total) {
    throw new Error(`Cannot credit ${amount} on booking ${booking.id}, where ${standing.total} stands invoiced`)
  }
  const totals = creditOf(standing, amount)
  const lines = [{ label, qty: 1, amount: totals.subtotal }]
  return logged(tx, await insertCreditNote(tx, invoice, { ...issuedNow(tx), lines, ...totals }))
}
