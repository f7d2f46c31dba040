import { formatInstant, formatMoney, holdRenewalAt, isOpen, planMovements } from '@rental/rules'
import { eq, sql } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { prepared, together } from '../../gateways/database'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import { users } from '../../models/users'
import type { Outcome } from '../../payment/processor'
import { alertStaff, withdrawAlert } from '../alerts'
import { changeBooking } from '../bookingChanges'
import type { Transaction } from '../dependencies'
import { queueMail, queuePush } from '../outbox'
import { readEntries, writeMovement, writePlanned } from './ledger'
import type { Movement } from './turns'

const tokenOfUser = prepared('card_token', (db) =>
  db
    .select({ token: users.paymentCustomerId })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
)

const savedToken = async (tx: Transaction, { userId }: BookingRow) =>
  (await tokenOfUser(tx, { userId })).at(0)?.token ?? undefined

const tellRenter = async (tx: Transaction, booking: BookingRow, title: string, body: string) => {
  await queuePush(tx, booking.userId, { title, body, bookingId: booking.id })
  await queueMail(tx, booking.userId, { subject: title, heading: title, tone: 'warning', paragraphs: [body] })
}

/** Writes whatever movements a locked booking now calls for, and brings its balance and its deposit's state up to date. */
export const reconcile = async (tx: Transaction, booking: BookingRow) => {
  const open = isOpen(booking.status)
  const [allEntries, token] = await together(
    readEntries(tx, booking.id),
    booking.status === 'completed' ? savedToken(tx, booking) : undefined,
  )
  const entries = allEntries.filter((entry) => entry.belongsToBooking)
  const { movements, balanceDue } = planMovements(entries, {
    total: booking.finalTotal ?? booking.quotedTotal,
    keepHoldId: open ? booking.depositHoldId : null,
    hasCard: token !== undefined,
  })
  const written = await writePlanned(tx, movements, { bookingId: booking.id }, token)

  const holding = [...movements, ...entries.filter((entry) => entry.state === 'pending')].some(
    ({ kind }) => kind !== 'charge' && kind !== 'refund',
  )
  const everHeld = entries.some((entry) => entry.kind === 'hold' && entry.state === 'succeeded')
  const settledState = everHeld ? 'released' : 'none'
  const closedState = holding ? 'releasing' : settledState
  const depositState = open ? booking.depositState : closedState
  if (balanceDue > 0 && booking.balanceDue === 0) {
    await tellRenter(
      tx,
      booking,
      t('payments.balanceDue.title'),
      t('payments.balanceDue.body', { amount: formatMoney(balanceDue) }),
    )
  }
  const unchanged = balanceDue === booking.balanceDue && depositState === booking.depositState
  return { written, booking: unchanged ? booking : await changeBooking(tx, booking, { balanceDue, depositState }) }
}

const holdAlert = (booking: BookingRow) => ({ kind: 'hold_refused', subject: `${booking.id} ${booking.depositHoldId}` })

export const withdrawHoldAlert = async (tx: Transaction, booking: BookingRow) => {
  if (booking.depositState === 'needs_approval') {
    await withdrawAlert(tx, holdAlert(booking))
  }
}

/** Makes a hold the booking's deposit. Reconciling then releases the one before it. */
export const adoptHold = async (tx: Transaction, booking: BookingRow, holdId: string) => {
  await withdrawHoldAlert(tx, booking)
  return changeBooking(tx, booking, {
    depositHoldId: holdId,
    depositState: 'held',
    depositDueAt: holdRenewalAt(tx.clock.now(), tx.settings.holdDays),
  })
}

const askForApproval = async (tx: Transaction, booking: BookingRow) => {
  const values = { amount: formatMoney(booking.terms.plan.deposit), start: formatInstant(booking.startAt) }
  await tellRenter(tx, booking, t('payments.approveDeposit.title'), t('payments.approveDeposit.body', values))
  await alertStaff(tx, {
    ...holdAlert(booking),
    bookingId: booking.id,
    message: t('payments.alerts.holdRefused', values),
  })
  return changeBooking(tx, booking, { depositState: 'needs_approval', depositDueAt: null })
}

/** Holds a deferred deposit on the saved card, or renews one that the bank is about to drop. */
export const holdDeposit = async (tx: Transaction, booking: BookingRow) => {
  const token = await savedToken(tx, booking)
  if (!token) {
    await askForApproval(tx, booking)
    return
  }
  await changeBooking(tx, booking, { depositDueAt: null })
  await writeMovement(
    tx,
    { id: randomUUID(), kind: 'hold', purpose: 'deposit', amount: booking.terms.plan.deposit, token },
    { bookingId: booking.id },
  )
}

/** What follows from the outcome of a movement that no renter is waiting on. */
export const advanceBooking = async (tx: Transaction, booking: BookingRow, movement: Movement, outcome: Outcome) => {
  if (movement.instruction.kind !== 'hold' || !isOpen(booking.status)) {
    return (await reconcile(tx, booking)).written
  }
  const changed =
    outcome.result === 'approved' ? await adoptHold(tx, booking, movement.id) : await askForApproval(tx, booking)
  return (await reconcile(tx, changed)).written
}
