import type { Intent } from '../../models/attempts'
import type { Instruction, Outcome } from '../../payment/processor'
import { Refusal } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { ABANDONED, hasLapsed, isUnderWay, lapseAttempt, refuseAttempt, undoAttempt, type LockedAttempt } from './attempts'
import { declined, keepCard, processorUnavailable } from './cards'
import { fulfil } from './fulfilment'
import { writeMovement } from './ledger'
import type { Movement } from './turns'

type Payer = Pick<Instruction, 'token' | 'cardholder'>

/** Writes the step at `index` for the caller to send or, after the last step, fulfils the attempt. */
export const takeStep = async (tx: Transaction, attempt: LockedAttempt, intent: Intent, index: number, payer: Payer): Promise<Movement[]> => {
  const [step, nextStep] = attempt.steps.slice(index).map((each) => ({ ...each, purpose: each.kind === 'hold' ? 'deposit' : intent.purpose } as const))
  if (step) {
    const { bookingId, ...movement } = step
    return [{ ...await writeMovement(tx, { ...movement, ...payer }, { bookingId, attemptId: attempt.id, mine: true }), nextStep }]
  }
  try {
    const written = await fulfil(tx, attempt, intent)
    if (attempt.card && payer.token) {
      await keepCard(tx, attempt.userId, attempt.card, payer.token)
    }
    return written
  } catch (error) {
    if (error instanceof Refusal) {
      return refuseAttempt(tx, attempt, error)
    }
    throw error
  }
}

/** What follows from the outcome of one of an attempt's movements. */
export const advanceAttempt = async (tx: Transaction, attempt: LockedAttempt, movement: Movement, outcome: Outcome) => {
  if (!isUnderWay(attempt) || !attempt.intent) {
    return undoAttempt(tx, attempt)
  }
  if (hasLapsed(tx, attempt)) {
    return lapseAttempt(tx, attempt)
  }
  if (outcome.result === 'declined') {
    return refuseAttempt(tx, attempt, outcome === ABANDONED ? processorUnavailable() : declined(outcome.message))
  }
  // The bank has had its chance to challenge the renter, so later steps name no cardholder.
  return takeStep(tx, attempt, attempt.intent, attempt.steps.findIndex((step) => step.id === movement.id) + 1, { token: movement.instruction.token })
}
