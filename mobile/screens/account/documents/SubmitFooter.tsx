import { DOCUMENT_KINDS } from '@rental/contract'
import { useWatch } from 'react-hook-form'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import type { Submission } from './useSubmission'

interface SubmitFooterProps {
  submission: Submission
}

const SubmitFooter = ({
  submission: { control, photoOf, online, submitRequested, sending, refusal, requestSubmit, cancelSubmit },
}: SubmitFooterProps) => {
  const license = useWatch({ control, name: ['licenseNumber', 'licenseExpiry'] })
  const photos = DOCUMENT_KINDS.map(photoOf)
  const missing = photos.filter((photo) => !photo).length
  const hasAdvice = photos.some((photo) => photo?.advice)

  const blocker =
    (missing > 0 && t('account.documents.photosMissing', { count: missing })) ||
    (photos.some((photo) => photo?.state === 'failed') && t('account.documents.photoFailed')) ||
    (license.some((typed) => !typed.trim()) && t('account.documents.licenseMissing'))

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
      {/* The slot may have scrolled out of sight, and Submit keeps its photo. */}
      <Notice tone="warning" message={hasAdvice && !blocker && t('account.documents.adviceAbove')} />
      <Button label={t('account.documents.submit')} busy={sending} disabledReason={blocker} onPress={requestSubmit} />
    </>
  )
}

export default SubmitFooter
