import { resetPasswordForm } from '@rental/contract'
import Button from '@/components/Button'
import FormField from '@/components/FormField'
import Screen from '@/components/Screen'
import { useValidatedForm } from '@/hooks/useValidatedForm'
import { t } from '@/lang/i18n'
import FormFooter from '../../common/FormFooter'
import SupportLine from '../../common/SupportLine'
import EmailField from '../email/EmailField'
import { EMAIL, returnKeySubmits } from '../fieldProps'
import Intro from '../Intro'

interface AskForCodeProps {
  email: string
  onSend: (email: string) => Promise<unknown>
  /** For a code that was asked for on another phone, or when no more may be sent this hour. */
  onHasCode: (email: string) => void
}

const emailForm = resetPasswordForm.pick({ email: true })

const AskForCode = ({ email, onSend, onHasCode }: AskForCodeProps) => {
  const { control, submit, busy, refusal } = useValidatedForm(emailForm, { email })
  const send = submit((values) => onSend(values.email))

  return (
    <Screen footer={<FormFooter label={t('account.code.send')} busy={busy} refusal={refusal} onPress={send} />}>
      <Intro heading={t('account.reset.askHeading')} lead={t('account.reset.askLead')} />
      <FormField control={control} as={EmailField} {...EMAIL} {...returnKeySubmits(send)} />
      <Button
        variant="link"
        label={t('account.reset.hasCode')}
        onPress={submit(async (values) => onHasCode(values.email))}
      />
      <SupportLine />
    </Screen>
  )
}

export default AskForCode
