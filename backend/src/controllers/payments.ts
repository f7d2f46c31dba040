import type { api } from '@rental/contract'
import { looksLikeCard } from '@rental/rules'
import { t } from '../lang/i18n'
import { findAttemptByKey } from '../queries/attempts'
import { countOpenBookings } from '../queries/bookings'
import { deleteCardConsent } from '../queries/cardConsents'
import { saveCard, userForUpdate } from '../queries/users'
import { commitThenRefuse } from '../services/accounts/throttles'
import { getMe } from '../services/accounts/users'
import { challengeUrlOf } from '../services/payments/attempts'
import { proposeBalancePayment } from '../services/payments/balances'
import { summariseCard, tokenise } from '../services/payments/cards'
import { cardLimitRefusal, listRecentCardTries, recordCardConsent } from '../services/payments/newCards'
import type { PaymentRequest } from '../services/payments/opening'
import { pay } from '../services/payments/pay'
import { conflict, notFound, type Refusal } from '../utils/refusal'
import type { Controller } from './controller'

export const showAttempt: Controller<typeof api.paymentAttempt> = async (deps, caller, { params }) => {
  const attempt = await findAttemptByKey(deps, caller.id, params.key)
  if (!attempt) {
    throw notFound()
  }
  const { id, state, intent, refusal, challengedStep } = attempt
  return {
    state,
    challengeUrl: state === 'challenge' ? challengeUrlOf(deps, id, challengedStep) : null,
    bookingId: state === 'succeeded' && intent ? intent.bookingId : null,
    refusal: refusal?.body ?? null,
  }
}

export const payBalance: Controller<typeof api.payBalance> = (deps, caller, { body, idempotencyKey }) => {
  const request: PaymentRequest = {
    key: idempotencyKey,
    subject: ['balance', body.expectedTotal],
    card: body.card,
    validUntil: body.validUntil,
    propose: (tx) => proposeBalancePayment(tx, caller.id, body.expectedTotal),
  }
  return pay(deps, caller, request, () => getMe(deps, caller.id))
}

export const replaceCard: Controller<typeof api.replaceCard> = async (deps, caller, { body }) => {
  const card = summariseCard(deps, body.card)
  const consentId = await commitThenRefuse(deps, async (tx) => {
    const user = await userForUpdate(tx, caller.id)
    if (user.status !== 'approved') {
      throw conflict('not_approved', { message: t('payments.cardNeedsApproval') })
    }
    const recent = await listRecentCardTries(tx, user.id)
    // Retyping the saved card mends a token that the processor has lost. Once a day is enough for that.
    if (looksLikeCard(card, user.card) && recent.length > 0) {
      return null
    }
    return (await cardLimitRefusal(tx, user.id, card, recent)) ?? recordCardConsent(tx, user.id, card, null)
  })
  if (consentId) {
    const token = await tokenise(deps, body.card).catch(async (refusal: Refusal) => {
      // A failure of ours does not count against the renter.
      if (refusal.body.code === 'processor_unavailable') {
        await deleteCardConsent(deps, consentId)
      }
      throw refusal
    })
    await saveCard(deps, { userId: caller.id, card, token })
  }
  return getMe(deps, caller.id)
}

export const removeCard: Controller<typeof api.removeCard> = (deps, caller) =>
  deps.transaction(async (tx) => {
    // This takes the user's row, so no booking can be confirmed between the check and the commit.
    await saveCard(tx, { userId: caller.id, card: null, token: null })
    if ((await countOpenBookings(tx, caller.id)) > 0) {
      throw conflict('open_bookings')
    }
    return getMe(tx, caller.id)
  })
