import { MOST_CLAIM_PHOTOS, type BookingClaims } from '@rental/contract'
import { useEffect, useState } from 'react'
import DiscardGuard from '@/components/DiscardGuard'
import FormField from '@/components/FormField'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { Routes, ScreenProps } from '@/config/routes'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePhotos } from '@/hooks/usePhotos'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { openClaim, useBookingClaims } from '@/queries/staffClaims'
import { discardWithPhotos } from '@/services/drafts'
import { toast } from '@/utils/toast'
import FormFooter from '../../common/FormFooter'
import PhotoList from '../../common/PhotoList'
import { REASON } from '../shell/reasonField'
import { amountForm } from './amountForm'
import { describeAllowance } from './words'

const DRAFT = 'claim'

const discardPhotos = () => void discardWithPhotos(DRAFT)

const ClaimForm = ({ bookingId, kind, allowances }: Routes['NewClaim'] & Pick<BookingClaims, 'allowances'>) => {
  const navigation = useAppNavigation()
  const photos = usePhotos()
  const [slots, setSlots] = useState<string[]>([])
  const [sent, setSent] = useState(false)
  const { limit } = allowances[kind]
  const hasSetPrice = kind === 'fuel' || kind === 'cleaning'
  const { form, control, submit, busy, refusal } = useValidatedForm(amountForm(limit), {
    amount: hasSetPrice ? String(limit) : '',
    reason: '',
  })
  const photoKeys = slots.flatMap((slot) => photos[slot]?.imageKey ?? [])

  useEffect(() => discardPhotos, [])
  // Only once the guard below is off, or leaving would ask whether to discard what was sent.
  useEffect(() => {
    if (sent) {
      navigation.goBack()
    }
  }, [sent, navigation])

  const send = submit(
    async (input) => {
      await openClaim(bookingId, { kind, photoKeys, ...input })
      toast(t('office.claims.told'))
    },
    () => setSent(true),
  )
  const noticeNeeded = kind === 'fine' && slots.length === 0 ? t('office.claims.open.noticeNeeded') : undefined
  const notReady = photoKeys.length < slots.length ? t('office.claims.open.uploading') : noticeNeeded

  return (
    <Screen
      footer={
        <FormFooter
          label={t('office.claims.open.send')}
          busy={busy}
          refusal={refusal}
          disabledReason={notReady}
          onPress={send}
        />
      }
    >
      <DiscardGuard when={(form.formState.isDirty || slots.length > 0) && !busy && !sent} />
      <Text variant="heading">{t(`renter.claims.kinds.${kind}`)}</Text>
      <Text color="soft">{t(kind === 'damage' ? 'office.claims.open.damage' : 'office.claims.open.other')}</Text>
      <FormField
        control={control}
        name="amount"
        label={t('office.claims.open.amount')}
        hint={describeAllowance(kind, allowances)}
        inputMode="numeric"
      />
      <FormField control={control} {...REASON} hint={t('office.claims.reasonHint')} />
      <PhotoList
        draftName={DRAFT}
        slots={slots}
        onChange={setSlots}
        most={MOST_CLAIM_PHOTOS}
        hint={t('office.claims.open.photoHint')}
        why={t('office.claims.open.whyCamera')}
        fileLabel={t('office.claims.open.chooseFile')}
      />
    </Screen>
  )
}

const NewClaim = ({ route: { params } }: ScreenProps<'NewClaim'>) => {
  const query = useBookingClaims(params.bookingId)
  return query.data ? (
    <ClaimForm {...params} allowances={query.data.allowances} />
  ) : (
    <Screen>
      <QueryState query={query} />
    </Screen>
  )
}

export default NewClaim
