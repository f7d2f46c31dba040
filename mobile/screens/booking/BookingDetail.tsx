import { useIsFocused } from '@react-navigation/native'
import { api } from '@rental/contract'
import { formatMoney, isOpen, SECOND_MS } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import NumberPlate from '@/components/NumberPlate'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import StatusPill from '@/components/StatusPill'
import Text from '@/components/Text'
import type { ScreenProps } from '@/config/routes'
import { useNow } from '@/hooks/useNow'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { openPage } from '@/services/pages'
import NextStep from '../rental/NextStep'
import CallSupport from '../common/CallSupport'
import Breakdown from './Breakdown'
import CancelBooking from './CancelBooking'
import CarHeading from './CarHeading'
import DepositRow from './DepositRow'
import { countdown } from './detail/countdown'
import WayToCar from './detail/WayToCar'
import BalanceNotice from './payment/BalanceNotice'
import TripTimes from './TripTimes'

const BookingDetail = ({ navigation, route }: ScreenProps<'BookingDetail'>) => {
  const { bookingId, justPaid } = route.params
  const now = useNow(5 * SECOND_MS)
  const query = useBooking(bookingId, { refetchInterval: useIsFocused() && 20 * SECOND_MS })
  useRefetchOnReturn(query.refetch)

  const booking = query.data
  if (!booking) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    )
  }

  const { car, terms, finalTotal, quotedTotal } = booking
  const open = isOpen(booking.status)
  const footer = open ? (
    <NextStep booking={booking} />
  ) : (
    <Button label={t('booking.detail.receipt')} onPress={() => navigation.navigate('Receipt', { bookingId })} />
  )

  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <Notice
        tone="success"
        message={justPaid && booking.status === 'confirmed' && t('booking.payment.paid.booking')}
      />
      <Notice
        tone="warning"
        message={booking.depositState === 'needs_approval' && t('booking.detail.approveDeposit')}
        action={{
          label: t('booking.approveDeposit.title'),
          onPress: () => navigation.navigate('ApproveDeposit', { bookingId }),
        }}
      />
      {booking.balanceDue > 0 && <BalanceNotice />}
      <Card>
        <View style={styles.status}>
          <StatusPill status={booking.status} />
          {open && (
            <Text variant="strong" color="primary" role="timer" style={styles.countdown}>
              {countdown(booking, now)}
            </Text>
          )}
        </View>
        <CarHeading car={car}>
          <NumberPlate plate={car.plate} />
          {!open && (
            <Text variant="small" color="soft">
              {booking.station.name}
            </Text>
          )}
        </CarHeading>
        <TripTimes times={booking} />
      </Card>
      {open && <WayToCar booking={booking} now={now} />}
      {finalTotal !== null && (
        <Card>
          {finalTotal < quotedTotal && (
            <KeyValue label={t('booking.detail.refunded')} value={formatMoney(quotedTotal - finalTotal)} />
          )}
          <KeyValue strong label={t('booking.detail.finalTotal')} value={formatMoney(finalTotal)} />
        </Card>
      )}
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

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 5 },
  countdown: { flexShrink: 1 },
})

export default BookingDetail
