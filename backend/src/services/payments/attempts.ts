import { planMovements } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { AttemptRow, Intent, Step } from '../../models/attempts'
import type { Declined } from '../../payment/processor'
import { listAttempts, setAttemptRefused } from '../../queries/attempts'
import { listLedgerEntries } from '../../queries/ledger'
import { deleteReservation, type insertReservation } from '../../queries/slots'
import { findMovementAtChallenge, isBeingCharged, type Movement } from '../../queries/unsettled'
import { conflict, type Refusal } from '../../utils/refusal'
import type { Context, Transaction } from '../dependencies'
import { writeOutcome, writePlannedMovements } from './ledger'

/** What a payment is for, what it takes from the card, and the slot that it reserves meanwhile. */
export interface Proposal {
  intent: Intent
  /** Those with no amount are left out, and charges go before holds. */
  steps: Omit<Step, 'id'>[]
  reservation?: Omit<Parameters<typeof insertReservation>[1], 'id'>
}

/** The outcome of a movement that we gave up on, as opposed to one that the bank declined. */
export const ABANDONED: Declined = { result: 'declined', message: t('payments.abandoned') }

export const CHALLENGE_PATH = '/payment-challenges'

/** Each step has its own. The id is known only to the renter, and stands in for their token in the bank's browser. */
export const challengeUrlOf = ({ settings }: Context, attemptId: string, step: number) =>
  `${settings.publicUrl}${CHALLENGE_PATH}/${attemptId}${step === 0 ? '' : `/${step}`}`

export const stepIndexOf = ({ steps }: AttemptRow, movement: Movement) =>
  steps.findIndex(({ id }) => id === movement.id)

export const bookingIdsOf = (attempt: AttemptRow) => [...new Set(attempt.steps.map((step) => step.bookingId))]

export const stepIdOf = (attempt: AttemptRow, kind: Step['kind']) =>
  attempt.steps.find((step) => step.kind === kind)?.id ?? null

/** Gives back whatever a refused attempt has held or taken. */
export const undoAttempt = async (tx: Transaction, attempt: AttemptRow) => {
  const written: Movement[] = []
  for (const bookingId of bookingIdsOf(attempt)) {
    const entries = (await listLedgerEntries(tx, bookingId)).filter((entry) => entry.attemptId === attempt.id)
    for (const claimId of new Set(entries.map((entry) => entry.claimId))) {
      const { movements } = planMovements(entries, { claimId, total: 0, keepHoldId: null, chargeCardFor: null })
      written.push(...(await writePlannedMovements(tx, movements, { bookingId, claimId, attemptId: attempt.id })))
    }
  }
  return written
}

/** Frees the reservation at once. A step whose outcome is still unknown is undone when that is known. */
export const refuseAttempt = async (tx: Transaction, attempt: AttemptRow, refusal: Refusal) => {
  await setAttemptRefused(tx, attempt, refusal)
  await deleteReservation(tx, attempt.id)
  const atChallenge = await findMovementAtChallenge(tx, attempt.id)
  if (atChallenge) {
    await writeOutcome(tx, atChallenge.id, ABANDONED)
  }
  return undoAttempt(tx, attempt)
}

export const lapseAttempt = (tx: Transaction, attempt: AttemptRow) =>
  refuseAttempt(tx, attempt, conflict('claim_lapsed'))

/** Before an account is deleted. Refuses while it is being charged; refunds and releases carry on without it. */
export const endPaymentsOfUser = async (tx: Transaction, userId: string) => {
  for (const attempt of await listAttempts(tx, { userId, key: null })) {
    if (attempt.state === 'running') {
      throw conflict('in_progress')
    }
    await lapseAttempt(tx, attempt)
  }
  if (await isBeingCharged(tx, userId)) {
    throw conflict('in_progress')
  }
}
