import { attemptLapsed, isAttemptOpen } from '@rental/rules'
import type { Intent, Step } from '../../models/attempts'
import type { Instruction, Outcome } from '../../payment/processor'
import type { Attempt } from '../../queries/attempts'
import type { Movement } from '../../queries/unsettled'
import { saveCard } from '../../queries/users'
import { Refusal } from '../../utils/refusal'
import { confirmBooking } from '../bookings/creation'
import { confirmExtension } from '../bookings/extension'
import type { Transaction } from '../dependencies'
import { ABANDONED, lapseAttempt, refuseAttempt, undoAttempt } from './attempts'
import { confirmBalancePayment } from './balances'
import { cardDeclined, processorUnavailable } from './cards'
import { confirmDeposit } from './deposits'
import { writeMovement } from './ledger'

type Payer = Pick<Instruction, 'token' | 'cardholder'>

/** What a transaction leaves for its caller. */
export interface FollowUp {
  /** Movements to send after the commit. */
  written: Movement[]
  /** What an attempt paid for, if this transaction made it succeed. */
  paidFor?: Intent
}

/** Writes a step to the ledger, for the caller to send. */
export const writeStep = async (
  tx: Transaction,
  attemptId: string,
  intent: Intent,
  { bookingId, ...step }: Step,
  payer: Payer,
): Promise<FollowUp> => {
  const purpose = step.kind === 'hold' ? 'deposit' : intent.purpose
  return { written: [await writeMovement(tx, { purpose, ...step, ...payer }, { bookingId, attemptId, leased: true })] }
}

/** Each of these marks the attempt as succeeded or, before it writes anything, refuses. */
const confirmPurchase = async (tx: Transaction, attempt: Attempt, intent: Intent): Promise<Movement[]> => {
  switch (intent.purpose) {
    case 'booking':
      await confirmBooking(tx, attempt, intent)
      return []
    case 'change':
      throw new Error('Nothing proposes a change yet')
    case 'extension':
      await confirmExtension(tx, attempt, intent.bookingId, intent.endAt)
      return []
    case 'deposit':
      return confirmDeposit(tx, attempt, intent.bookingId)
    case 'balance':
      return confirmBalancePayment(tx, attempt)
  }
}

/** For an attempt that has no step left. Gives the renter what they paid for, or their money back. */
export const finishAttempt = async (
  tx: Transaction,
  attempt: Attempt,
  intent: Intent,
  { token }: Payer,
): Promise<FollowUp> => {
  try {
    const written = await confirmPurchase(tx, attempt, intent)
    if (attempt.card && token) {
      await saveCard(tx, { userId: attempt.userId, card: attempt.card, token })
    }
    return { written, paidFor: intent }
  } catch (error) {
    if (error instanceof Refusal) {
      return { written: await refuseAttempt(tx, attempt, error) }
    }
    throw error
  }
}

/** What follows from the outcome of one of an attempt's movements. */
export const advanceAttempt = async (
  tx: Transaction,
  attempt: Attempt,
  movement: Movement,
  outcome: Outcome,
): Promise<FollowUp> => {
  const { intent, steps } = attempt
  if (!isAttemptOpen(attempt) || !intent) {
    return { written: await undoAttempt(tx, attempt) }
  }
  if (attemptLapsed(attempt, tx.clock.now())) {
    return { written: await lapseAttempt(tx, attempt) }
  }
  if (outcome.result === 'declined') {
    const refusal = outcome === ABANDONED ? processorUnavailable() : cardDeclined(outcome.message)
    return { written: await refuseAttempt(tx, attempt, refusal) }
  }
  // The bank has had its chance to challenge the renter, so later steps name no cardholder.
  const payer = { token: movement.instruction.token }
  const next = steps[steps.findIndex((step) => step.id === movement.id) + 1]
  return next ? writeStep(tx, attempt.id, intent, next, payer) : finishAttempt(tx, attempt, intent, payer)
}
