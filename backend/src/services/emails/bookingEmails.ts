import {
  checkInOpensAt,
  formatInstant,
  formatMoney,
  formatNumber,
  freeCancellationUntil,
  hasFreeCancellation,
  lateReturnOf,
  oneHourFee,
  priceRental,
  type Instant,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { InvoiceRow } from '../../models/invoices'
import type { EmailContent } from '../../models/outbox'
import type { NewBooking } from '../../queries/bookings'
import type { PickUp } from '../../queries/offers'
import { invoiceWords } from '../invoices/wording'

const depositWords = ({ terms, depositState, depositDueAt }: NewBooking) => {
  const amount = formatMoney(terms.plan.deposit)
  if (depositState === 'scheduled' && depositDueAt) {
    return [t('payments.confirmed.depositLater', { amount, time: formatInstant(depositDueAt) })]
  }
  return depositState === 'held' ? [t('payments.confirmed.depositHeld', { amount })] : []
}

const tripRows = ({ startAt, endAt }: NewBooking, { car, station }: PickUp) => [
  { label: t('payments.fields.car'), value: t('payments.car', { model: car.model, plate: car.plate }) },
  {
    label: t('payments.fields.station'),
    value: t('payments.station', { name: station.name, address: station.address }),
  },
  { label: t('payments.fields.start'), value: formatInstant(startAt) },
  { label: t('payments.fields.end'), value: formatInstant(endAt) },
]

export const confirmationEmail = (booking: NewBooking, pickUp: PickUp, now: Instant): EmailContent => {
  const quote = priceRental(booking.terms, booking)
  const start = formatInstant(booking.startAt)
  const freeUntil = freeCancellationUntil(booking.startAt)
  const fee = formatMoney(oneHourFee(booking.terms.rates).total)
  return {
    subject: t('payments.confirmed.subject', { model: pickUp.car.model, start }),
    heading: t('payments.confirmed.heading'),
    tone: 'good',
    paragraphs: [t('payments.confirmed.intro')],
    rows: [
      ...tripRows(booking, pickUp),
      { label: t('payments.fields.kmAllowed'), value: t('payments.km', { km: formatNumber(quote.kmAllowed) }) },
      { label: t('payments.fields.paid'), value: formatMoney(quote.total), strong: true },
    ],
    steps: [
      t('payments.confirmed.arrive', { time: formatInstant(checkInOpensAt(booking.startAt)) }),
      t('payments.confirmed.photos'),
      t('payments.confirmed.unlock'),
    ],
    afterword: [
      ...depositWords(booking),
      hasFreeCancellation(booking, now)
        ? t('payments.confirmed.freeUntil', { time: formatInstant(freeUntil), fee })
        : t('payments.confirmed.feeApplies', { fee }),
    ],
  }
}

const differenceWords = (due: number) => {
  if (due < 0) {
    return t('payments.closed.refund', { refund: formatMoney(-due) })
  }
  return due > 0 ? t('bookings.changed.charged', { amount: formatMoney(due) }) : t('bookings.changed.samePrice')
}

export const changeEmail = (booking: BookingRow, pickUp: PickUp, due: number, now: Instant): EmailContent => ({
  ...confirmationEmail(booking, pickUp, now),
  subject: t('bookings.changed.subject', { model: pickUp.car.model, start: formatInstant(booking.startAt) }),
  heading: t('bookings.changed.heading'),
  paragraphs: [differenceWords(due)],
})

export const replacementEmail = (booking: BookingRow, pickUp: PickUp, why: string): EmailContent => ({
  subject: t('bookings.moved.title'),
  heading: t('bookings.moved.title'),
  paragraphs: [why, t('bookings.moved.mayCancel')],
  rows: tripRows(booking, pickUp),
})

export const extensionEmail = (endAt: Instant, charged: number): EmailContent => {
  const values = { end: formatInstant(endAt), amount: formatMoney(charged) }
  return {
    subject: t('payments.extended.subject', values),
    heading: t('payments.extended.heading'),
    paragraphs: [t('payments.extended.intro', values)],
  }
}

const invoiceParts = (invoice: InvoiceRow) => {
  const { name, date, buyer, car, start, end, vat } = invoiceWords(invoice)
  return {
    invoice: invoice.number,
    rows: [
      ...invoice.lines.map(({ label, qty, amount }) => ({
        label: t('payments.invoice.line', { label, qty: formatNumber(qty) }),
        value: formatMoney(amount),
      })),
      { label: t('payments.fields.subtotal'), value: formatMoney(invoice.subtotal) },
      { label: vat, value: formatMoney(invoice.tax) },
      { label: t(`invoices.totals.${invoice.kind}`), value: formatMoney(invoice.total), strong: true },
    ],
    afterword: [
      t('invoices.issued', { name, date }),
      t('invoices.rental', { car, start, end }),
      t('invoices.seller', invoice.operator),
      ...(buyer.length > 0 ? [t('invoices.buyer', { name: buyer.join(', ') })] : []),
    ],
  }
}

export const invoiceEmail = (invoice: InvoiceRow, ...paragraphs: string[]): EmailContent => {
  const { name, title } = invoiceWords(invoice)
  return { subject: name, heading: title, paragraphs, ...invoiceParts(invoice) }
}

export const completionEmail = (booking: BookingRow, invoice: InvoiceRow) => {
  if (booking.waived) {
    const refund = formatMoney(booking.quotedTotal)
    return invoiceEmail(invoice, t('bookings.wasFree'), t('payments.closed.refund', { refund }))
  }
  const late = lateReturnOf(booking)
  const times = late && { due: formatInstant(late.dueAt), returned: formatInstant(late.returnedAt) }
  return invoiceEmail(invoice, t('payments.invoice.completed'), ...(times ? [t('bookings.returnedLate', times)] : []))
}

/** For a cancellation or a no-show. It carries the invoice, so that one event sends one email. */
export const refundEmail = (
  booking: BookingRow,
  status: 'cancelled' | 'no_show',
  why: string,
  invoice: InvoiceRow,
): EmailContent => {
  const refund = booking.quotedTotal - invoice.total
  return {
    subject: t(`payments.closed.${status}.subject`, { start: formatInstant(booking.startAt) }),
    heading: t(`payments.closed.${status}.heading`),
    paragraphs: [
      why,
      ...(refund > 0 ? [t('payments.closed.refund', { refund: formatMoney(refund) })] : []),
      ...(booking.depositHoldId ? [t('payments.closed.deposit')] : []),
    ],
    ...invoiceParts(invoice),
  }
}
