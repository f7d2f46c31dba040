import {
  answerDeadline,
  formatMoney,
  isBefore,
  movedDeadline,
  standingState,
  stateAfter,
  type ClaimEvent,
} from '@rental/rules'
import { t } from '../../lang/i18n'
import type { ClaimRow } from '../../models/claims'
import { listAttempts } from '../../queries/attempts'
import { insertClaimEvent, updateClaim } from '../../queries/claims'
import { listOutagesSince } from '../../queries/outages'
import { conflict, invalid } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { alertStaff } from '../office/alerts'
import { refuseAttempt } from '../payments/attempts'
import { claimForUpdate, wrongClaimState, type HeldClaim } from './access'
import type { Deed } from './news'
import { disputeAlert, reconcileClaim } from './settling'

const listOpenPayments = async (tx: Transaction, { id, userId }: ClaimRow) => {
  const attempts = userId ? await listAttempts(tx, { userId, key: null }) : []
  return attempts.filter(({ steps }) => steps.some((step) => step.claim?.id === id))
}

/** A claim never changes under a payment. One that is with the processor goes first, and one left at the bank ends. */
const endOpenPayments = async (tx: Transaction, claim: ClaimRow) => {
  for (const attempt of await listOpenPayments(tx, claim)) {
    if (attempt.state === 'running') {
      throw conflict('wrong_state', { message: t('claims.beingPaid') })
    }
    await refuseAttempt(tx, attempt, conflict('wrong_state', { message: t('claims.changedMeanwhile') }))
  }
}

/** Answers the claim's next state. */
const recordDeed = async (tx: Transaction, claim: ClaimRow, deed: Deed<Exclude<ClaimEvent, 'opened'>>) => {
  const state = stateAfter(claim, deed.event)
  if (!state) {
    throw wrongClaimState(claim)
  }
  await endOpenPayments(tx, claim)
  await insertClaimEvent(tx, { ...deed, claimId: claim.id, amount: claim.amount, createdAt: tx.clock.now() })
  return state
}

/** Taken for as long as the claim is open, even past its deadline. */
export const disputeClaim = async (tx: Transaction, { claim }: HeldClaim, reason: string, byId: Deed['byId']) => {
  await updateClaim(tx, claim.id, { state: await recordDeed(tx, claim, { event: 'disputed', reason, byId }) })
  const values = { what: t(`claims.what.${claim.kind}`), amount: formatMoney(claim.amount) }
  const message = t(byId ? 'claims.alerts.disputed' : 'claims.alerts.restored', values)
  await alertStaff(tx, { ...disputeAlert(claim), bookingId: claim.bookingId, message })
}

export type Decision = Deed<'upheld' | 'lowered' | 'withdrawn'>

export const decideClaim = async (tx: Transaction, held: HeldClaim, decision: Decision, amount = held.claim.amount) => {
  const { claim } = held
  if (decision.event === 'lowered' && amount >= claim.amount) {
    throw invalid({ amount: t('claims.neverRaised', { amount: formatMoney(claim.amount) }) })
  }
  const state = await recordDeed(tx, { ...claim, amount }, decision)
  await reconcileClaim(tx, held, { state, amount }, decision)
}

/** False if the claim was answered meanwhile, or the renter is paying it. Their attempt lapses within minutes. */
export const collectUnanswered = async (tx: Transaction, id: string) => {
  const held = await claimForUpdate(tx, id)
  const { claim } = held
  if (claim.state !== 'open' || (await listOpenPayments(tx, claim)).length > 0) {
    return false
  }
  const outages = await listOutagesSince(tx, claim.createdAt)
  const answerBy = movedDeadline(answerDeadline(claim.kind, claim.createdAt), outages)
  if (outages.some(({ cause }) => cause === 'restore')) {
    // The renter may have paid or disputed it in the time that the restore lost.
    await disputeClaim(tx, held, t('claims.answerMayBeLost'), null)
  } else if (isBefore(tx.clock.now(), answerBy)) {
    await updateClaim(tx, id, { answerBy })
  } else {
    await reconcileClaim(tx, held, { state: standingState(claim.kind) })
  }
  return true
}
