import { formatPhone, profileForm, type Me } from '@rental/contract'
import Button from '@/components/Button'
import Card from '@/components/Card'
import DiscardGuard from '@/components/DiscardGuard'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import { useMe } from '@/context/SessionContext'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { editProfile } from '@/queries/profile'
import { toast } from '@/utils/toast'

const detailsOf = ({ firstName, lastName, phone }: Me) => ({ firstName, lastName, phone: formatPhone(phone) })

const DetailsForm = () => {
  const { form, control, submit, busy, refusal } = useValidatedForm(profileForm, detailsOf(useMe()))
  const offlineReason = useOfflineReason()
  const { isDirty } = form.formState

  const save = submit(async (details) => {
    form.reset(detailsOf(await editProfile(details)))
    toast(t('common.saved'))
  })

  return (
    <Card title={t('renter.profile.details')}>
      <FormField
        control={control}
        name="firstName"
        label={t('account.fields.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="lastName"
        label={t('account.fields.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="phone"
        label={t('account.fields.phone')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={save}
      />
      <Notice tone="danger" message={refusal} />
      {isDirty && <Button label={t('common.save')} onPress={save} busy={busy} disabledReason={offlineReason} />}
      <DiscardGuard when={isDirty} />
    </Card>
  )
}

export default DetailsForm
