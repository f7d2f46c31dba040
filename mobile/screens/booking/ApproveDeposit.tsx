import { formatMoney } from '@rental/rules'
import Card from '@/components/Card'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { approveDeposit, subjectOf } from '@/queries/payments'
import TripCard from './offer/TripCard'
import PaymentNotices from './payment/PaymentNotices'
import PaymentScreen from './payment/PaymentScreen'

const ApproveDeposit = ({ route }: ScreenProps<'ApproveDeposit'>) => {
  const { bookingId } = route.params
  const booking = useBooking(bookingId)
  if (!booking.data) {
    return (
      <Screen>
        <QueryState query={booking} />
      </Screen>
    )
  }
  if (booking.data.depositState !== 'needs_approval') {
    return (
      <Screen>
        <PaymentNotices only={({ subject }) => subject === subjectOf.deposit(bookingId)} />
        <EmptyState icon="check" tone="success" title={t('booking.approveDeposit.doneTitle')} />
      </Screen>
    )
  }

  const { car, station, terms } = booking.data
  const amount = formatMoney(terms.plan.deposit)
  const summary = (
    <>
      <TripCard car={car} stationName={station.name} times={booking.data} />
      <Card>
        <Row
          icon="lock-clock"
          title={t('booking.deposit.title', { amount })}
          detail={t('booking.approveDeposit.why')}
        />
      </Card>
    </>
  )
  return (
    <PaymentScreen
      subject={subjectOf.deposit(bookingId)}
      laterUse={{ endAt: booking.data.endAt }}
      label={t('booking.approveDeposit.confirm', { amount })}
      cardTitle={t('booking.approveDeposit.cardTitle')}
      summary={summary}
      pay={(card) => approveDeposit(booking.data, card)}
    />
  )
}

export default ApproveDeposit
