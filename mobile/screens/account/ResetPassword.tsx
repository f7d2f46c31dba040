import { MINUTE_MS } from '@rental/rules'
import { useState } from 'react'
import type { ScreenProps } from '@/config/routes'
import { useDraft } from '@/hooks/useDraft'
import { useNow } from '@/hooks/useNow'
import { requestResetCode } from '@/queries/account'
import { serverNow } from '@/services/serverTime'
import AskForCode from './reset/AskForCode'
import EnterCode from './reset/EnterCode'
import { isResumable, SENT_CODE_DRAFT, type SentCode } from './reset/sentCode'

interface Step {
  name: 'ask' | 'justSent' | 'sentEarlier'
  email: string
}

const ResetPassword = ({ route: { params } }: ScreenProps<'ResetPassword'>) => {
  const [sent, setSent] = useDraft<SentCode | null>(SENT_CODE_DRAFT, null)
  const [chosenStep, setChosenStep] = useState<Step>()
  const now = useNow(MINUTE_MS)
  if (sent === undefined) {
    return null
  }

  const firstStep: Step =
    sent && isResumable(sent, params.email, now)
      ? { name: 'sentEarlier', email: sent.email }
      : { name: 'ask', email: params.email }
  const { name, email } = chosenStep ?? firstStep

  const sendCode = async (to: string) => {
    await requestResetCode({ email: to })
    setSent({ email: to, sentAt: serverNow().getTime() })
    setChosenStep({ name: 'justSent', email: to })
  }

  const askAgain = () => {
    setSent(null)
    setChosenStep({ name: 'ask', email })
  }

  return name === 'ask' ? (
    <AskForCode email={email} onSend={sendCode} onHasCode={(to) => setChosenStep({ name: 'sentEarlier', email: to })} />
  ) : (
    <EnterCode
      email={email}
      justSent={name === 'justSent'}
      onSendAgain={() => sendCode(email)}
      onOtherEmail={askAgain}
    />
  )
}

export default ResetPassword
