import { mayHaveBegun } from '@rental/rules'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { usePaused } from '@/queries/operator'
import { useCachedOpenBookings } from '@/queries/rentals'
import { addressToConfirm } from '../account/email/addressToConfirm'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import BookingBlockers from './BookingBlockers'
import { useLicenseNews } from './useLicenseNews'

/** On Home: what is unsent, what stops a booking, and quiet reminders of what the account still needs. */
const AccountNotices = () => {
  const navigation = useAppNavigation()
  const address = addressToConfirm(useMe())
  // A driver's own warning leads to the doors, and must not be pushed out of sight.
  const mayBeDriving = useCachedOpenBookings()?.some(mayHaveBegun)
  const paused = usePaused() && !mayBeDriving
  const license = useLicenseNews()

  return (
    <>
      <UnsentWork />
      <Notice tone="warning" title={t('rental.paused.title')} message={paused && t('rental.paused.message')} />
      {paused && <CallSupport small />}
      <BookingBlockers />
      {address && (
        <Row
          icon="mark-email-unread"
          title={t('account.email.heading')}
          detail={address}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      )}
      {license && (
        <Row
          icon="badge"
          title={license.title}
          detail={license.advice}
          onPress={() => navigation.navigate('RenewLicense')}
        />
      )}
    </>
  )
}

export default AccountNotices
