import { DOCUMENT_KINDS } from '@rental/contract'
import { useWatch } from 'react-hook-form'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import type { QueuedPhoto } from '@/services/photoQueue'
import LegalSentence from '../../common/LegalSentence'
import UnsentWork from '../../common/UnsentWork'
import type { Submission } from './useSubmission'

interface SubmitFooterProps {
  submission: Submission
}

const whyIncomplete = (photos: (QueuedPhoto | undefined)[], licenseFields: string[]) => {
  const missing = photos.filter((photo) => !photo).length
  if (missing > 0) {
    return t('account.documents.photosMissing', { count: missing })
  }
  if (photos.some((photo) => photo?.state === 'failed')) {
    return t('account.documents.photoFailed')
  }
  return licenseFields.some((typed) => !typed.trim()) ? t('account.documents.licenseMissing') : null
}

const SubmitFooter = ({
  submission: { control, photoOf, submitRequested, sending, refusal, requestSubmit, cancelSubmit },
}: SubmitFooterProps) => {
  const online = useOnline()
  const license = useWatch({ control, name: ['licenseNumber', 'licenseExpiry'] })
  const photos = DOCUMENT_KINDS.map(photoOf)
  const hasAdvice = photos.some((photo) => photo?.advice)

  const blocker = whyIncomplete(photos, license)

  if (submitRequested && !sending) {
    const needsUser = blocker || (hasAdvice && t('account.documents.checkAdvice'))
    return (
      <Notice
        tone={needsUser ? 'warning' : 'info'}
        icon={needsUser ? undefined : 'schedule'}
        message={needsUser || t(online ? 'account.documents.waitingForUploads' : 'account.documents.waitingForSignal')}
        action={{ label: t('account.documents.stopWaiting'), onPress: cancelSubmit }}
      />
    )
  }
  return (
    <>
      <Notice tone="danger" message={refusal} />
      {sending && <UnsentWork />}
      {/* Submit accepts a photo despite its advice, which may have scrolled out of view. */}
      <Notice tone="warning" message={hasAdvice && !blocker && t('account.documents.adviceAbove')} />
      <LegalSentence occasion="documents" />
      <Button label={t('account.documents.submit')} busy={sending} disabledReason={blocker} onPress={requestSubmit} />
    </>
  )
}

export default SubmitFooter
