import { sum, type Totals } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { prepared } from '../../gateways/database'
import { preparedWrite } from '../../gateways/preparedWrite'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { receipts, serials, type ReceiptRow } from '../../models/receipts'
import { users } from '../../models/users'
import { found } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { nameOfUser } from '../staffActions'
import { placeholders } from './statements'

const { placeholder } = sql

const insertReceipt = prepared('insert_receipt', (db) =>
  db
    .with(
      db.$with('serial').as(
        db
          .insert(serials)
          .values({ name: 'receipt', last: 1 })
          .onConflictDoUpdate({ target: serials.name, set: { last: sql`${serials.last} + 1` } })
          .returning({ last: serials.last }),
      ),
    )
    .insert(receipts)
    .values({
      ...placeholders('bookingId', 'issuedAt', 'operator', 'subtotal', 'tax', 'total'),
      lines: placeholder('lines'),
      number: sql`(select last from serial)`,
      renterName: sql`(select ${nameOfUser} from ${users} where id = ${placeholder('userId')})`,
    })
    .returning(),
)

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
export const issueReceipt = async (tx: Transaction, booking: BookingRow, bill: Bill) => {
  const { name, address, vatNumber } = tx.settings.operator
  return found(
    await insertReceipt(tx, {
      ...totalsOf(bill),
      lines: bill.lines,
      bookingId: booking.id,
      userId: booking.userId,
      issuedAt: tx.clock.now(),
      operator: { name, address, vatNumber },
    }),
  )
}

const receiptOfBooking = prepared('receipt_of_booking', (db) =>
  db
    .select()
    .from(receipts)
    .where(eq(receipts.bookingId, placeholder('bookingId'))),
)

export const findReceipt = async (context: Context, bookingId: string) =>
  (await receiptOfBooking(context, { bookingId })).at(0)

export const toReceipt = ({ refunds: _refunds, ...receipt }: ReceiptRow) => ({
  title: t('payments.invoice.title'),
  ...receipt,
})

/** Null until the booking is closed. */
export const readReceipt = async (context: Context, bookingId: string) => {
  const row = await findReceipt(context, bookingId)
  return row ? toReceipt(row) : null
}

const updateReceipt = preparedWrite('update_receipt', receipts, (db, changes) =>
  db
    .update(receipts)
    .set(changes)
    .where(eq(receipts.bookingId, placeholder('bookingId')))
    .returning(),
)

/** `amount` includes VAT, which comes off in proportion, so refunding everything leaves no VAT behind. */
export const creditReceipt = async (tx: Transaction, receipt: ReceiptRow, amount: number, key: string) => {
  const net = Math.round((amount * receipt.subtotal) / receipt.total)
  return found(
    await updateReceipt(
      tx,
      {
        lines: [...receipt.lines, { label: t('payments.invoice.refund'), qty: 1, amount: -net }],
        subtotal: receipt.subtotal - net,
        tax: receipt.tax - (amount - net),
        total: receipt.total - amount,
        refunds: [...receipt.refunds, { key, amount }],
      },
      { bookingId: receipt.bookingId },
    ),
  )
}
