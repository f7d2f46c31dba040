import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import BalanceNotice from '../booking/payment/BalanceNotice'
import ClaimNotices from '../claims/ClaimNotices'

/** What stands in the way of a new booking, or will if it is left. */
const BookingBlockers = () => (
  <>
    <Notice
      tone="warning"
      title={t('renter.rentals.suspendedTitle')}
      message={useMe().status === 'suspended' && t('renter.rentals.suspended')}
    />
    <BalanceNotice />
    <ClaimNotices />
  </>
)

export default BookingBlockers
