import { lateReturnOf, lessCredits, sum, type Totals } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { ReceiptRow } from '../../models/receipts'
import { findReceipt, insertReceipt, updateReceipt } from '../../queries/receipts'
import { conflict } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { issueCreditNote, issueInvoice } from '../invoices/issuing'

export interface Bill {
  lines: ReceiptRow['lines']
  /** VAT is rounded once for each part. */
  parts: Totals[]
}

export const totalsOf = ({ parts }: Bill): Totals => ({
  subtotal: sum(parts.map((part) => part.subtotal)),
  tax: sum(parts.map((part) => part.tax)),
  total: sum(parts.map((part) => part.total)),
})

/** Issues the rental's invoice, and opens its running statement with it. */
export const invoiceRental = async (tx: Transaction, booking: BookingRow, bill: Bill) => {
  const invoice = await issueInvoice(tx, booking, { lines: bill.lines, ...totalsOf(bill) })
  await insertReceipt(tx, invoice)
  return invoice
}

export const toReceipt = (receipt: ReceiptRow) => ({
  title: t(`invoices.titles.${receipt.refunds.some(({ creditNote }) => creditNote) ? 'statement' : 'invoice'}`),
  number: receipt.number,
  bookingId: receipt.bookingId,
  issuedAt: receipt.issuedAt,
  operator: receipt.operator,
  renterName: receipt.renterName,
  company: receipt.company ?? undefined,
  lines: receipt.lines,
  subtotal: receipt.subtotal,
  tax: receipt.tax,
  total: receipt.total,
})

export const getReceiptReply = async (context: Context, booking: BookingRow) => {
  const receipt = await findReceipt(context, booking.id)
  if (!receipt) {
    throw conflict('not_closed')
  }
  return { ...toReceipt(receipt), lateReturn: lateReturnOf(booking) }
}

/** Issues a credit note for `amount`, VAT included, and takes it off the statement. */
export const creditRental = async (
  tx: Transaction,
  booking: BookingRow,
  receipt: ReceiptRow,
  refund: ReceiptRow['refunds'][number],
) => {
  const label = t('payments.invoice.refund')
  const note = await issueCreditNote(tx, booking, { amount: refund.amount, label })
  await updateReceipt(tx, receipt.bookingId, {
    lines: [...receipt.lines, { label, qty: 1, amount: -note.subtotal }],
    ...lessCredits([{ ...receipt, kind: 'invoice' }, note]),
    refunds: [...receipt.refunds, { ...refund, creditNote: note.number }],
  })
  return note
}
