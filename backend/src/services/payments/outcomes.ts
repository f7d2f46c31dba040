import { formatMoney } from '@rental/rules'
import { pipelined } from '../../db/pipelined'
import { t } from '../../lang/i18n'
import type { Challenge, Outcome } from '../../payment/processor'
import { findAttemptForUpdate, setAttemptChallenged } from '../../queries/attempts'
import { bookingForUpdate } from '../../queries/bookings'
import { findClaimOfMovement } from '../../queries/claims'
import { listLedgerEntries } from '../../queries/ledger'
import { pauseForChallenge, type Movement } from '../../queries/unsettled'
import { reconcileClaim } from '../claims/settling'
import type { Transaction } from '../dependencies'
import { alertStaff, withdrawAlert } from '../office/alerts'
import { ABANDONED, stepIndexOf } from './attempts'
import { adoptHold, askForDepositApproval, awaitsHold } from './deposits'
import { FIRST_LEASE } from './leases'
import { writeOutcome } from './ledger'
import { reconcile } from './reconcile'
import { advanceAttempt, type FollowUp } from './steps'

type Trouble = 'stuck' | 'contradicted' | 'unconfirmed' | 'voided'

const alertAbout = (trouble: Trouble, { id, instruction, attemptId, bookingId }: Movement) => ({
  kind: `movement_${trouble}`,
  subject: id,
  // An attempt's booking may never have come to exist.
  bookingId: attemptId ? null : bookingId,
  message: t(`payments.alerts.${trouble}`, {
    kind: instruction.kind,
    amount: formatMoney(instruction.amount),
    id: instruction.original?.id ?? id,
  }),
})

export const reportStuck = (tx: Transaction, movement: Movement) => alertStaff(tx, alertAbout('stuck', movement))

/** False if the movement has an outcome already. */
const recordOutcome = async (tx: Transaction, movement: Movement, outcome: Outcome) => {
  // The processor's answer is true whoever got it. Giving up is our own decision, so it needs the current lease.
  const leaseNeeded = outcome === ABANDONED ? movement.lease : null
  const unclear = outcome.result === 'declined' && outcome.unclear
  if (await writeOutcome(tx, movement.id, outcome, leaseNeeded)) {
    if (movement.lease > FIRST_LEASE) {
      await withdrawAlert(tx, alertAbout('stuck', movement))
    }
    if (unclear === 'unconfirmed') {
      await alertStaff(tx, alertAbout('unconfirmed', movement))
    }
    return true
  }
  const entries = await listLedgerEntries(tx, movement.bookingId)
  const recorded = entries.find(({ id }) => id === movement.id)
  const undoneInLedger = entries.some(({ parentId }) => parentId === movement.id)
  if (outcome.result === 'approved' && recorded?.state === 'failed') {
    await alertStaff(tx, alertAbout('contradicted', movement))
  } else if (unclear === 'voided' && recorded?.state === 'succeeded' && !undoneInLedger) {
    await alertStaff(tx, alertAbout('voided', movement))
  }
  return false
}

/** False if the attempt has ended, so that nobody is left to take the challenge. */
const startChallenge = async (tx: Transaction, movement: Movement, attemptId: string, challenge: Challenge) => {
  const attempt = await findAttemptForUpdate(tx, attemptId)
  if (!attempt || attempt.state === 'refused') {
    return false
  }
  if (await pauseForChallenge(tx, movement, challenge)) {
    await setAttemptChallenged(tx, attempt, stepIndexOf(attempt, movement))
  }
  return true
}

const NOTHING: FollowUp = { written: [] }

/** For a movement that no renter is waiting on: a deferred hold, a later charge, a refund or a release. */
const recordForBooking = async (tx: Transaction, movement: Movement, outcome: Outcome): Promise<FollowUp> => {
  let booking = await bookingForUpdate(tx, movement.bookingId)
  if (!(await recordOutcome(tx, movement, outcome))) {
    return NOTHING
  }
  const claim = booking.unlockedAt && (await findClaimOfMovement(tx, movement.id))
  if (claim) {
    return { written: await reconcileClaim(tx, { booking, claim }) }
  }
  if (movement.instruction.kind === 'hold' && awaitsHold(booking, movement.instruction.amount)) {
    const held = outcome.result === 'approved'
    booking = held ? await adoptHold(tx, booking, movement.id) : await askForDepositApproval(tx, booking)
  }
  const { written } = await reconcile(tx, booking)
  return { written }
}

/** Writes the processor's answer and all that follows from it, in one transaction. */
export const recordAnswer = async (
  tx: Transaction,
  movement: Movement,
  answer: Outcome | Challenge,
): Promise<FollowUp> => {
  const { attemptId } = movement
  const outcome = answer.result === 'challenge' ? ABANDONED : answer
  if (!attemptId) {
    return recordForBooking(tx, movement, outcome)
  }
  if (answer.result === 'challenge' && (await startChallenge(tx, movement, attemptId, answer))) {
    return NOTHING
  }
  const [attempt, recorded] = await pipelined(findAttemptForUpdate(tx, attemptId), recordOutcome(tx, movement, outcome))
  return recorded && attempt ? advanceAttempt(tx, attempt, movement, outcome) : NOTHING
}
