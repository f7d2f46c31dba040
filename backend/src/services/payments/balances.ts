import { mayPayClaim, sum } from '@rental/rules'
import { t } from '../../lang/i18n'
import type { ClaimRow } from '../../models/claims'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { bookingForUpdate, listBalancesDue } from '../../queries/bookings'
import { getClaim, listUnpaidClaims } from '../../queries/claims'
import type { Movement } from '../../queries/unsettled'
import { conflict } from '../../utils/refusal'
import { requireTotal } from '../bookings/offers'
import { wrongClaimState } from '../claims/access'
import { reconcileClaim } from '../claims/settling'
import type { Transaction } from '../dependencies'
import type { Proposal } from './attempts'
import { reconcile } from './reconcile'

/** A claim is always a transaction of its own at the bank, even as part of a balance. */
const debtOf = ({ id, kind, bookingId, amount }: ClaimRow) => ({ bookingId, amount, claim: { id, kind } })

export const proposeClaimPayment = (claim: ClaimRow, expectedTotal = claim.amount): Proposal => {
  if (!mayPayClaim(claim)) {
    throw wrongClaimState(claim)
  }
  requireTotal(claim.amount, expectedTotal, { amount: claim.amount })
  return { intent: { purpose: 'balance', bookingId: claim.bookingId }, steps: [{ kind: 'charge', ...debtOf(claim) }] }
}

export const proposeBalancePayment = async (
  tx: Transaction,
  userId: string,
  expectedTotal: number,
): Promise<Proposal> => {
  const claimsDue = (await listUnpaidClaims(tx, userId)).filter(({ state }) => state === 'due')
  const debts = [...(await listBalancesDue(tx, userId)), ...claimsDue.map(debtOf)]
  const [firstDebt] = debts
  if (!firstDebt) {
    throw conflict('wrong_state', { message: t('payments.nothingOwed') })
  }
  const balanceDue = sum(debts.map((debt) => debt.amount))
  requireTotal(balanceDue, expectedTotal, { balanceDue })
  return {
    intent: { purpose: 'balance', bookingId: firstDebt.bookingId },
    steps: debts.map((debt) => ({ kind: 'charge', ...debt })),
  }
}

/** Answers the movements that it wrote. A claim cannot have changed meanwhile, as that ends or awaits its payment. */
export const confirmBalancePayment = async (tx: Transaction, attempt: Attempt) => {
  await setAttemptState(tx, attempt, 'succeeded')
  const written: Movement[] = []
  for (const step of attempt.steps) {
    const booking = await bookingForUpdate(tx, step.bookingId)
    const claim = step.claim && (await getClaim(tx, step.claim.id))
    const movements = claim
      ? await reconcileClaim(tx, { booking, claim }, { state: 'paid' })
      : (await reconcile(tx, booking)).written
    written.push(...movements)
  }
  return written
}
