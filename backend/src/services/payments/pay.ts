import { setTimeout as sleep } from 'node:timers/promises'
import { lacksCard, type CardDetails } from '../../payment/processor'
import { findAttempt, findAttemptForUpdate } from '../../queries/attempts'
import type { Caller } from '../../queries/sessions'
import { leaseWithToken, type Movement } from '../../queries/unsettled'
import { conflict, Refusal } from '../../utils/refusal'
import { Accepted } from '../../utils/replies'
import type { Dependencies, Transaction } from '../dependencies'
import { ABANDONED, bookingIdsOf, challengeUrlOf, refuseAttempt } from './attempts'
import { tokenise } from './cards'
import { leaseTimes } from './leases'
import { writeOutcome } from './ledger'
import { processFollowUp, processMovement, settleBooking } from './movements'
import { openAttempt, type PaymentRequest } from './opening'

const POLL_MS = 100
const POLLS = 60

/** Does nothing if another request has brought a token for the step meanwhile. */
const refuseUnsentStep = async (tx: Transaction, attemptId: string, step: Movement, refusal: Refusal) => {
  const attempt = await findAttemptForUpdate(tx, attemptId)
  const unsent = await leaseWithToken(tx, step.id, undefined, leaseTimes(tx))
  const abandoned = unsent && (await writeOutcome(tx, step.id, { ...ABANDONED, message: refusal.body.message }))
  if (abandoned && attempt?.state === 'running') {
    await refuseAttempt(tx, attempt, refusal)
  }
}

/** A new card goes to the processor only once the slot is reserved, and the first step waits for its token. */
const startWithNewCard = async (deps: Dependencies, attemptId: string, step: Movement, card: CardDetails) => {
  const token = await tokenise(deps, card).catch((refusal: Refusal) => refusal)
  if (token instanceof Refusal) {
    await deps.transaction((tx) => refuseUnsentStep(tx, attemptId, step, token))
    return undefined
  }
  const leased = await leaseWithToken(deps, step.id, token, leaseTimes(deps))
  return leased && processMovement(deps, leased, { cvv: card.cvv })
}

/** Waits some seconds for an attempt to stop running, and meanwhile does whatever of its work is due. */
export const awaitAttempt = async (deps: Dependencies, id: string) => {
  for (let poll = 0; ; poll += 1) {
    const attempt = await findAttempt(deps, id)
    if (attempt?.state !== 'running' || poll === POLLS) {
      return attempt
    }
    await sleep(POLL_MS)
    await Promise.all(bookingIdsOf(attempt).map((bookingId) => settleBooking(deps, bookingId)))
  }
}

/** Pays for something once for each key. `reply` is given the id of the booking that was paid for. */
export const pay = async <Reply>(
  deps: Dependencies,
  caller: Caller,
  request: PaymentRequest,
  reply: (bookingId: string) => Promise<Reply>,
) => {
  const { id, ...opened } = await deps.transaction((tx) => openAttempt(tx, caller, request))
  const [firstStep] = opened.written
  const paidFor =
    firstStep && lacksCard(firstStep.instruction) && request.card
      ? await startWithNewCard(deps, id, firstStep, request.card)
      : await processFollowUp(deps, opened)
  if (paidFor) {
    return reply(paidFor.bookingId)
  }

  const attempt = await awaitAttempt(deps, id)
  if (attempt?.state === 'succeeded' && attempt.intent) {
    return reply(attempt.intent.bookingId)
  }
  if (attempt?.state === 'challenge') {
    return new Accepted({ challengeUrl: challengeUrlOf(deps, id, attempt.challengedStep) })
  }
  throw attempt?.refusal ? new Refusal(attempt.refusal.status, attempt.refusal.body) : conflict('in_progress')
}
