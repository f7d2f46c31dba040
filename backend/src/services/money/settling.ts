import { addMs, isBefore, SECOND_MS } from '@rental/rules'
import type { Fleeting, Instruction } from '../../payment/processor'
import { describeError } from '../../utils/log'
import type { Dependencies } from '../dependencies'
import { ABANDONED, findAttempt, hasLapsed } from './attempts'
import { handOver } from './handOver'
import { recordAnswer, reportStuck } from './outcomes'
import type { PaidFor, Progress } from './steps'
import {
  FIRST_TURN,
  markSentAgain,
  retryAfterRefusal,
  retryAt,
  retryLater,
  takeDue,
  UNTAKEN,
  type Movement,
} from './turns'

const TURNS_BEFORE_ALERT = 8
// Long enough for a slow processor, or for a server to start again and be sent the request again.
const AWAIT_CARD_MS = 30 * SECOND_MS

const givesBack = ({ kind }: Instruction) => kind === 'refund' || kind === 'release'

/** A step is sent again only while its renter is still waiting for it. */
const isStillWanted = async (deps: Dependencies, { attemptId, instruction }: Movement) => {
  if (!attemptId || givesBack(instruction)) {
    return true
  }
  const attempt = await findAttempt(deps, attemptId)
  return attempt?.state === 'running' && !hasLapsed(deps, attempt)
}

/** When `ms` will have passed since the movement was last sent, or null if they have. */
const waitsUntil = ({ clock }: Dependencies, { sentAt }: Movement, ms: number) =>
  sentAt && isBefore(clock.steady(), addMs(sentAt, ms)) ? addMs(sentAt, ms) : null

/** For a movement that may have been sent before. Null when there is nothing to record yet. */
const recover = async (deps: Dependencies, movement: Movement) => {
  const { processor } = deps
  const { instruction } = movement
  // Its new card never became a token, so it was never sent and only a request that brings the card can send it.
  const lacksCard = !instruction.token && !instruction.original
  // Asked before the look-up, as only a look-up made after this wait proves that the last call will never take effect.
  const doubtUntil = waitsUntil(deps, movement, lacksCard ? AWAIT_CARD_MS : processor.inFlightMs)
  const known = lacksCard ? 'absent' : await processor.lookUp(instruction)
  if (known !== 'absent') {
    return known === 'stranded' ? ABANDONED : known
  }
  const wanted = !lacksCard && (await isStillWanted(deps, movement))
  const actsOnlyOnce = !instruction.original && !instruction.challengeReference
  if (doubtUntil && !(wanted && actsOnlyOnce)) {
    await retryAt(deps, movement, doubtUntil)
    return null
  }
  if (!wanted) {
    return ABANDONED
  }
  return (await markSentAgain(deps, movement)) ? processor.send(instruction) : null
}

const hear = async (deps: Dependencies, movement: Movement, fleeting?: Fleeting) => {
  try {
    return await (fleeting ? deps.processor.send(movement.instruction, fleeting) : recover(deps, movement))
  } catch (error) {
    deps.log.warn('The outcome of a movement is not known yet', { id: movement.id, ...describeError(error) })
    if ((await retryLater(deps, movement)) && movement.turn >= TURNS_BEFORE_ALERT) {
      await deps.transaction((tx) => reportStuck(tx, movement))
    }
    return null
  }
}

/**
 * The one way in which money moves, for requests and jobs alike: ask the processor, record its answer together with
 * what follows from it, and go on with that. Wherever this stops, the movement falls due again and is looked up.
 * `fleeting` is given by a caller who knows that the instruction, as it now reads, has never been sent.
 * Answers what was paid for, if this made an attempt succeed.
 */
export const carry = async (
  deps: Dependencies,
  movement: Movement,
  fleeting?: Fleeting,
): Promise<PaidFor | undefined> => {
  const answer = await hear(deps, movement, fleeting)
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
  const handedOver = answer.result === 'approved' ? await handOver(deps, movement) : null
  return carryOn(deps, handedOver ?? (await deps.transaction((tx) => recordAnswer(tx, movement, answer))), {
    cvv: fleeting?.cvv,
  })
}

/** Sees to what the caller has just committed, and answers as `carry` does. */
export const carryOn = async (deps: Dependencies, progress: Progress, fleeting: Fleeting = {}) => {
  let { paidFor } = progress
  for (const movement of progress.written) {
    if (movement.turn === UNTAKEN) {
      await settleBooking(deps, movement.bookingId)
    } else {
      paidFor = (await carry(deps, movement, fleeting)) ?? paidFor
    }
  }
  return paidFor
}

/** Carries out the movements that are due, of one booking or of any, and answers how many there were. */
export const settleDue = async (deps: Dependencies, bookingId?: string) => {
  const taken = await takeDue(deps, bookingId)
  await Promise.all(
    taken.map((movement) =>
      carry(deps, movement, movement.turn === FIRST_TURN ? {} : undefined).catch((error: unknown) => {
        deps.log.error('A movement could not be settled', { id: movement.id, ...describeError(error) })
      }),
    ),
  )
  return taken.length
}

/** Call it after the commit that closed or refunded a booking. It only saves waiting for the job that does the same. */
export const settleBooking = async (deps: Dependencies, bookingId: string) => {
  await settleDue(deps, bookingId)
}
