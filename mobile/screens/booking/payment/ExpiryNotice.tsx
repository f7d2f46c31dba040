import { cardForm } from '@rental/contract'
import { cardExpired, cardExpiresBefore, formatInstant, type Instant } from '@rental/rules'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'

/** When the card that pays will be used again. */
export interface LaterUse {
  holdAt?: Instant | null
  endAt: Instant
}

/** `expiry` may be half typed. A card that has expired already is refused by its field. */
const ExpiryNotice = ({ expiry: typed, holdAt = null, endAt }: LaterUse & { expiry: string }) => {
  const expiry = cardForm.shape.expiry.safeParse(typed).data
  const before = expiry && !cardExpired(expiry, serverNow()) && cardExpiresBefore(expiry, { holdAt, endAt })
  const message = before && t(`booking.card.expiresBefore.${before}`, { expiry, time: formatInstant(holdAt ?? endAt) })
  return <Notice tone="warning" icon="credit-card-off" message={message} />
}

export default ExpiryNotice
