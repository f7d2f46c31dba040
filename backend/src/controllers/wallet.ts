import type { api } from '@rental/contract'
import { OPEN_STATUSES, sum } from '@rental/rules'
import { and, asc, eq, gt, inArray } from 'drizzle-orm'
import { t } from '../lang/i18n'
import { bookings } from '../models/bookings'
import { readMe } from '../services/accountViews'
import { ownedBy, readBooking } from '../services/bookingViews'
import { challengeUrlOf, findAttempts } from '../services/money/attempts'
import { keepCard, summariseCard, tokenise } from '../services/money/cards'
import { requireTotal } from '../services/money/offers'
import { pay } from '../services/money/paying'
import { conflict, found } from '../utils/refusal'
import type { Controller } from './controller'

export const showAttempt: Controller<typeof api.paymentAttempt> = async (deps, caller, { params }) => {
  const { id, state, intent, refusal } = found(
    (await findAttempts(deps, caller.id, params.key)).filter(({ key }) => key === params.key),
  )
  return {
    state,
    challengeUrl: state === 'challenge' ? challengeUrlOf(deps, id) : null,
    bookingId: state === 'succeeded' && intent ? intent.bookingId : null,
    refusal: refusal?.body ?? null,
  }
}

export const approveDeposit: Controller<typeof api.approveDeposit> = (deps, caller, { params, body, idempotencyKey }) =>
  pay(
    deps,
    caller,
    {
      key: idempotencyKey,
      subject: ['deposit', params.id],
      ...body,
      async propose(tx) {
        const { id: bookingId, depositState, terms } = ownedBy(caller, await readBooking(tx, params.id))
        if (depositState !== 'needs_approval') {
          throw conflict('wrong_state', { message: t('payments.noDepositToApprove') })
        }
        return {
          intent: { purpose: 'deposit', bookingId },
          steps: [{ kind: 'hold', amount: terms.plan.deposit, bookingId }],
        }
      },
    },
    ({ bookingId }) => readBooking(deps, bookingId),
  )

export const payBalance: Controller<typeof api.payBalance> = (
  deps,
  caller,
  { body: { expectedTotal, ...payWith }, idempotencyKey },
) =>
  pay(
    deps,
    caller,
    {
      key: idempotencyKey,
      subject: ['balance', expectedTotal],
      ...payWith,
      async propose(tx) {
        const debts = await tx.db
          .select({ bookingId: bookings.id, amount: bookings.balanceDue })
          .from(bookings)
          .where(and(eq(bookings.userId, caller.id), gt(bookings.balanceDue, 0)))
          .orderBy(asc(bookings.id))
        const [first] = debts
        if (!first) {
          throw conflict('wrong_state', { message: t('payments.nothingOwed') })
        }
        const balanceDue = sum(debts.map((debt) => debt.amount))
        requireTotal(balanceDue, expectedTotal, { balanceDue })
        return {
          intent: { purpose: 'balance', bookingId: first.bookingId },
          steps: debts.map((debt) => ({ kind: 'charge', ...debt })),
        }
      },
    },
    () => readMe(deps, caller.id),
  )

export const replaceCard: Controller<typeof api.replaceCard> = async (deps, caller, { body: { card } }) => {
  const summary = summariseCard(deps, card)
  await keepCard(deps, caller.id, summary, await tokenise(deps, card))
  return readMe(deps, caller.id)
}

export const removeCard: Controller<typeof api.removeCard> = (deps, caller) =>
  deps.transaction(async (tx) => {
    // This locks the user, so no booking can be confirmed between the check and the commit.
    await keepCard(tx, caller.id, null, null)
    const open = await tx.db.$count(
      bookings,
      and(eq(bookings.userId, caller.id), inArray(bookings.status, OPEN_STATUSES)),
    )
    if (open > 0) {
      throw conflict('open_bookings')
    }
    return readMe(tx, caller.id)
  })
