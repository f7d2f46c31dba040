import { formatDate, licenseExpired } from '@rental/rules'
import { useEffect, useRef } from 'react'
import Notice from '@/components/Notice'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'
import DocumentsIllustration from './art/DocumentsIllustration'
import AwaitingReview from './AwaitingReview'
import DocumentsForm from './documents/DocumentsForm'
import Intro from './Intro'

const RenewLicense = ({ navigation }: ScreenProps<'RenewLicense'>) => {
  const { licenseExpiry, reviewBy, rejectReason } = useMe()
  const waited = useRef(false)

  useEffect(() => {
    if (waited.current && !reviewBy && !rejectReason) {
      toast(t('account.renewal.approved'))
      navigation.goBack()
    }
    waited.current = reviewBy !== null
  }, [reviewBy, rejectReason, navigation])

  const lead =
    licenseExpiry && !licenseExpired(licenseExpiry, serverNow())
      ? t('account.renewal.lead', { date: formatDate(licenseExpiry) })
      : t('account.renewal.leadExpired')

  return reviewBy ? (
    <AwaitingReview>
      <DocumentsIllustration outcome="waiting" />
      <Intro center heading={t('account.renewal.waitingHeading')} lead={lead} />
    </AwaitingReview>
  ) : (
    <DocumentsForm>
      <Intro heading={t('account.renewal.heading')} lead={lead} />
      <Notice tone="warning" title={t('account.renewal.refused')} message={rejectReason} />
    </DocumentsForm>
  )
}

export default RenewLicense
