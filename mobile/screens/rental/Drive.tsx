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
import UnsentWork from '../common/UnsentWork'
import CarSummary from './CarSummary'
import CorrectionLink from './CorrectionLink'
import EndRental from './EndRental'
import ExtendRow from './ExtendRow'
import KeyHint from './KeyHint'
import LockControls from './LockControls'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import StepWarnings from './StepWarnings'
import TripProgress from './TripProgress'
import { useNextStep, useWithUnsent } from './useNextStep'

const Links = ({ booking }: RentalScreenProps) => {
  const { id: bookingId, station } = booking
  const navigation = useAppNavigation()
  const extendable = mayExtend(useWithUnsent(booking), useNow())
  return (
    <Card>
      <Row
        icon="support"
        title={t('help.title')}
        detail={t('rental.drive.helpHint')}
        onPress={() => navigation.navigate('Help', { bookingId })}
      />
      <Divider />
      {extendable && <ExtendRow booking={booking} />}
      {extendable && <Divider />}
      <Row
        icon="place"
        title={t('rental.drive.returnTo', { station: station.name })}
        detail={[station.address, station.bayNote].filter(Boolean).join('\n')}
      />
      <Divider />
      <Row
        icon="fact-check"
        title={t('rental.titles.report')}
        onPress={() => navigation.navigate('ConditionReport', { bookingId })}
      />
    </Card>
  )
}

const Warnings = ({ booking }: RentalScreenProps) => (
  <StepWarnings booking={booking} warnings={useNextStep(booking).warnings} mainAction="show_pick_up" />
)

const Drive = ({ booking }: RentalScreenProps) => (
  <Screen footer={<EndRental booking={booking} />} onRefresh={() => refreshBooking(booking.id)}>
    <UnsentWork bookingId={booking.id} />
    <Warnings booking={booking} />
    <CarSummary car={booking.car} />
    <LockControls booking={booking} />
    {booking.status === 'active' && <TripProgress booking={booking} />}
    <CorrectionLink booking={booking} />
    <Links booking={booking} />
    <KeyHint booking={booking} />
    <CallSupport variant="link" />
  </Screen>
)

export default rentalScreen(Drive)
