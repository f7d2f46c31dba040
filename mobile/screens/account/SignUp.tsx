import { signUpForm } from '@rental/contract'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import Button from '@/components/Button'
import DateField from '@/components/DateField'
import FormField from '@/components/FormField'
import Reveal from '@/components/Reveal'
import Screen from '@/components/Screen'
import { useAnswerOverdue } from '@/components/useAnswerOverdue'
import type { ScreenProps } from '@/config/routes'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { useFormDraft } from '@/hooks/useDraft'
import { t } from '@/lang/i18n'
import { hasRefusalCode } from '@/services/apiError'
import { dropDraft } from '@/services/drafts'
import { toast } from '@/utils/toast'
import FormFooter from '../common/FormFooter'
import LegalSentence from '../common/LegalSentence'
import SupportLine from '../common/SupportLine'
import { adultBirthDate } from './details/adultBirthDate'
import EmailField from './email/EmailField'
import {
  BIRTH_DATE,
  EMAIL,
  FIRST_NAME,
  LAST_NAME,
  NEW_PASSWORD,
  PHONE,
  returnKeyFocuses,
  returnKeySubmits,
} from './fieldProps'
import Intro from './Intro'
import SignUpSteps from './SignUpSteps'
import { signUpWithCorrections } from './signUpWithCorrections'

const DRAFT = 'sign-up'

const schema = signUpForm.extend({ birthDate: adultBirthDate })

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
  const overdue = useAnswerOverdue(control)
  const correctable = { control, readOnly: false }

  const send = submit(async (values) => {
    try {
      await signUpWithCorrections(values, form.getValues)
      await dropDraft(DRAFT)
    } catch (error) {
      if (!hasRefusalCode(error, 'email_taken')) {
        throw error
      }
      setTakenEmail(email)
      form.setError('email', { message: error.message }, { shouldFocus: true })
    }
  })

  const checkCorrection = async () => (await form.trigger()) && toast(t('account.signUp.correctionWaits'), 'info')

  return (
    <Screen
      footer={
        <FormFooter
          label={t('account.signUp.submit')}
          busy={busy && !overdue}
          refusal={refusal}
          onPress={overdue ? checkCorrection : send}
        >
          <LegalSentence occasion="signUp" />
        </FormFooter>
      }
    >
      <SignUpSteps current="details" />
      <Intro heading={t('account.signUp.heading')} lead={t('account.signUp.lead')} />
      <FormField {...correctable} {...FIRST_NAME} {...returnKeyFocuses(form, 'lastName')} />
      <FormField {...correctable} {...LAST_NAME} {...returnKeyFocuses(form, 'birthDate')} />
      <FormField {...correctable} as={DateField} {...BIRTH_DATE} {...returnKeyFocuses(form, 'phone')} />
      <FormField {...correctable} {...PHONE} {...returnKeyFocuses(form, 'email')} />
      <FormField control={control} as={EmailField} {...EMAIL} {...returnKeyFocuses(form, 'password')} />
      {takenEmail === email && (
        <Reveal>
          <Button
            small
            variant="secondary"
            label={t('account.signUp.signInInstead')}
            onPress={() => navigation.replace('SignIn', { email })}
          />
        </Reveal>
      )}
      <FormField control={control} {...NEW_PASSWORD} {...returnKeySubmits(send)} />
      <SupportLine />
    </Screen>
  )
}

export default SignUp
