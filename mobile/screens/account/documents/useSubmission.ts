import { calendarDate, DOCUMENT_KINDS, licenseForm } from '@rental/contract'
import { licenseExpired } from '@rental/rules'
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useLayoutEffect } from 'react'
import { useMe } from '@/context/SessionContext'
import { useFormDraft } from '@/hooks/useDraft'
import { usePhotos } from '@/hooks/usePhotos'
import { useQueuedWork } from '@/hooks/useUnsent'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { documentsOnScreen } from '@/queries/workSender'
import { documentsDraftName, slotIn } from '@/services/drafts'
import { photoQueue } from '@/services/photoQueue'
import { serverNow } from '@/services/serverTime'
import type { QueuedWork } from '@/services/work'
import { workQueue } from '@/services/workQueue'
import { toast } from '@/utils/toast'
import { KEY_FIELDS, type DocumentKind } from './kinds'

const LICENSE_FIELDS = ['licenseNumber', 'licenseExpiry'] as const

const schema = licenseForm.extend({
  licenseExpiry: calendarDate.refine((date) => !licenseExpired(date, serverNow()), t('account.fields.licenseExpired')),
})

const isDocuments = (work: QueuedWork) => work.kind === 'documents'

const cancelSubmit = () => workQueue.remove(isDocuments)

/** The documents form. Submit hands them to the queue, which sends them as soon as their photos have uploaded. */
export const useSubmission = () => {
  const draftName = documentsDraftName(useMe())
  const slotOf = (kind: DocumentKind) => slotIn(draftName, kind)
  const slots = DOCUMENT_KINDS.map(slotOf)

  const photos = usePhotos()
  const work = useQueuedWork().find((other) => isDocuments(other) && other.draftName === draftName)
  const { form, control, submit } = useValidatedForm(schema, { licenseNumber: '', licenseExpiry: '' })
  const restored = useFormDraft(draftName, form, LICENSE_FIELDS)
  const focused = useIsFocused()

  useLayoutEffect(() => {
    documentsOnScreen.set(focused)
    return () => documentsOnScreen.set(false)
  }, [focused])

  const refusedFields = work?.refusal?.fields

  const showBesideFields = useEffectEvent((fields: Record<string, string>) => {
    LICENSE_FIELDS.filter((name) => name in fields).forEach((name) =>
      form.setError(name, { message: fields[name] }, { shouldFocus: true }),
    )
    // The server drops an upload that has gone unused for a week.
    const expired = DOCUMENT_KINDS.filter((kind) => KEY_FIELDS[kind] in fields)
    if (expired.length > 0) {
      toast(t('account.documents.photosExpired'), 'danger')
      void photoQueue.remove(expired.map(slotOf))
    }
    void cancelSubmit()
  })

  useEffect(() => {
    if (refusedFields && restored && focused) {
      showBesideFields(refusedFields)
    }
  }, [refusedFields, restored, focused])

  // Pressing Submit dismisses the quality advice on screen.
  const requestSubmit = submit(async (license) => {
    await Promise.all(slots.map((slot) => photoQueue.dismissAdvice(slot)))
    await workQueue.add({ kind: 'documents', draftName, slots, ...license }, isDocuments)
  })

  const submitRequested = work?.refusal === null
  return {
    form,
    control,
    slotOf,
    photoOf: (kind: DocumentKind) => photos[slotOf(kind)],
    submitRequested,
    /** The server may have them already, so it is too late for changes. */
    sending: submitRequested && work.tried,
    refusal: refusedFields ? undefined : work?.refusal?.message,
    requestSubmit,
    cancelSubmit,
  }
}

export type Submission = ReturnType<typeof useSubmission>
