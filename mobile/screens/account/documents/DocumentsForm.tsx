import { calendarDate, DOCUMENT_KINDS } from '@rental/contract'
import { formatDate, licenseExpired } from '@rental/rules'
import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Camera, { type Shot } from '@/components/Camera'
import DateField from '@/components/DateField'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { photoQueue } from '@/services/photoQueue'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'
import PhotoSlot from '../../common/PhotoSlot'
import DocumentSketch from '../art/DocumentSketch'
import { CardOverlay, FaceOverlay } from '../art/cameraOverlays'
import { returnKeyFocuses } from '../fieldProps'
import type { DocumentKind } from './kinds'
import SubmitFooter from './SubmitFooter'
import { useSubmission } from './useSubmission'

interface DocumentsFormProps {
  /** Shown above the photo slots. */
  children: ReactNode
}

const CARD_VIEW = { facing: 'back', overlay: <CardOverlay />, aspect: 4 / 3 } as const
const FACE_VIEW = { facing: 'front', overlay: <FaceOverlay /> } as const

const shotOf = (kind: DocumentKind): Shot => ({
  title: t(`account.documents.${kind}.label`),
  hint: t(`account.documents.${kind}.hint`),
  step: t('common.oneOf', { number: DOCUMENT_KINDS.indexOf(kind) + 1, count: DOCUMENT_KINDS.length }),
  ...(kind === 'selfie' ? FACE_VIEW : CARD_VIEW),
})

const DocumentsForm = ({ children }: DocumentsFormProps) => {
  const submission = useSubmission()
  const { form, control, slotOf, photoOf, submitRequested, cancelSubmit } = submission
  const [shooting, setShooting] = useState<DocumentKind>()
  const expiry = calendarDate.safeParse(useWatch({ control, name: 'licenseExpiry' })).data
  const expired = expiry !== undefined && licenseExpired(expiry, serverNow())
  const { status, licenseExpiry: inForce } = useMe()
  const shortens = status === 'approved' && expiry && inForce && !expired && expiry < inForce

  const open = (kind: DocumentKind) => {
    if (submission.sending) {
      return toast(t('unsent.unconfirmed.documents'), 'info')
    }
    void cancelSubmit()
    setShooting(kind)
  }

  // The camera stays open for whichever slot is still empty.
  const accept = async (uri: string) => {
    if (shooting) {
      await photoQueue.add(slotOf(shooting), uri)
      setShooting((current) => current && DOCUMENT_KINDS.find((kind) => kind !== current && !photoOf(kind)))
    }
  }

  return (
    <Screen footer={<SubmitFooter submission={submission} />}>
      {children}
      <View style={styles.slots}>
        {DOCUMENT_KINDS.map((kind) => (
          <PhotoSlot
            key={kind}
            slot={slotOf(kind)}
            photo={photoOf(kind)}
            label={t(`account.documents.${kind}.label`)}
            placeholder={<DocumentSketch kind={kind} />}
            onTake={() => open(kind)}
          />
        ))}
      </View>
      <Text variant="strong">{t('account.documents.licenseHeading')}</Text>
      <FormField
        control={control}
        name="licenseNumber"
        label={t('account.fields.licenseNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        readOnly={submitRequested}
        {...returnKeyFocuses(form, 'licenseExpiry')}
      />
      <FormField
        control={control}
        name="licenseExpiry"
        as={DateField}
        label={t('account.fields.licenseExpiry')}
        autoComplete="off"
        returnKeyType="done"
        readOnly={submitRequested}
        // Said at the last digit, since this is the last field and may never be left.
        {...(expired && { error: t('account.fields.licenseExpired') })}
      />
      <Notice tone="warning" message={shortens && t('account.renewal.shortens', { date: formatDate(inForce) })} />
      <Camera
        shot={shooting ? shotOf(shooting) : null}
        why={t('account.documents.why')}
        onPhoto={accept}
        onClose={() => setShooting(undefined)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  slots: { gap: 10 },
})

export default DocumentsForm
