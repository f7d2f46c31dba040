import { emailCodeForm } from '@rental/contract'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import { confirmEmail, requestEmailCode } from '@/queries/profile'
import { toast } from '@/utils/toast'
import { EMAIL_CODE, returnKeySubmits } from '../fieldProps'

/** The form that confirms an address, which Pending shows in a card and Confirm email as a screen. */
export const useEmailCode = () => {
  const { form, control, submit, busy, refusal } = useValidatedForm(emailCodeForm, { code: '' })
  const confirm = submit((code) => confirmEmail(code).then(() => toast(t('account.email.confirmed'))))

  return {
    field: { control, ...EMAIL_CODE, hint: t('account.email.codeHint'), ...returnKeySubmits(confirm) },
    button: { label: t('account.email.confirm'), busy, refusal, onPress: confirm },
    sendAgain: () => requestEmailCode().then(() => form.reset()),
  }
}
