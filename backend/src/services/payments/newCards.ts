import type { SavedCard } from '@rental/contract'
import { addMs, DAY_MS, inGuyana, mayTryCard, NEW_CARDS_PER_DAY, type CardTry } from '@rental/rules'
import { t } from '../../lang/i18n'
import { insertCardConsent, listCardTries } from '../../queries/cardConsents'
import { newId } from '../../utils/ids'
import { refuse } from '../../utils/refusal'
import type { Transaction } from '../dependencies'
import { alertStaff } from '../office/alerts'
import { currentPage } from '../pages/texts'

// Thieves use shops to find out which stolen cards work. A new card is counted before it goes to the bank, with its
// user's row held, so that the limit holds for any number of requests at once.

export const listRecentCardTries = (tx: Transaction, userId: string) =>
  listCardTries(tx, { userId, since: addMs(tx.clock.now(), -DAY_MS) })

/** Null within the limit. Past it staff are told, so commit the transaction before throwing the refusal. */
export const cardLimitRefusal = async (tx: Transaction, userId: string, card: SavedCard, recent: CardTry[]) => {
  if (mayTryCard(card, recent)) {
    return null
  }
  const subject = `${userId} ${inGuyana(tx.clock.now()).format('YYYY-MM-DD')}`
  const message = t('payments.alerts.cardTesting', { limit: NEW_CARDS_PER_DAY })
  await alertStaff(tx, { kind: 'card_testing', subject, userId, message })
  return refuse(429, 'too_many', { message: t('payments.tooManyCards') })
}

/** Answers the record's id. */
export const recordCardConsent = async (tx: Transaction, userId: string, card: SavedCard, attemptId: string | null) => {
  const id = newId()
  const termsVersion = currentPage(tx, 'terms').version
  await insertCardConsent(tx, { id, userId, attemptId, card, termsVersion, givenAt: tx.clock.now() })
  return id
}
