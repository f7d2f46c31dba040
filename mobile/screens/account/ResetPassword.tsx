import { resetPasswordForm } from '@rental/contract'
import { View } from 'react-native'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { requestResetCode, resetPassword } from '@/queries/account'
import { messageOf } from '@/services/apiError'
import { dropDraft } from '@/services/drafts'
import { toast } from '@/utils/toast'
import FormFooter from '../common/FormFooter'
import { EMAIL, returnKeyFocuses, NEW_PASSWORD, returnKeySubmits } from './fieldProps'
import Intro from './Intro'

const DRAFT = 'reset-code-sent-to'

const emailForm = resetPasswordForm.pick({ email: true })

const AskForCode = ({ email, onSent }: { email: string; onSent: (email: string) => void }) => {
  const { control, submit, busy, refusal } = useValidatedForm(emailForm, { email })
  const send = submit((values) => requestResetCode(values).then(() => onSent(values.email)))

  return (
    <Screen footer={<FormFooter label={t('account.reset.send')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro heading={t('account.reset.askHeading')} lead={t('account.reset.askLead')} />
      <FormField control={control} {...EMAIL} {...returnKeySubmits(send)} />
    </Screen>
  )
}

const EnterCode = ({ email, onOtherEmail }: { email: string; onOtherEmail: () => void }) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(resetPasswordForm, {
    email,
    code: '',
    password: '',
  })
  const send = submit((values) => resetPassword(values).then(() => dropDraft(DRAFT)))
  const sendAgain = () =>
    requestResetCode({ email }).then(
      () => toast(t('account.reset.sentAgain')),
      (error) => toast(messageOf(error), 'danger'),
    )

  return (
    <Screen footer={<FormFooter label={t('account.reset.submit')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro heading={t('account.reset.codeHeading')} lead={t('account.reset.codeLead', { email })} />
      <FormField
        control={control}
        name="code"
        label={t('account.fields.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...returnKeyFocuses(form, 'password')}
      />
      <FormField
        control={control}
        {...NEW_PASSWORD}
        label={t('account.fields.newPassword')}
        {...returnKeySubmits(send)}
      />
      <View>
        <Button variant="link" label={t('account.reset.sendAgain')} onPress={sendAgain} />
        <Button variant="link" label={t('account.reset.otherEmail')} onPress={onOtherEmail} />
      </View>
    </Screen>
  )
}

const ResetPassword = ({ route }: ScreenProps<'ResetPassword'>) => {
  // Saved, because a phone that is low on memory may close this app while the mail app is open.
  const [sentTo, setSentTo] = useDraft(DRAFT, '')
  if (sentTo === undefined) {
    return null
  }
  return sentTo ? (
    <EnterCode email={sentTo} onOtherEmail={() => setSentTo('')} />
  ) : (
    <AskForCode email={route.params.email} onSent={setSentTo} />
  )
}

export default ResetPassword
