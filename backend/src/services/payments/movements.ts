import { addMs, attemptLapsed, isBefore, SECOND_MS } from '@rental/rules'
import type { Intent } from '../../models/attempts'
import { lacksCard, type Instruction, type Outcome, type TransientData } from '../../payment/processor'
import { findAttempt } from '../../queries/attempts'
import { predatesRestore } from '../../queries/restores'
import { NO_LEASE, type Movement } from '../../queries/unsettled'
import { describeError } from '../../utils/log'
import type { Dependencies } from '../dependencies'
import { ABANDONED } from './attempts'
import { FIRST_LEASE, leaseMovementsDue, markSentAgain, retryAfterRefusal, retryAt, retryLater } from './leases'
import { recordAnswer, reportStuck } from './outcomes'
import type { FollowUp } from './steps'

const LEASES_BEFORE_ALERT = 8
// Long enough for a slow processor, or for a server to start again and be sent the request again.
const AWAIT_CARD_MS = 30 * SECOND_MS

const givesBack = ({ kind }: Instruction) => kind === 'refund' || kind === 'release'

const asOutcome = (known: Outcome | 'stranded') => (known === 'stranded' ? ABANDONED : known)

/** A step is sent again only while its renter is still waiting for it. */
const isStillWanted = async (deps: Dependencies, { attemptId, instruction }: Movement) => {
  if (!attemptId || givesBack(instruction)) {
    return true
  }
  const attempt = await findAttempt(deps, attemptId)
  return attempt?.state === 'running' && !attemptLapsed(attempt, deps.clock.now())
}

/** When `ms` will have passed since the movement was last sent, or null if they have. */
const waitsUntil = ({ clock }: Dependencies, { sentAt }: Movement, ms: number) =>
  sentAt && isBefore(clock.steady(), addMs(sentAt, ms)) ? addMs(sentAt, ms) : null

/**
 * For a repeat that was refused while an earlier call may still be on its way. A refusal that left no record has not
 * used up the id, so that call could yet take the money.
 */
const confirmRefusal = async (deps: Dependencies, movement: Movement) => {
  const known = await deps.processor.lookUp(movement.instruction)
  if (known !== 'absent') {
    return asOutcome(known)
  }
  await retryAt(deps, movement, addMs(deps.clock.steady(), deps.processor.inFlightMs))
  return null
}

/** For a movement that may have been sent before. Null when there is nothing to record yet. */
const lookUpOrResend = async (deps: Dependencies, movement: Movement) => {
  const { processor } = deps
  const { instruction } = movement
  const unsent = lacksCard(instruction)
  // Worked out first: only a look-up that begins after this wait proves that the last call will never take effect.
  const inDoubtUntil = waitsUntil(deps, movement, unsent ? AWAIT_CARD_MS : processor.inFlightMs)
  const known = unsent ? 'absent' : await processor.lookUp(instruction)
  if (known !== 'absent') {
    return asOutcome(known)
  }
  const wanted = !unsent && (await isStillWanted(deps, movement))
  const safeToRepeat = !instruction.original && !instruction.challengeReference
  if (inDoubtUntil && !(wanted && safeToRepeat)) {
    await retryAt(deps, movement, inDoubtUntil)
    return null
  }
  if (!wanted) {
    return ABANDONED
  }
  const answer = (await markSentAgain(deps, movement)) ? await processor.send(instruction) : null
  return inDoubtUntil && answer?.result === 'declined' ? confirmRefusal(deps, movement) : answer
}

/** Null when the outcome is not known yet. The movement then falls due again. */
const callProcessor = async (deps: Dependencies, movement: Movement, firstSend?: TransientData) => {
  try {
    return await (firstSend ? deps.processor.send(movement.instruction, firstSend) : lookUpOrResend(deps, movement))
  } catch (error) {
    deps.log.warn('The outcome of a movement is not known yet', { id: movement.id, ...describeError(error) })
    if ((await retryLater(deps, movement)) && movement.lease >= LEASES_BEFORE_ALERT) {
      await deps.transaction((tx) => reportStuck(tx, movement))
    }
    return null
  }
}

/**
 * The one way in which money moves, for requests and jobs alike: call the processor, record its answer with what
 * follows from it, and go on with that. Wherever this stops, the movement falls due again and is looked up.
 * Give `firstSend` only if the instruction, as it now reads, has never been sent.
 * Answers what was paid for, if this made an attempt succeed.
 */
export const processMovement = async (
  deps: Dependencies,
  movement: Movement,
  firstSend?: TransientData,
): Promise<Intent | undefined> => {
  const answer = await callProcessor(deps, movement, firstSend)
  if (!answer) {
    return undefined
  }
  if (answer.result === 'declined' && givesBack(movement.instruction)) {
    // Money that is the renter's is never given up on.
    if (await retryAfterRefusal(deps, movement)) {
      await deps.transaction((tx) => reportStuck(tx, movement))
    }
    return undefined
  }
  const followUp = await deps.transaction((tx) => recordAnswer(tx, movement, answer))
  return processFollowUp(deps, followUp, { cvv: firstSend?.cvv })
}

/** Sends the movements that the caller has just committed, and answers as `processMovement` does. */
export const processFollowUp = async (deps: Dependencies, followUp: FollowUp, transient: TransientData = {}) => {
  let { paidFor } = followUp
  for (const movement of followUp.written) {
    if (movement.lease === NO_LEASE) {
      await settleBooking(deps, movement.bookingId)
    } else {
      paidFor = (await processMovement(deps, movement, transient)) ?? paidFor
    }
  }
  return paidFor
}

/** A booking that came from a backup may have been settled after it, which only a look-up can tell. */
const isFirstSend = async (deps: Dependencies, { lease, instruction, bookingId }: Movement) =>
  lease === FIRST_LEASE && !(instruction.original && (await predatesRestore(deps, bookingId)))

/** Of one booking, or of any. Answers how many there were. */
export const processDueMovements = async (deps: Dependencies, bookingId?: string) => {
  const leased = (await deps.uptime.isPaused()) ? [] : await leaseMovementsDue(deps, bookingId)
  const processOrLog = async (movement: Movement) => {
    try {
      await processMovement(deps, movement, (await isFirstSend(deps, movement)) ? {} : undefined)
    } catch (error) {
      deps.log.error('A movement could not be settled', { id: movement.id, ...describeError(error) })
    }
  }
  await Promise.all(leased.map(processOrLog))
  return leased.length
}

/** Call it after the commit that closed or refunded a booking. It only saves waiting for the job that does the same. */
export const settleBooking = async (deps: Dependencies, bookingId: string) => {
  await processDueMovements(deps, bookingId)
}
