import { useEffect, useState } from 'react'
import DiscardGuard from '@/components/DiscardGuard'
import Notice from '@/components/Notice'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import FormFooter from '../../common/FormFooter'
import Intro from '../Intro'
import DetailsFields from './DetailsFields'
import { useDetailsForm } from './useDetailsForm'

const EditDetails = ({ navigation, route }: ScreenProps<'EditDetails'>) => {
  const { status, rejectReason } = useMe()
  const [saved, setSaved] = useState(false)
  const details = useDetailsForm(() => setSaved(true))
  const { isDirty, busy, refusal, save } = details

  // After the render that lifts the guard.
  useEffect(() => {
    if (saved) {
      navigation.goBack()
    }
  }, [saved, navigation])

  return (
    <Screen footer={<FormFooter label={t('common.save')} busy={busy} refusal={refusal} onPress={save} />}>
      <Intro heading={t('account.details.heading')} lead={t('account.details.lead')} />
      <Notice tone="warning" title={t('account.rejected.reason')} message={status === 'rejected' && rejectReason} />
      <DetailsFields details={details} focus={route.params?.focus} />
      <DiscardGuard when={isDirty && !busy && !saved} />
    </Screen>
  )
}

export default EditDetails
