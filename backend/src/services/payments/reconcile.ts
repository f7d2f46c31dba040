import {
  formatMoney,
  isOpen,
  planMovements,
  type DepositState,
  type LedgerEntry,
  type PlannedMovement,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { updateBooking } from '../../queries/bookings'
import { listLedgerEntries } from '../../queries/ledger'
import { findCardToken } from '../../queries/users'
import type { Transaction } from '../dependencies'
import { pushToRenter, queueEmail } from '../emails/outbox'
import { writePlannedMovements } from './ledger'

export const warnRenter = async (tx: Transaction, booking: BookingRow, title: string, body: string) => {
  await pushToRenter(tx, booking, { title, body })
  await queueEmail(tx, booking.userId, { subject: title, heading: title, tone: 'warning', paragraphs: [body] })
}

export const savedTokenFor = async (tx: Transaction, { userId }: BookingRow) =>
  userId === null ? undefined : findCardToken(tx, userId)

export const listCountedEntries = async (tx: Transaction, bookingId: string) =>
  (await listLedgerEntries(tx, bookingId)).filter((entry) => entry.belongsToBooking)

const closedDepositState = (entries: LedgerEntry[], planned: PlannedMovement<LedgerEntry>[]): DepositState => {
  const unfinished = [...planned, ...entries.filter((entry) => entry.state === 'pending')]
  if (unfinished.some(({ kind }) => kind !== 'charge' && kind !== 'refund')) {
    return 'releasing'
  }
  return entries.some(({ kind, state }) => kind === 'hold' && state === 'succeeded') ? 'released' : 'none'
}

/** Writes whatever movements a booking now calls for, and brings its balance and its deposit's state up to date. */
export const reconcile = async (tx: Transaction, booking: BookingRow) => {
  const open = isOpen(booking.status)
  const entries = await listCountedEntries(tx, booking.id)
  const token = booking.status === 'completed' ? await savedTokenFor(tx, booking) : undefined
  const { movements, balanceDue } = planMovements(entries, {
    claimId: null,
    total: booking.finalTotal ?? booking.quotedTotal,
    keepHoldId: open ? booking.depositHoldId : null,
    chargeCardFor: token === undefined ? null : 'return',
  })
  const written = await writePlannedMovements(tx, movements, { bookingId: booking.id }, token)

  if (balanceDue > 0 && booking.balanceDue === 0) {
    const body = t('payments.balanceDue.body', { amount: formatMoney(balanceDue) })
    await warnRenter(tx, booking, t('payments.balanceDue.title'), body)
  }
  const depositState = open ? booking.depositState : closedDepositState(entries, movements)
  const unchanged = balanceDue === booking.balanceDue && depositState === booking.depositState
  return { written, booking: unchanged ? booking : await updateBooking(tx, booking, { balanceDue, depositState }) }
}
