import { useIsFocused } from '@react-navigation/native'
import { api, type Booking } from '@rental/contract'
import { isOpen, mayChange, SECOND_MS, type NextAction } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Notice from '@/components/Notice'
import NumberPlate from '@/components/NumberPlate'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import StatusPill from '@/components/StatusPill'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import Entrance from '@/device/Entrance'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { refreshBooking, useBooking } from '@/queries/bookings'
import { runningLateSubject } from '@/queries/runningLate'
import { openPage } from '@/services/pages'
import type { Payment } from '@/services/payment'
import BookingClaims from '../claims/BookingClaims'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import NextStepButton from '../rental/NextStepButton'
import Settlement from '../rental/Settlement'
import StepWarnings from '../rental/StepWarnings'
import { stepWords } from '../rental/stepWords'
import { useNextStep } from '../rental/useNextStep'
import Breakdown from './Breakdown'
import CancelBooking from './CancelBooking'
import CarHeading from './CarHeading'
import DepositRow from './DepositRow'
import RunningLate from './detail/RunningLate'
import WayToCar from './detail/WayToCar'
import BalanceNotice from './payment/BalanceNotice'
import PaymentNotices from './payment/PaymentNotices'
import TripTimes from './TripTimes'

const NOWHERE_TO_GO: NextAction[] = ['choose_car', 'missed', 'show_pick_up', 'wait_for_staff']

interface DetailsProps {
  booking: Booking
  justPaid?: boolean
}

const Details = ({ booking, justPaid }: DetailsProps) => {
  const { id: bookingId, car, terms } = booking
  const navigation = useAppNavigation()
  const step = useNextStep(booking, 5 * SECOND_MS)
  const { headline, stakes } = stepWords(booking, step)
  const open = isOpen(booking.status)
  const isOwnPayment = (payment: Payment) =>
    payment.bookingId === bookingId &&
    payment.purpose !== 'booking' &&
    payment.subject !== runningLateSubject(bookingId)

  return (
    <Screen footer={<NextStepButton booking={booking} />} onRefresh={() => refreshBooking(bookingId)}>
      {justPaid && booking.status === 'confirmed' && step.warnings.length === 0 && (
        <Entrance motion="drop">
          <Notice tone="success" message={t('booking.payment.paid.booking')} />
        </Entrance>
      )}
      <PaymentNotices only={isOwnPayment} />
      <UnsentWork bookingId={bookingId} />
      <StepWarnings booking={booking} warnings={step.warnings} mainAction={step.action} />
      {booking.balanceDue > 0 && <BalanceNotice />}
      <BookingClaims booking={booking} />
      <Card>
        <View style={styles.status}>
          <StatusPill status={booking.status} />
          {open && (
            <Text variant="strong" color="primary" role="timer" style={styles.countdown}>
              {headline}
            </Text>
          )}
        </View>
        {stakes && (
          <Text variant="small" color="soft">
            {stakes}
          </Text>
        )}
        <CarHeading car={car}>
          <NumberPlate plate={car.plate} />
          {!open && (
            <Text variant="small" color="soft">
              {booking.station.name}
            </Text>
          )}
        </CarHeading>
        <TripTimes times={booking} />
        <RunningLate booking={booking} now={step.now} />
        {mayChange(booking, step.now) && step.action !== 'finish_check_in' && (
          <>
            <Divider />
            <Row
              icon="edit-calendar"
              title={t('booking.detail.change')}
              detail={t('booking.detail.changeHint')}
              onPress={() => navigation.navigate('Station', { stationId: booking.stationId, changing: bookingId })}
            />
          </>
        )}
      </Card>
      {open && !NOWHERE_TO_GO.includes(step.action) && (
        <WayToCar booking={booking} settingsOffered={step.action === 'start_check_in'} />
      )}
      <Settlement booking={booking} />
      <Card>
        <DepositRow amount={terms.plan.deposit} state={booking.depositState} dueAt={booking.depositDueAt} />
      </Card>
      <Card title={t(open ? 'booking.price.title' : 'booking.detail.booked')}>
        <Breakdown terms={terms} times={booking} totalLabel={open ? t('booking.price.paid') : undefined} />
      </Card>
      {booking.checkedInAt && (
        <Card>
          <Row
            icon="fact-check"
            title={t('booking.detail.condition')}
            onPress={() => navigation.navigate('ConditionReport', { bookingId })}
          />
        </Card>
      )}
      {booking.termsVersion && (
        <Card>
          <Row
            icon="description"
            title={t('booking.detail.terms')}
            onPress={() => openPage(api.termsPage, booking.termsVersion)}
          />
        </Card>
      )}
      <CancelBooking booking={booking} />
      <CallSupport variant="link" />
    </Screen>
  )
}

const BookingDetail = ({ route: { params } }: ScreenProps<'BookingDetail'>) => {
  const query = useBooking(params.bookingId, { refetchInterval: useIsFocused() && 20 * SECOND_MS })
  useRefetchOnReturn(query.refetch)
  return query.data ? (
    <Details booking={query.data} justPaid={params.justPaid} />
  ) : (
    <Screen>
      <QueryState query={query} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 5 },
  countdown: { flexShrink: 1 },
})

export default BookingDetail
