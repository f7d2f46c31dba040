import { formatMoney } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { Challenge, Outcome } from '../../payment/processor'
import { alertStaff, withdrawAlert } from '../alerts'
import { lockBooking } from '../bookingChanges'
import type { Transaction } from '../dependencies'
import { ABANDONED, lockAttempt, setState } from './attempts'
import { advanceBooking } from './bookingMoney'
import { readEntries, writeOutcome } from './ledger'
import { advanceAttempt } from './steps'
import { FIRST_TURN, park, type Movement } from './turns'

const alertAbout = (trouble: 'stuck' | 'contradicted', { id, instruction, attemptId, bookingId }: Movement) => ({
  kind: `movement_${trouble}`,
  subject: id,
  // An attempt's booking may never have come to exist.
  bookingId: attemptId ? null : bookingId,
  message: t(`payments.alerts.${trouble}`, { kind: instruction.kind, amount: formatMoney(instruction.amount), id: instruction.original?.id ?? id }),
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
  if (outcome.result === 'approved' && (await readEntries(tx, movement.bookingId)).some(({ id, state }) => id === movement.id && state === 'failed')) {
    await alertStaff(tx, alertAbout('contradicted', movement))
  }
  return false
}

/** Writes an answer and all that follows from it in one transaction. Answers the movements that it called for. */
export const recordAnswer = async (tx: Transaction, movement: Movement, answer: Outcome | Challenge): Promise<Movement[]> => {
  const outcome = answer.result === 'challenge' ? ABANDONED : answer
  if (!movement.attemptId) {
    const booking = await lockBooking(tx, movement.bookingId)
    return await settle(tx, movement, outcome) ? advanceBooking(tx, booking, movement, outcome) : []
  }
  const attempt = await lockAttempt(tx, movement.attemptId)
  if (answer.result === 'challenge' && attempt && attempt.state !== 'refused') {
    if (await park(tx, movement, answer)) {
      await setState(tx, attempt, 'challenge')
    }
    return []
  }
  return await settle(tx, movement, outcome) && attempt ? advanceAttempt(tx, attempt, movement, outcome) : []
}
