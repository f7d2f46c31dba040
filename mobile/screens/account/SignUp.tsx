import { calendarDate, signUpForm } from '@rental/contract'
import { isOldEnough, MIN_AGE } from '@rental/rules'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import Button from '@/components/Button'
import DateField from '@/components/DateField'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useFormDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { signUp } from '@/queries/account'
import { hasRefusalCode } from '@/services/apiError'
import { dropDraft } from '@/services/drafts'
import { serverNow } from '@/services/serverTime'
import FormFooter from '../common/FormFooter'
import { EMAIL, returnKeyFocuses, NEW_PASSWORD, returnKeySubmits } from './fieldProps'
import Intro from './Intro'
import SignUpSteps from './SignUpSteps'

const DRAFT = 'sign-up'

const schema = signUpForm.extend({
  birthDate: calendarDate.refine(
    (date) => isOldEnough(date, serverNow()),
    t('account.fields.tooYoung', { age: MIN_AGE }),
  ),
})

const NAME = { autoCapitalize: 'words', autoCorrect: false } as const

const SignUp = ({ navigation }: ScreenProps<'SignUp'>) => {
  const { form, control, submit, busy, refusal } = useValidatedForm(schema, {
    firstName: '',
    lastName: '',
    birthDate: '',
    phone: '',
    email: '',
    password: '',
  })
  useFormDraft(DRAFT, form, ['firstName', 'lastName', 'birthDate', 'phone', 'email'])
  const email = useWatch({ control, name: 'email' })
  const [takenEmail, setTakenEmail] = useState<string>()

  const send = submit(async (values) => {
    try {
      await signUp(values)
      await dropDraft(DRAFT)
    } catch (error) {
      if (!hasRefusalCode(error, 'email_taken')) {
        throw error
      }
      setTakenEmail(email)
      form.setError('email', { message: error.message }, { shouldFocus: true })
    }
  })

  return (
    <Screen footer={<FormFooter label={t('account.signUp.submit')} busy={busy} refusal={refusal} onPress={send} />}>
      <SignUpSteps current="details" />
      <Intro heading={t('account.signUp.heading')} lead={t('account.signUp.lead')} />
      <FormField
        control={control}
        name="firstName"
        label={t('account.fields.firstName')}
        autoComplete="given-name"
        {...NAME}
        {...returnKeyFocuses(form, 'lastName')}
      />
      <FormField
        control={control}
        name="lastName"
        label={t('account.fields.lastName')}
        autoComplete="family-name"
        {...NAME}
        {...returnKeyFocuses(form, 'birthDate')}
      />
      {/* No autofill: a phone set to American English would put the month first. */}
      <FormField
        control={control}
        name="birthDate"
        as={DateField}
        label={t('account.fields.birthDate')}
        autoComplete="off"
        {...returnKeyFocuses(form, 'phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('account.fields.phone')}
        hint={t('account.fields.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        {...returnKeyFocuses(form, 'email')}
      />
      <FormField control={control} {...EMAIL} {...returnKeyFocuses(form, 'password')} />
      {takenEmail === email && (
        <Button
          small
          variant="secondary"
          label={t('account.signUp.signInInstead')}
          onPress={() => navigation.replace('SignIn', { email })}
        />
      )}
      <FormField control={control} {...NEW_PASSWORD} {...returnKeySubmits(send)} />
    </Screen>
  )
}

export default SignUp
