import { formatDate, formatInstant, licenseExpired, MINUTE_MS } from '@rental/rules'
import Button from '@/components/Button'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import StatusPill from '@/components/StatusPill'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'

const LicenseRenewal = () => {
  const { licenseExpiry, reviewBy, rejectReason } = useMe()
  const navigation = useAppNavigation()
  const now = useNow(MINUTE_MS)

  if (reviewBy) {
    return <Notice message={t('renter.profile.renewalWaits', { time: formatInstant(reviewBy) })} />
  }

  const expired = licenseExpiry !== null && licenseExpired(licenseExpiry, now)
  return (
    <>
      <Notice tone="warning" title={t('renter.profile.renewalRejected')} message={rejectReason} />
      <Notice tone="warning" message={expired && t('renter.profile.expired')} />
      <Button
        small
        variant="secondary"
        label={t('renter.profile.renew')}
        onPress={() => navigation.navigate('RenewLicense')}
      />
    </>
  )
}

const DocumentsCard = () => {
  const { status, licenseExpiry } = useMe()

  return (
    <Card>
      <Row icon="badge" title={t('renter.profile.documents')} end={<StatusPill status={status} />} />
      {licenseExpiry && <KeyValue label={t('renter.profile.licenseExpiry')} value={formatDate(licenseExpiry)} />}
      {status === 'approved' && <LicenseRenewal />}
    </Card>
  )
}

export default DocumentsCard
