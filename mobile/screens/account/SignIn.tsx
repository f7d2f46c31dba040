import { signInForm } from '@rental/contract'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useFormDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { signIn } from '@/queries/account'
import FormFooter from '../common/FormFooter'
import SupportLine from '../common/SupportLine'
import { EMAIL, returnKeyFocuses, PASSWORD, returnKeySubmits } from './fieldProps'
import Intro from './Intro'
import SecondStep from './SecondStep'
import { useSecondStep } from './useSecondStep'

const SignIn = ({ navigation, route }: ScreenProps<'SignIn'>) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(signInForm, {
    email: route.params?.email ?? '',
    password: '',
  })
  useFormDraft('sign-in', form, ['email'])
  const { secondStep, attempt } = useSecondStep()
  const send = submit((values) => attempt((secondStepCode) => signIn({ ...values, secondStepCode })))

  if (secondStep) {
    return <SecondStep {...secondStep} />
  }
  return (
    <Screen footer={<FormFooter label={t('account.signIn.title')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro heading={t('account.signIn.heading')} lead={t('account.signIn.lead')} />
      <FormField control={control} {...EMAIL} {...returnKeyFocuses(form, 'password')} />
      <FormField control={control} {...PASSWORD} {...returnKeySubmits(send)} />
      <Button
        variant="link"
        label={t('account.signIn.forgot')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
      <SupportLine />
    </Screen>
  )
}

export default SignIn
