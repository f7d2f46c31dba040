import type { SavedCard } from '@rental/contract'
import { guyanaDate } from '@rental/rules'
import validCard from 'card-validator'
import { eq, sql } from 'drizzle-orm'
import { prepared } from '../../gateways/database'
import { t } from '../../lang/i18n'
import { users } from '../../models/users'
import type { CardDetails } from '../../payment/processor'
import { describeError } from '../../utils/log'
import { invalid, refuse } from '../../utils/refusal'
import type { Context, Dependencies } from '../dependencies'
import { placeholders } from './statements'

/** All that is kept of a card, beside the processor's token. A card is good through the month of its expiry. */
export const summariseCard = ({ clock }: Context, { number, expiry }: CardDetails): SavedCard => {
  if (`20${expiry.slice(3)}-${expiry.slice(0, 2)}-31` < guyanaDate(clock.now())) {
    throw invalid({ 'card.expiry': t('payments.cardExpired') })
  }
  return { brand: validCard.number(number).card?.niceType ?? '', last4: number.slice(-4), expiry }
}

export const declined = (message: string) => refuse(402, 'card_declined', { message })

export const processorUnavailable = () => refuse(503, 'processor_unavailable')

/** Swaps a card for the processor's token. No money moves, so an answer that never comes is simply a refusal. */
export const tokenise = async ({ processor, log }: Dependencies, card: CardDetails) => {
  const answer = await processor.saveCard(card).catch((error: unknown) => {
    log.warn('The processor did not save a card', describeError(error))
    throw processorUnavailable()
  })
  if (answer.result === 'declined') {
    throw declined(answer.message)
  }
  return answer.token
}

const updateCard = prepared('keep_card', (db) =>
  db
    .update(users)
    .set(placeholders('card', 'paymentCustomerId'))
    .where(eq(users.id, sql.placeholder('userId'))),
)

export const keepCard = (context: Context, userId: string, card: SavedCard | null, token: string | null) =>
  updateCard(context, { userId, card, paymentCustomerId: token })
