import {
  checkInOpensAt,
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  freeCancellationUntil,
  guyanaDate,
  isBefore,
  oneHourFee,
  VAT_PERCENT,
  type Instant,
  type Quote,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { EmailContent } from '../../models/outbox'
import type { ReceiptRow } from '../../models/receipts'
import type { NewBooking } from '../../queries/bookings'
import type { PickUp } from '../../queries/offers'

const vatLabel = t('payments.vat', { percent: VAT_PERCENT })

const depositWords = ({ terms, depositState, depositDueAt }: NewBooking) => {
  const amount = formatMoney(terms.plan.deposit)
  if (depositState === 'scheduled' && depositDueAt) {
    return [t('payments.confirmed.depositLater', { amount, time: formatInstant(depositDueAt) })]
  }
  return depositState === 'held' ? [t('payments.confirmed.depositHeld', { amount })] : []
}

export const confirmationEmail = (booking: NewBooking, { car, station }: PickUp, quote: Quote): EmailContent => {
  const start = formatInstant(booking.startAt)
  const freeUntil = freeCancellationUntil(booking.startAt)
  const fee = formatMoney(oneHourFee(booking.terms.rates).total)
  return {
    subject: t('payments.confirmed.subject', { model: car.model, start }),
    heading: t('payments.confirmed.heading'),
    tone: 'good',
    paragraphs: [t('payments.confirmed.intro')],
    rows: [
      { label: t('payments.fields.car'), value: t('payments.car', car) },
      { label: t('payments.fields.station'), value: t('payments.station', station) },
      { label: t('payments.fields.start'), value: start },
      { label: t('payments.fields.end'), value: formatInstant(booking.endAt) },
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
      isBefore(booking.createdAt, freeUntil)
        ? t('payments.confirmed.freeUntil', { time: formatInstant(freeUntil), fee })
        : t('payments.confirmed.feeApplies', { fee }),
    ],
  }
}

export const extensionEmail = (endAt: Instant, charged: number): EmailContent => {
  const values = { end: formatInstant(endAt), amount: formatMoney(charged) }
  return {
    subject: t('payments.extended.subject', values),
    heading: t('payments.extended.heading'),
    paragraphs: [t('payments.extended.intro', values)],
  }
}

const invoiceParts = (receipt: ReceiptRow) => ({
  rows: [
    ...receipt.lines.map(({ label, qty, amount }) => ({
      label: t('payments.invoice.line', { label, qty: formatNumber(qty) }),
      value: formatMoney(amount),
    })),
    { label: t('payments.fields.subtotal'), value: formatMoney(receipt.subtotal) },
    { label: vatLabel, value: formatMoney(receipt.tax) },
    { label: t('payments.fields.total'), value: formatMoney(receipt.total), strong: true },
  ],
  afterword: [
    t('payments.invoice.issued', { number: receipt.number, date: formatDate(guyanaDate(receipt.issuedAt)) }),
    t('payments.invoice.seller', receipt.operator),
    ...(receipt.renterName ? [t('payments.invoice.buyer', { name: receipt.renterName })] : []),
  ],
})

export const invoiceEmail = (receipt: ReceiptRow, intro: string): EmailContent => ({
  subject: t('payments.invoice.subject', { number: receipt.number }),
  heading: t('payments.invoice.title'),
  paragraphs: [intro],
  ...invoiceParts(receipt),
})

/** For a cancellation or a no-show. It carries the invoice, so that one event sends one email. */
export const refundEmail = (
  booking: BookingRow,
  status: 'cancelled' | 'no_show',
  why: string,
  receipt: ReceiptRow,
): EmailContent => {
  const refund = booking.quotedTotal - receipt.total
  return {
    subject: t(`payments.closed.${status}.subject`, { start: formatInstant(booking.startAt) }),
    heading: t(`payments.closed.${status}.heading`),
    paragraphs: [
      why,
      ...(refund > 0 ? [t('payments.closed.refund', { refund: formatMoney(refund) })] : []),
      ...(booking.depositHoldId ? [t('payments.closed.deposit')] : []),
    ],
    ...invoiceParts(receipt),
  }
}

export const movedEmail = (booking: BookingRow, car: string, station: PickUp['station']): EmailContent => ({
  subject: t('office.moved.subject'),
  heading: t('office.moved.subject'),
  paragraphs: [t('office.moved.why'), t('office.moved.mayCancel')],
  rows: [
    { label: t('office.moved.car'), value: car, strong: true },
    { label: t('office.moved.station'), value: `${station.name}, ${station.address}` },
    { label: t('office.moved.start'), value: formatInstant(booking.startAt) },
  ],
})
