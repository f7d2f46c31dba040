import type { SavedCard } from '@rental/contract'
import { cardExpired } from '@rental/rules'
import Row from '@/components/Row'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'

const SavedCardRow = ({ card }: { card: SavedCard }) => (
  <Row
    icon="credit-card"
    title={t('booking.card.saved', card)}
    detail={t(cardExpired(card.expiry, serverNow()) ? 'booking.card.expired' : 'booking.card.expires', card)}
  />
)

export default SavedCardRow
