import Card from '@/components/Card'
import FormField from '@/components/FormField'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import FormFooter from '../../common/FormFooter'
import CodeActions from '../CodeActions'
import { useEmailCode } from './useEmailCode'

const ConfirmEmailCard = ({ address }: { address: string }) => {
  const navigation = useAppNavigation()
  const { field, button, sendAgain } = useEmailCode()

  return (
    <Card>
      <Row icon="mark-email-unread" title={t('account.email.heading')} detail={address} />
      <FormField {...field} />
      <FormFooter small {...button} />
      <CodeActions
        onSendAgain={sendAgain}
        other={{
          label: t('account.email.wrongAddress'),
          onPress: () => navigation.navigate('ChangeEmail', { returnsToCode: true }),
        }}
      />
    </Card>
  )
}

export default ConfirmEmailCard
