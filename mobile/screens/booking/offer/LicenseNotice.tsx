import { formatDate, renterProblem } from '@rental/rules'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import RenewalInReview from '../RenewalInReview'

/** Says so when the renter's licence runs out before `endAt`. */
const LicenseNotice = ({ endAt }: { endAt: string }) => {
  const navigation = useAppNavigation()
  const me = useMe()
  if (renterProblem(me, endAt) !== 'license_expires' || !me.licenseExpiry) {
    return null
  }
  return me.reviewBy ? (
    <RenewalInReview expiry={me.licenseExpiry} reviewBy={me.reviewBy} />
  ) : (
    <Notice
      tone="warning"
      message={t('booking.blocked.license', { date: formatDate(me.licenseExpiry) })}
      action={{ label: t('booking.blocked.renewLicense'), onPress: () => navigation.navigate('RenewLicense') }}
    />
  )
}

export default LicenseNotice
