import { calendarDate, DOCUMENT_KINDS, licenseForm } from '@rental/contract'
import { licenseExpired } from '@rental/rules'
import { onlineManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent } from 'react'
import { useMe } from '@/context/SessionContext'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useDraft, useFormDraft } from '@/hooks/useDraft'
import { useOnline } from '@/hooks/useOnline'
import { usePhotos } from '@/hooks/usePhotos'
import { t } from '@/lang/i18n'
import { submitDocuments } from '@/queries/account'
import { hasRefusalCode } from '@/services/apiError'
import { dropDraft } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'
import { KEY_FIELDS, type DocumentKind } from './kinds'

const schema = licenseForm.extend({
  licenseExpiry: calendarDate.refine((date) => !licenseExpired(date, serverNow()), t('account.fields.licenseExpired')),
})

/**
 * The documents form. Submit saves a request, and the documents are sent as soon as their photos have uploaded, even
 * after a restart.
 */
export const useSubmission = () => {
  // Named after the last submission, so that a resubmission or a renewal starts with empty slots.
  const draftName = `documents:${useMe().submittedAt ?? 'first'}`
  const slotOf = (kind: DocumentKind) => `${draftName}:${kind}`
  const slots = DOCUMENT_KINDS.map(slotOf)

  const online = useOnline()
  const queued = usePhotos()
  const { form, control, submit, busy, refusal } = useValidatedForm(schema, {
    licenseNumber: '',
    licenseExpiry: '',
  })
  const restored = useFormDraft(draftName, form, ['licenseNumber', 'licenseExpiry'])
  const [submitRequested = false, setSubmitRequested] = useDraft<boolean>(`${draftName}:submit`, false)

  const photoOf = (kind: DocumentKind) => queued[slotOf(kind)]
  const keyOf = (kind: DocumentKind) => photoOf(kind)?.imageKey ?? ''

  const send = submit(async (license) => {
    try {
      await submitDocuments({
        ...license,
        idCardKey: keyOf('id_card'),
        licenseKey: keyOf('license'),
        selfieKey: keyOf('selfie'),
      })
    } catch (error) {
      // The server drops an upload that has gone unused for a week.
      const fields = hasRefusalCode(error, 'invalid') ? error.fields : {}
      const expired = DOCUMENT_KINDS.filter((kind) => KEY_FIELDS[kind] in fields)
      if (expired.length === 0) {
        throw error
      }
      toast(t('account.documents.photosExpired'), 'danger')
      return photoQueue.remove(expired.map(slotOf))
    }
    await Promise.all([photoQueue.remove(slots), dropDraft(draftName)])
  })

  const sendRequested = useEffectEvent(async () => {
    try {
      await send()
    } finally {
      // After a try that lost the connection the request stands, and is sent again once the phone is online.
      if (onlineManager.isOnline()) {
        setSubmitRequested(false)
      }
    }
  })
  const photosReady = DOCUMENT_KINDS.every((kind) => keyOf(kind) && !photoOf(kind)?.advice)
  const ready = submitRequested && restored && online && photosReady

  useEffect(() => {
    if (ready) {
      void sendRequested()
    }
  }, [ready])

  // Pressing Submit dismisses the quality advice on screen. Advice that arrives later holds the submission up.
  const requestSubmit = async () => {
    if (await form.trigger(undefined, { shouldFocus: true })) {
      await Promise.all(slots.map((slot) => photoQueue.dismissAdvice(slot)))
      setSubmitRequested(true)
    }
  }

  return {
    form,
    control,
    slotOf,
    photoOf,
    online,
    submitRequested,
    sending: busy || ready,
    refusal,
    requestSubmit,
    cancelSubmit: () => setSubmitRequested(false),
  }
}

export type Submission = ReturnType<typeof useSubmission>
