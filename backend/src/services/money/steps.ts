import type { AttemptRow, Intent } from '../../models/attempts'
import type { Instruction, Outcome } from '../../payment/processor'
import { Refusal } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import {
  ABANDONED,
  hasLapsed,
  isUnderWay,
  lapseAttempt,
  refuseAttempt,
  undoAttempt,
  type LockedAttempt,
} from './attempts'
import { declined, keepCard, processorUnavailable } from './cards'
import { fulfil, type Fulfilled } from './fulfilment'
import { writeMovement } from './ledger'
import type { Movement } from './turns'

type Payer = Pick<Instruction, 'token' | 'cardholder'>

export interface PaidFor extends Pick<Fulfilled, 'booking'> {
  bookingId: string
}

/** What a transaction has called for. */
export interface Progress {
  /** For the caller to see to after the commit. */
  written: Movement[]
  /** What an attempt paid for, if this transaction made it succeed. */
  paidFor?: PaidFor
}

/** Writes the step at `index` for the caller to send. Null if the attempt has no such step. */
export const writeStep = async (
  tx: Transaction,
  attempt: Pick<AttemptRow, 'id' | 'steps'>,
  intent: Intent,
  index: number,
  payer: Payer,
): Promise<Progress | null> => {
  const [step, nextStep] = attempt.steps
    .slice(index, index + 2)
    .map((each) => ({ purpose: each.kind === 'hold' ? 'deposit' : intent.purpose, ...each }) as const)
  if (!step) {
    return null
  }
  const { bookingId, ...movement } = step
  return {
    written: [
      {
        nextStep,
        ...(await writeMovement(tx, { ...movement, ...payer }, { bookingId, attemptId: attempt.id, mine: true })),
      },
    ],
  }
}

/** For an attempt that has no step left. */
export const finishAttempt = async (
  tx: Transaction,
  attempt: LockedAttempt,
  intent: Intent,
  payer: Payer,
): Promise<Progress> => {
  try {
    const { written, booking } = await fulfil(tx, attempt, intent)
    if (attempt.card && payer.token) {
      await tx.sendAhead(keepCard(tx, attempt.userId, attempt.card, payer.token))
    }
    return { written, paidFor: { bookingId: intent.bookingId, booking } }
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
  attempt: LockedAttempt,
  movement: Movement,
  outcome: Outcome,
): Promise<Progress> => {
  if (!isUnderWay(attempt) || !attempt.intent) {
    return { written: await undoAttempt(tx, attempt) }
  }
  if (hasLapsed(tx, attempt)) {
    return { written: await lapseAttempt(tx, attempt) }
  }
  if (outcome.result === 'declined') {
    return {
      written: await refuseAttempt(
        tx,
        attempt,
        outcome === ABANDONED ? processorUnavailable() : declined(outcome.message),
      ),
    }
  }
  // The bank has had its chance to challenge the renter, so later steps name no cardholder.
  const payer = { token: movement.instruction.token }
  const next = attempt.steps.findIndex((step) => step.id === movement.id) + 1
  return (
    (await writeStep(tx, attempt, attempt.intent, next, payer)) ?? finishAttempt(tx, attempt, attempt.intent, payer)
  )
}
