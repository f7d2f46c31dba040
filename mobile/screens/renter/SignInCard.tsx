import { fullName } from '@rental/rules'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import { addressToConfirm } from '../account/email/addressToConfirm'

/** Who is signed in, the state of their address, and the ways to change how they sign in. */
const SignInCard = () => {
  const navigation = useAppNavigation()
  const me = useMe()
  const address = addressToConfirm(me)

  return (
    <Card>
      <Row icon="person" title={fullName(me)} detail={me.email} />
      <Notice
        icon="mark-email-unread"
        message={
          address &&
          t(me.pendingEmail ? 'renter.profile.emailPending' : 'renter.profile.emailUnconfirmed', { email: address })
        }
        action={{ label: t('account.email.heading'), onPress: () => navigation.navigate('ConfirmEmail') }}
      />
      <Divider />
      <Row
        icon="alternate-email"
        title={t('account.email.changeTitle')}
        detail={me.emailConfirmed && !address ? t('renter.profile.emailConfirmed') : null}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <Divider />
      <Row icon="lock" title={t('account.password.title')} onPress={() => navigation.navigate('ChangePassword')} />
    </Card>
  )
}

export default SignInCard
