import { lateReturnOf, sum, type Totals } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { ReceiptRow } from '../../models/receipts'
import { findReceipt, insertReceipt, updateReceipt } from '../../queries/receipts'
import { conflict } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'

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

/** Every other closing waits for the serial number until this transaction ends, so call it late. */
export const issueReceipt = (tx: Transaction, booking: BookingRow, bill: Bill) => {
  const { name, address, vatNumber } = tx.settings.operator
  const operator = { name, address, vatNumber }
  const receipt = { bookingId: booking.id, issuedAt: tx.clock.now(), operator, lines: bill.lines, ...totalsOf(bill) }
  return insertReceipt(tx, receipt, booking.userId)
}

export const toReceipt = (receipt: ReceiptRow) => ({
  title: t('payments.invoice.title'),
  number: receipt.number,
  bookingId: receipt.bookingId,
  issuedAt: receipt.issuedAt,
  operator: receipt.operator,
  renterName: receipt.renterName,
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

/** `amount` includes VAT, which comes off in proportion, so refunding everything leaves no VAT behind. */
export const creditReceipt = (tx: Transaction, receipt: ReceiptRow, amount: number, key: string) => {
  const net = Math.round((amount * receipt.subtotal) / receipt.total)
  return updateReceipt(tx, receipt.bookingId, {
    lines: [...receipt.lines, { label: t('payments.invoice.refund'), qty: 1, amount: -net }],
    subtotal: receipt.subtotal - net,
    tax: receipt.tax - (amount - net),
    total: receipt.total - amount,
    refunds: [...receipt.refunds, { key, amount }],
  })
}
