import { formatDate } from '@rental/rules'
import Button from '@/components/Button'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import StatusPill from '@/components/StatusPill'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { useLicenseNews } from './useLicenseNews'

const LicenseRenewal = () => {
  const { rejectReason } = useMe()
  const navigation = useAppNavigation()
  const news = useLicenseNews()

  if (news?.inReview) {
    return <Notice title={news.title} message={news.advice} />
  }
  return (
    <>
      <Notice tone="warning" title={t('renter.profile.renewalRejected')} message={rejectReason} />
      <Notice tone="warning" title={news?.title} message={news?.advice} />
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
