import { phone, resetPasswordForm } from '@rental/contract'
import { useState } from 'react'
import * as z from 'zod'
import FormField from '@/components/FormField'
import Notice from '@/components/Notice'
import Reveal from '@/components/Reveal'
import Screen from '@/components/Screen'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { resetPassword } from '@/queries/account'
import { hasRefusalCode } from '@/services/apiError'
import { dropDraft } from '@/services/drafts'
import FormFooter from '../../common/FormFooter'
import SupportLine from '../../common/SupportLine'
import CodeActions from '../CodeActions'
import { EMAIL_CODE, NEW_PASSWORD, PHONE, returnKeyFocuses, returnKeySubmits } from '../fieldProps'
import Intro from '../Intro'
import SecondStep from '../SecondStep'
import { useSecondStep } from '../useSecondStep'
import { SENT_CODE_DRAFT } from './sentCode'

interface EnterCodeProps {
  email: string
  /** False when the code was asked for at some other time. */
  justSent: boolean
  onSendAgain: () => Promise<unknown>
  onOtherEmail: () => void
}

const formWith = (phoneField: z.ZodType<string | undefined, string>) => resetPasswordForm.extend({ phone: phoneField })

const withPhone = formWith(phone)
const withoutPhone = formWith(z.string().transform(() => undefined))

const EnterCode = ({ email, justSent, onSendAgain, onOtherEmail }: EnterCodeProps) => {
  const [phoneNeeded, setPhoneNeeded] = useState(false)
  const { secondStep, attempt } = useSecondStep()
  const { form, control, submit, busy, refusal } = useValidatedForm(phoneNeeded ? withPhone : withoutPhone, {
    email,
    code: '',
    password: '',
    phone: '',
  })

  const send = submit(async (values) => {
    try {
      await attempt((secondStepCode) =>
        resetPassword({ ...values, secondStepCode }).then(() => dropDraft(SENT_CODE_DRAFT)),
      )
    } catch (error) {
      if (!hasRefusalCode(error, 'phone_needed')) {
        throw error
      }
      setPhoneNeeded(true)
    }
  })

  if (secondStep) {
    return <SecondStep {...secondStep} />
  }
  return (
    <Screen footer={<FormFooter label={t('account.reset.submit')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro
        heading={t('account.reset.codeHeading')}
        lead={t(justSent ? 'account.reset.codeLead' : 'account.reset.earlierCodeLead', { email })}
      />
      <FormField control={control} {...EMAIL_CODE} {...returnKeyFocuses(form, 'password')} />
      <FormField
        control={control}
        {...NEW_PASSWORD}
        label={t('account.fields.newPassword')}
        {...returnKeySubmits(send)}
      />
      {phoneNeeded && (
        <>
          <Reveal>
            <Notice icon="phone-iphone" title={t('account.reset.phoneTitle')} message={t('account.reset.phoneWhy')} />
          </Reveal>
          <FormField control={control} {...PHONE} autoFocus {...returnKeySubmits(send)} />
        </>
      )}
      <CodeActions
        onSendAgain={() => onSendAgain().then(() => form.resetField('code'))}
        other={{ label: t('account.reset.otherEmail'), onPress: onOtherEmail }}
      />
      <SupportLine />
    </Screen>
  )
}

export default EnterCode
