import { isStaff } from '@rental/rules'
import { useEffect } from 'react'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useMe } from '@/context/SessionContext'
import { t } from '@/lang/i18n'
import { refreshMe } from '@/queries/me'
import { deleteAccount } from '@/queries/profile'
import { toast } from '@/utils/toast'
import CallSupport from '../common/CallSupport'
import ConfirmedAction from '../common/ConfirmedAction'
import SignOutButton from '../common/SignOutButton'
import UnsentWork from '../common/UnsentWork'
import BookingBlockers from './BookingBlockers'
import DetailsForm from './DetailsForm'
import DocumentsCard from './DocumentsCard'
import PrivacyCard from './PrivacyCard'
import SignInCard from './SignInCard'

const Profile = ({ navigation }: ScreenProps<'Profile'>) => {
  const me = useMe()
  const { card } = me
  const isRenter = !isStaff(me)
  useEffect(() => void refreshMe(), [])

  return (
    <Screen onRefresh={refreshMe}>
      <UnsentWork />
      <SignInCard />
      <BookingBlockers />
      <DetailsForm />
      {isRenter && <DocumentsCard />}
      {navigation.getState().routeNames.includes('SavedCard') && (
        <Card>
          <Row
            icon="credit-card"
            title={card ? t('booking.card.saved', card) : t('renter.profile.noCard')}
            detail={card ? t('renter.profile.cardExpiry', card) : t('renter.profile.noCardAdvice')}
            onPress={() => navigation.navigate('SavedCard')}
          />
          <Divider />
          <Row
            icon="business"
            title={t('renter.company.title')}
            detail={t('renter.company.row')}
            onPress={() => navigation.navigate('Company')}
          />
        </Card>
      )}
      <PrivacyCard />
      <SignOutButton />
      <ConfirmedAction
        label={t('renter.profile.delete')}
        title={t('renter.profile.deleteTitle')}
        message={t('renter.profile.deleteMessage')}
        confirmLabel={t('renter.profile.deleteConfirm')}
        action={() => deleteAccount().then(() => toast(t('renter.profile.deleted')))}
      />
      {isRenter && <CallSupport variant="link" />}
    </Screen>
  )
}

export default Profile
