import { mayExtend } from '@rental/rules'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { refreshBooking } from '@/queries/bookings'
import CallSupport from '../common/CallSupport'
import CarSummary from './CarSummary'
import CorrectionLink from './CorrectionLink'
import EndRental from './EndRental'
import KeyHint from './KeyHint'
import LockControls from './LockControls'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import TripProgress from './TripProgress'

const Links = ({ booking }: RentalScreenProps) => {
  const { id: bookingId, station } = booking
  const navigation = useAppNavigation()
  const extendable = mayExtend(booking, useNow())
  return (
    <Card>
      {extendable && (
        <Row
          icon="more-time"
          title={t('rental.drive.extend')}
          detail={t('rental.drive.extendHint')}
          onPress={() => navigation.navigate('Extend', { bookingId })}
        />
      )}
      {extendable && <Divider />}
      <Row icon="place" title={t('rental.drive.returnTo', { station: station.name })} detail={station.address} />
      <Divider />
      <Row
        icon="fact-check"
        title={t('rental.titles.report')}
        onPress={() => navigation.navigate('ConditionReport', { bookingId })}
      />
    </Card>
  )
}

const Drive = ({ booking }: RentalScreenProps) => (
  <Screen footer={<EndRental booking={booking} />} onRefresh={() => refreshBooking(booking.id)}>
    <CarSummary car={booking.car} />
    <LockControls booking={booking} />
    <TripProgress booking={booking} />
    <KeyHint booking={booking} />
    <CorrectionLink booking={booking} />
    <Links booking={booking} />
    <CallSupport variant="link" />
  </Screen>
)

export default rentalScreen(Drive)
