import { changePasswordForm } from '@rental/contract'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { changePassword } from '@/queries/profile'
import { toast } from '@/utils/toast'
import FormFooter from '../common/FormFooter'
import { NEW_PASSWORD, PASSWORD, returnKeyFocuses, returnKeySubmits } from './fieldProps'
import Intro from './Intro'

const ChangePassword = ({ navigation }: ScreenProps<'ChangePassword'>) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(changePasswordForm, {
    password: '',
    newPassword: '',
  })

  const send = submit(
    (values) => changePassword(values).then(() => toast(t('account.password.changed'))),
    () => navigation.isFocused() && navigation.goBack(),
  )

  return (
    <Screen footer={<FormFooter label={t('account.reset.submit')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro heading={t('account.password.heading')} lead={t('account.password.lead')} />
      <FormField
        control={control}
        {...PASSWORD}
        label={t('account.fields.currentPassword')}
        hint={t('account.password.forgotten')}
        {...returnKeyFocuses(form, 'newPassword')}
      />
      <FormField
        control={control}
        {...NEW_PASSWORD}
        name="newPassword"
        label={t('account.fields.newPassword')}
        {...returnKeySubmits(send)}
      />
    </Screen>
  )
}

export default ChangePassword
