import { attemptLapsed, isAttemptOpen } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { Intent } from '../../models/attempts'
import type { Cardholder, Declined, Instruction, Outcome } from '../../payment/processor'
import type { Attempt } from '../../queries/attempts'
import type { Movement } from '../../queries/unsettled'
import { saveCard } from '../../queries/users'
import { Refusal } from '../../utils/refusal'
import { confirmChange } from '../bookings/changes'
import { confirmBooking } from '../bookings/creation'
import { confirmExtension } from '../bookings/extension'
import type { Transaction } from '../dependencies'
import { ABANDONED, challengeUrlOf, lapseAttempt, refuseAttempt, stepIndexOf, undoAttempt } from './attempts'
import { confirmBalancePayment } from './balances'
import { cardDeclined, processorUnavailable } from './cards'
import { confirmDeposit } from './deposits'
import { writeMovement } from './ledger'

/** What a transaction leaves for its caller. */
export interface FollowUp {
  /** Movements to send after the commit. */
  written: Movement[]
  /** What an attempt paid for, if this transaction made it succeed. */
  paidFor?: Intent
}

/** Who pays, as each step tells the processor. */
interface Payer extends Pick<Instruction, 'token' | 'storesCard'> {
  /** Missing from a later step that an earlier release wrote. */
  cardholder?: Omit<Cardholder, 'returnUrl'>
}

/** Each of these marks the attempt as succeeded or, before it writes anything, refuses. */
const confirmPurchase = async (tx: Transaction, attempt: Attempt, intent: Intent): Promise<Movement[]> => {
  switch (intent.purpose) {
    case 'booking':
      await confirmBooking(tx, attempt, intent)
      return []
    case 'change':
      return confirmChange(tx, attempt, intent)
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
const finishAttempt = async (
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

/** Writes the step at `index` to the ledger, for the caller to send. Past the last step, it finishes the attempt. */
export const takeStep = async (
  tx: Transaction,
  attempt: Attempt,
  intent: Intent,
  index: number,
  payer: Payer,
): Promise<FollowUp> => {
  const step = attempt.steps[index]
  if (!step) {
    return finishAttempt(tx, attempt, intent, payer)
  }
  const { bookingId, claim, ...movement } = step
  const purpose = step.kind === 'hold' ? 'deposit' : (claim?.kind ?? intent.purpose)
  const cardholder = payer.cardholder && { ...payer.cardholder, returnUrl: challengeUrlOf(tx, attempt.id, index) }
  const instruction: Instruction = { purpose, ...movement, ...payer, cardholder }
  const origin = { bookingId, claimId: claim?.id, attemptId: attempt.id, leased: true }
  return { written: [await writeMovement(tx, instruction, origin)] }
}

/** The renter is never told that nothing was charged while their bank may show that something was. */
const refusalFor = ({ steps }: Attempt, index: number, outcome: Declined) => {
  const charged = steps.slice(0, index).some(({ kind }) => kind === 'charge')
  if (outcome === ABANDONED || outcome.unclear) {
    return processorUnavailable(charged || outcome.unclear ? t('payments.calledOff') : undefined)
  }
  const depositRefused = charged && steps[index]?.kind === 'hold'
  return cardDeclined(depositRefused ? t('payments.depositRefused', { reason: outcome.message }) : outcome.message)
}

/** What follows from the outcome of one of an attempt's movements. */
export const advanceAttempt = async (
  tx: Transaction,
  attempt: Attempt,
  movement: Movement,
  outcome: Outcome,
): Promise<FollowUp> => {
  const { intent } = attempt
  if (!isAttemptOpen(attempt) || !intent) {
    return { written: await undoAttempt(tx, attempt) }
  }
  if (attemptLapsed(attempt, tx.clock.now())) {
    return { written: await lapseAttempt(tx, attempt) }
  }
  const index = stepIndexOf(attempt, movement)
  if (outcome.result === 'declined') {
    return { written: await refuseAttempt(tx, attempt, refusalFor(attempt, index, outcome)) }
  }
  const { token, cardholder } = movement.instruction
  // Card rules want damage authenticated by itself, whatever the bank has just approved.
  const justSeen = attempt.steps[index + 1]?.claim?.kind !== 'damage'
  return takeStep(tx, attempt, intent, index + 1, {
    token,
    cardholder: cardholder && { ...cardholder, justSeen },
  })
}
