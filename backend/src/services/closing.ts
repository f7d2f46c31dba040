import { formatMoney, oneHourFee, priceRental, returnCharge, type Instant } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { preparedAhead } from '../gateways/database'
import { t } from '../lang/i18n'
import { slots, type BookingRow } from '../models/bookings'
import { conflict, invalid } from '../utils/refusal'
import { changeBooking, changeStatus } from './bookingChanges'
import type { Transaction } from './dependencies'
import { reconcile, withdrawHoldAlert } from './money/bookingMoney'
import { invoiceLetter, refundLetter } from './money/letters'
import { creditReceipt, findReceipt, issueReceipt, totalsOf, type Bill } from './money/receipts'
import { queueMail } from './outbox'

/** `why` is a sentence for the renter's email. */
type Closure = { status: 'cancelled'; fee: boolean; why: string } | { status: 'no_show' } | { status: 'completed' }

const rentalBill = (booking: BookingRow, now: Instant): Bill => {
  const { terms, kmStart, kmEnd } = booking
  const quote = priceRental(terms, booking)
  const charge = returnCharge(
    booking,
    booking.actualEndAt ?? now,
    kmStart === null || kmEnd === null ? 0 : kmEnd - kmStart,
  )
  const lines = [
    { label: t('payments.invoice.rental'), qty: quote.hours, amount: quote.base },
    { label: t('payments.invoice.protection', terms.plan), qty: quote.days, amount: quote.protection },
    ...terms.extras.map(({ label, qty }, index) => ({ label, qty, amount: quote.extras[index]?.lineTotal ?? 0 })),
    { label: t('payments.invoice.late'), qty: charge.lateHours, amount: charge.lateFee },
    { label: t('payments.invoice.extraKm'), qty: charge.extraKm, amount: charge.extraKmFee },
  ]
  return { lines: lines.filter((line) => line.qty > 0), parts: [quote, charge] }
}

const billFor = (booking: BookingRow, closure: Closure, now: Instant): Bill => {
  if (closure.status === 'completed') {
    return rentalBill(booking, now)
  }
  if (closure.status === 'cancelled' && !closure.fee) {
    return { lines: [], parts: [] }
  }
  const fee = oneHourFee(booking.terms.rates)
  return { lines: [{ label: t(`payments.invoice.${closure.status}`), qty: 1, amount: fee.subtotal }], parts: [fee] }
}

const freeSlots = preparedAhead('free_slots', (db) =>
  db.delete(slots).where(eq(slots.bookingId, sql.placeholder('bookingId'))),
)

/** The one way in which a locked booking ends. Its money moves after the commit: see `settleBooking`. */
export const closeBooking = async (tx: Transaction, booking: BookingRow, closure: Closure) => {
  const bill = billFor(booking, closure, tx.clock.now())
  const closed = await changeStatus(tx, booking, closure.status, {
    finalTotal: totalsOf(bill).total,
    depositDueAt: null,
  })
  await freeSlots(tx, { bookingId: booking.id })
  await withdrawHoldAlert(tx, booking)
  const reconciled = await reconcile(tx, closed)
  const receipt = await issueReceipt(tx, closed, bill)
  await queueMail(
    tx,
    booking.userId,
    closure.status === 'completed'
      ? invoiceLetter(receipt, t('payments.invoice.completed'))
      : refundLetter(
          closed,
          closure.status,
          closure.status === 'cancelled' ? closure.why : t('payments.closed.missed'),
          receipt,
        ),
  )
  return reconciled.booking
}

/** Takes `amount`, VAT included, off a locked and closed booking. Any balance due goes first. False if `key` has done so before. */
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
  const credited = await creditReceipt(tx, receipt, amount, key)
  await reconcile(tx, await changeBooking(tx, booking, { finalTotal: credited.total }))
  await queueMail(
    tx,
    booking.userId,
    invoiceLetter(credited, t('payments.invoice.amended', { amount: formatMoney(amount) })),
  )
  return true
}
