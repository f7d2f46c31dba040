import { formatInstant, formatMoney, holdRenewalAt, isOpen } from '@rental/rules'
import { randomUUID } from 'node:crypto'
import { t } from '../../lang/i18n'
import type { BookingRow } from '../../models/bookings'
import type { Instruction } from '../../payment/processor'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { bookingForUpdate, updateBooking } from '../../queries/bookings'
import { conflict } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { alertStaff, withdrawAlert } from '../office/alerts'
import type { Proposal } from './attempts'
import { writeMovement } from './ledger'
import { reconcile, savedTokenFor, warnRenter } from './reconcile'

const holdAlert = (booking: BookingRow) => ({ kind: 'hold_refused', subject: `${booking.id} ${booking.depositHoldId}` })

export const withdrawHoldAlert = async (tx: Transaction, booking: BookingRow) => {
  if (booking.depositState === 'needs_approval') {
    await withdrawAlert(tx, holdAlert(booking))
  }
}

/** A booking's deposit fields once a hold has been placed. */
export const heldDeposit = ({ clock, settings }: Context, depositHoldId: string) =>
  ({ depositHoldId, depositState: 'held', depositDueAt: holdRenewalAt(clock.now(), settings.holdDays) }) as const

/** A change may have altered, placed or put off the deposit while the job's hold was on its way. */
export const awaitsHold = ({ status, depositDueAt, terms }: BookingRow, amount: number) =>
  isOpen(status) && depositDueAt === null && amount === terms.plan.deposit

/** Makes a hold the booking's deposit. Reconciling then releases the one before it. */
export const adoptHold = async (tx: Transaction, booking: BookingRow, holdId: string) => {
  await withdrawHoldAlert(tx, booking)
  return updateBooking(tx, booking, heldDeposit(tx, holdId))
}

export const askForDepositApproval = async (tx: Transaction, booking: BookingRow) => {
  const values = { amount: formatMoney(booking.terms.plan.deposit), start: formatInstant(booking.startAt) }
  const message = t('payments.alerts.holdRefused', values)
  await warnRenter(tx, booking, t('payments.approveDeposit.title'), t('payments.approveDeposit.body', values))
  await alertStaff(tx, { ...holdAlert(booking), bookingId: booking.id, message })
  return updateBooking(tx, booking, { depositState: 'needs_approval', depositDueAt: null })
}

/** Holds a deferred deposit on the saved card, or renews one that the bank is about to drop. */
export const holdDeposit = async (tx: Transaction, booking: BookingRow) => {
  const token = await savedTokenFor(tx, booking)
  if (!token) {
    await askForDepositApproval(tx, booking)
    return
  }
  const amount = booking.terms.plan.deposit
  const hold: Instruction = { id: randomUUID(), kind: 'hold', purpose: 'deposit', amount, token }
  await updateBooking(tx, booking, { depositDueAt: null })
  await writeMovement(tx, hold, { bookingId: booking.id })
}

const nothingToApprove = () => conflict('wrong_state', { message: t('payments.noDepositToApprove') })

export const proposeDeposit = ({ id: bookingId, depositState, terms }: BookingRow): Proposal => {
  if (depositState !== 'needs_approval') {
    throw nothingToApprove()
  }
  return { intent: { purpose: 'deposit', bookingId }, steps: [{ kind: 'hold', amount: terms.plan.deposit, bookingId }] }
}

/** Answers the movements that it wrote. */
export const confirmDeposit = async (tx: Transaction, attempt: Attempt, bookingId: string) => {
  const booking = await bookingForUpdate(tx, bookingId)
  const [hold] = attempt.steps
  if (!hold || booking.depositState !== 'needs_approval' || !awaitsHold(booking, hold.amount)) {
    throw nothingToApprove()
  }
  await setAttemptState(tx, attempt, 'succeeded')
  const { written } = await reconcile(tx, await adoptHold(tx, booking, hold.id))
  return written
}
