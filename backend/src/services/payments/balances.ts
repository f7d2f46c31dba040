import { sum } from '@rental/rules'
import { t } from '../../lang/i18n'
import { setAttemptState, type Attempt } from '../../queries/attempts'
import { bookingForUpdate, listBalancesDue } from '../../queries/bookings'
import type { Movement } from '../../queries/unsettled'
import { conflict } from '../../utils/refusal'
import { requireTotal } from '../bookings/offers'
import type { Transaction } from '../dependencies'
import { bookingIdsOf, type Proposal } from './attempts'
import { reconcile } from './reconcile'

export const proposeBalancePayment = async (
  tx: Transaction,
  userId: string,
  expectedTotal: number,
): Promise<Proposal> => {
  const debts = await listBalancesDue(tx, userId)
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

/** Answers the movements that it wrote. */
export const confirmBalancePayment = async (tx: Transaction, attempt: Attempt) => {
  await setAttemptState(tx, attempt, 'succeeded')
  const written: Movement[] = []
  for (const bookingId of bookingIdsOf(attempt)) {
    const reconciled = await reconcile(tx, await bookingForUpdate(tx, bookingId))
    written.push(...reconciled.written)
  }
  return written
}
