import type { SavedCard } from '@rental/contract'
import { cardExpired } from '@rental/rules'
import validCard from 'card-validator'
import { t } from '../../lang/i18n'
import type { CardDetails } from '../../payment/processor'
import { describeError } from '../../utils/log'
import { invalid, refuse } from '../../utils/refusal'
import type { Context, Dependencies } from '../dependencies'

/** All that is kept of a card, beside the processor's token. */
export const summariseCard = ({ clock }: Context, { number, expiry }: CardDetails): SavedCard => {
  if (cardExpired(expiry, clock.now())) {
    throw invalid({ 'card.expiry': t('payments.cardExpired') })
  }
  return { brand: validCard.number(number).card?.niceType ?? '', last4: number.slice(-4), expiry }
}

export const cardDeclined = (message: string) => refuse(402, 'card_declined', { message })

export const processorUnavailable = (message?: string) => refuse(503, 'processor_unavailable', { message })

/** Swaps a card for the processor's token. No money moves, so an answer that never comes is simply a refusal. */
export const tokenise = async ({ processor, log }: Dependencies, card: CardDetails) => {
  const answer = await processor.saveCard(card).catch((error: unknown) => {
    log.warn('The processor did not save a card', describeError(error))
    throw processorUnavailable()
  })
  if (answer.result === 'declined') {
    throw cardDeclined(answer.message)
  }
  return answer.token
}
