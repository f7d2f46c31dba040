import { formatMoney } from '@rental/rules'
import { together } from '../../gateways/database'
import { t } from '../../lang/i18n'
import type { Challenge, Outcome } from '../../payment/processor'
import { alertStaff, withdrawAlert } from '../alerts'
import { lockBooking } from '../bookingChanges'
import type { Transaction } from '../dependencies'
import { ABANDONED, lockAttempt, setState } from './attempts'
import { advanceBooking } from './bookingMoney'
import { readEntries, writeOutcome } from './ledger'
import { advanceAttempt, type Progress } from './steps'
import { FIRST_TURN, park, type Movement } from './turns'

const alertAbout = (trouble: 'stuck' | 'contradicted', { id, instruction, attemptId, bookingId }: Movement) => ({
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

/** False if someone else got there first. */
const settle = async (tx: Transaction, movement: Movement, outcome: Outcome) => {
  // What the processor said is true whoever heard it. Giving up is our own decision, and only the holder of the turn may make it.
  if (await writeOutcome(tx, movement.id, outcome, outcome === ABANDONED ? movement.turn : null)) {
    if (movement.turn > FIRST_TURN) {
      await withdrawAlert(tx, alertAbout('stuck', movement))
    }
    return true
  }
  if (
    outcome.result === 'approved' &&
    (await readEntries(tx, movement.bookingId)).some(({ id, state }) => id === movement.id && state === 'failed')
  ) {
    await alertStaff(tx, alertAbout('contradicted', movement))
  }
  return false
}

/** False if nobody is left to take the challenge. */
const awaitChallenge = async (tx: Transaction, movement: Movement, attemptId: string, challenge: Challenge) => {
  const attempt = await lockAttempt(tx, attemptId)
  if (!attempt || attempt.state === 'refused') {
    return false
  }
  if (await park(tx, movement, challenge)) {
    await setState(tx, attempt, 'challenge')
  }
  return true
}

const NOTHING: Progress = { written: [] }

/** Writes an answer and all that follows from it in one transaction. */
export const recordAnswer = async (
  tx: Transaction,
  movement: Movement,
  answer: Outcome | Challenge,
): Promise<Progress> => {
  const outcome = answer.result === 'challenge' ? ABANDONED : answer
  if (!movement.attemptId) {
    const [booking, settled] = await together(lockBooking(tx, movement.bookingId), settle(tx, movement, outcome))
    return settled ? { written: await advanceBooking(tx, booking, movement, outcome) } : NOTHING
  }
  if (answer.result === 'challenge' && (await awaitChallenge(tx, movement, movement.attemptId, answer))) {
    return NOTHING
  }
  const [attempt, settled] = await together(lockAttempt(tx, movement.attemptId), settle(tx, movement, outcome))
  return settled && attempt ? advanceAttempt(tx, attempt, movement, outcome) : NOTHING
}
