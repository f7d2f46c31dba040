import { formatDate, fullName } from '@rental/rules'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { addressToConfirm } from '../email/addressToConfirm'

/** What was typed at sign-up, with the ways to put it right. */
const DetailsCard = () => {
  const navigation = useAppNavigation()
  const me = useMe()

  return (
    <Card>
      <Row
        icon="edit"
        title={t('account.details.edit')}
        detail={`${fullName(me)} · ${formatDate(me.birthDate)}`}
        onPress={() => navigation.navigate('EditDetails')}
      />
      <Divider />
      <Row
        icon="alternate-email"
        title={t('account.email.changeTitle')}
        detail={addressToConfirm(me) ?? me.email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <Divider />
      <Row icon="lock" title={t('account.password.title')} onPress={() => navigation.navigate('ChangePassword')} />
    </Card>
  )
}

export default DetailsCard
