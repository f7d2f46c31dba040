import { changeEmailForm, email as emailSchema } from '@rental/contract'
import { useEffect, useState } from 'react'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { changeEmail } from '@/queries/profile'
import { hasRefusalCode } from '@/services/apiError'
import { toast } from '@/utils/toast'
import FormFooter from '../../common/FormFooter'
import { EMAIL, PASSWORD, returnKeyFocuses, returnKeySubmits } from '../fieldProps'
import Intro from '../Intro'
import { addressToConfirm } from './addressToConfirm'
import EmailField from './EmailField'

const ChangeEmail = ({ navigation, route }: ScreenProps<'ChangeEmail'>) => {
  const me = useMe()
  const schema = changeEmailForm.extend({
    email: emailSchema.refine((typed) => typed !== me.email, t('account.email.unchanged')),
  })
  // An address that waits for its code usually needs a letter or two put right.
  const { form, control, submit, busy, refusal } = useValidatedForm(schema, {
    email: addressToConfirm(me) ?? '',
    password: '',
  })

  const [sentTo, setSentTo] = useState<string>()
  const waitsForCode = sentTo === addressToConfirm(me)
  const returnsToCode = route.params?.returnsToCode

  // Only once the session has the new address, as Confirm email closes when there is none to confirm.
  useEffect(() => {
    if (waitsForCode && returnsToCode) {
      toast(t('account.code.sentAgain'))
      navigation.goBack()
    } else if (waitsForCode) {
      navigation.replace('ConfirmEmail')
    }
  }, [waitsForCode, returnsToCode, navigation])

  const send = submit(async (values) => {
    try {
      await changeEmail(values)
    } catch (error) {
      if (!hasRefusalCode(error, 'email_taken')) {
        throw error
      }
      return form.setError('email', { message: error.message }, { shouldFocus: true })
    }
    setSentTo(values.email)
  })

  return (
    <Screen footer={<FormFooter label={t('account.code.send')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro
        heading={t('account.email.changeHeading')}
        lead={t(me.emailConfirmed ? 'account.email.changeConfirmed' : 'account.email.changeUnconfirmed', {
          email: me.email,
        })}
      />
      <FormField
        control={control}
        as={EmailField}
        {...EMAIL}
        label={t('account.fields.newEmail')}
        {...returnKeyFocuses(form, 'password')}
      />
      <FormField control={control} {...PASSWORD} hint={t('account.email.passwordHint')} {...returnKeySubmits(send)} />
    </Screen>
  )
}

export default ChangeEmail
