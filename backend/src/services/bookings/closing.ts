import { formatMoney, oneHourFee, priceRental, returnCharge, type Instant } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { InvoiceRow } from '../../models/invoices'
import { updateBooking, updateBookingStatus } from '../../queries/bookings'
import { findReceipt } from '../../queries/receipts'
import { deleteSlotsOfBooking } from '../../queries/slots'
import { conflict, invalid } from '../../utils/refusal'
import { listReturnIfNotable } from '../claims/findings'
import type { Transaction } from '../dependencies'
import { completionEmail, invoiceEmail, refundEmail } from '../emails/bookingEmails'
import { pushToRenter, queueEmail } from '../emails/outbox'
import { withdrawHoldAlert } from '../payments/deposits'
import { reconcile } from '../payments/reconcile'
import { withdrawWaitingAlert } from './carNews'
import { creditRental, invoiceRental, totalsOf, type Bill } from './receipts'

/** `why` is a sentence for the renter's email. */
type Closure = { status: 'cancelled'; fee: boolean; why: string } | { status: 'no_show' } | { status: 'completed' }

const rentalBill = (booking: BookingRow, now: Instant): Bill => {
  const { terms, kmStart, kmEnd } = booking
  const quote = priceRental(terms, booking)
  const kmDriven = kmStart === null || kmEnd === null ? 0 : kmEnd - kmStart
  const charge = returnCharge(booking, booking.actualEndAt ?? now, kmDriven)
  const lines = [
    { label: t('payments.invoice.rental'), qty: quote.hours, amount: quote.base },
    { label: t('payments.invoice.protection', terms.plan), qty: quote.days, amount: quote.protection },
    ...terms.extras.map(({ label, qty }, index) => ({ label, qty, amount: quote.extras[index]?.lineTotal ?? 0 })),
    { label: t('bookings.notRefunded'), qty: quote.notRefunded ? 1 : 0, amount: quote.notRefunded ?? 0 },
    { label: t('payments.invoice.late'), qty: charge.lateHours, amount: charge.lateFee },
    { label: t('payments.invoice.extraKm'), qty: charge.extraKm, amount: charge.extraKmFee },
  ]
  return { lines: lines.filter((line) => line.qty > 0), parts: [quote, charge] }
}

const billFor = (booking: BookingRow, closure: Closure, now: Instant): Bill => {
  if (booking.waived || (closure.status === 'cancelled' && !closure.fee)) {
    return { lines: [], parts: [] }
  }
  if (closure.status === 'completed') {
    return rentalBill(booking, now)
  }
  const fee = oneHourFee(booking.terms.rates)
  return { lines: [{ label: t(`payments.invoice.${closure.status}`), qty: 1, amount: fee.subtotal }], parts: [fee] }
}

const closingEmail = (booking: BookingRow, closure: Closure, invoice: InvoiceRow) => {
  if (closure.status === 'completed') {
    return completionEmail(booking, invoice)
  }
  const why = closure.status === 'cancelled' ? closure.why : t('payments.closed.missed')
  return refundEmail(booking, closure.status, why, invoice)
}

const noShowPush = ({ quotedTotal }: BookingRow, fee: number) => {
  const figures = { paid: formatMoney(quotedTotal), fee: formatMoney(fee), refund: formatMoney(quotedTotal - fee) }
  return { title: t('payments.closed.no_show.heading'), body: t('bookings.noShow', figures) }
}

/** The one way in which a booking ends. Its money moves after the commit: see `settleBooking`. */
export const closeBooking = async (tx: Transaction, booking: BookingRow, closure: Closure) => {
  const bill = billFor(booking, closure, tx.clock.now())
  const finalTotal = totalsOf(bill).total
  const closed = await updateBookingStatus(tx, booking, closure.status, {
    finalTotal,
    depositDueAt: null,
    // Cleared any sooner, it would give the car two rentals if its next renter has it.
    odometerInDoubt: false,
  })
  await deleteSlotsOfBooking(tx, booking.id)
  await withdrawHoldAlert(tx, booking)
  await withdrawWaitingAlert(tx, booking)
  await listReturnIfNotable(tx, closed)
  if (closure.status === 'no_show') {
    await pushToRenter(tx, booking, noShowPush(booking, finalTotal))
  }
  const reconciled = await reconcile(tx, closed)
  const invoice = await invoiceRental(tx, closed, bill)
  await queueEmail(tx, booking.userId, closingEmail(closed, closure, invoice))
  return reconciled.booking
}

/** Takes `amount`, VAT included, off a closed booking, and off any balance due first. False if `key` has done so. */
export const refundPart = async (tx: Transaction, booking: BookingRow, amount: number, key: string) => {
  const receipt = await findReceipt(tx, booking.id)
  if (!receipt) {
    throw conflict('wrong_state')
  }
  const earlier = receipt.refunds.find((refund) => refund.key === key)
  if (earlier) {
    if (earlier.amount !== amount) {
      throw conflict('key_reused')
    }
    return false
  }
  if (amount > receipt.total) {
    throw invalid({ amount: t('payments.refundTooLarge', { amount: formatMoney(receipt.total) }) })
  }
  await reconcile(tx, await updateBooking(tx, booking, { finalTotal: receipt.total - amount }))
  const note = await creditRental(tx, booking, receipt, { key, amount })
  const intro = t('invoices.credited', { amount: formatMoney(amount), number: receipt.number })
  await queueEmail(tx, booking.userId, invoiceEmail(note, intro))
  return true
}
