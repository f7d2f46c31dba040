import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import BalanceNotice from '../booking/payment/BalanceNotice'

/** What stands in the way of a new booking. */
const BookingBlockers = () => (
  <>
    <Notice
      tone="warning"
      title={t('renter.rentals.suspendedTitle')}
      message={useMe().status === 'suspended' && t('renter.rentals.suspended')}
    />
    <BalanceNotice />
  </>
)

export default BookingBlockers
