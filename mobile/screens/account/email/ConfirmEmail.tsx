import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import Button from '@/components/Button'
import Card from '@/components/Card'
import FormField from '@/components/FormField'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { cancelEmailChange } from '@/queries/profile'
import { messageOf } from '@/services/apiError'
import { toast } from '@/utils/toast'
import FormFooter from '../../common/FormFooter'
import CodeActions from '../CodeActions'
import Intro from '../Intro'
import { addressToConfirm } from './addressToConfirm'
import { useEmailCode } from './useEmailCode'

const KeepCurrentEmail = () => {
  const { email } = useMe()
  const offlineReason = useOfflineReason()
  const { run, busy } = useWrite(
    () => cancelEmailChange().then((me) => toast(t('account.email.kept', { email: me.email }))),
    { onRefused: (error) => toast(messageOf(error), 'danger') },
  )

  return (
    <Card>
      <Text color="soft">{t('account.email.meanwhile', { email })}</Text>
      <Button
        small
        variant="secondary"
        label={t('account.email.keep')}
        busy={busy}
        disabledReason={offlineReason}
        onPress={run}
      />
    </Card>
  )
}

const CodeForm = ({ address }: { address: string }) => {
  const navigation = useAppNavigation()
  const { pendingEmail } = useMe()
  const { field, button, sendAgain } = useEmailCode()

  return (
    <Screen footer={<FormFooter {...button} />}>
      <Intro
        heading={t('account.email.heading')}
        lead={t(pendingEmail ? 'account.email.whyNew' : 'account.email.why')}
      />
      <Card>
        <Row icon="mark-email-unread" title={address} />
      </Card>
      <FormField {...field} />
      <CodeActions
        onSendAgain={sendAgain}
        other={{
          label: t('account.email.wrongAddress'),
          onPress: () => navigation.navigate('ChangeEmail', { returnsToCode: true }),
        }}
      />
      {pendingEmail && <KeepCurrentEmail />}
    </Screen>
  )
}

const ConfirmEmail = ({ navigation }: ScreenProps<'ConfirmEmail'>) => {
  const address = addressToConfirm(useMe())
  const focused = useIsFocused()

  // Also when it was confirmed on another phone.
  useEffect(() => {
    if (!address && focused) {
      navigation.goBack()
    }
  }, [address, focused, navigation])

  return address && <CodeForm key={address} address={address} />
}

export default ConfirmEmail
