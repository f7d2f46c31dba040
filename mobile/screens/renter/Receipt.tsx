import BookingCard from '@/components/BookingCard'
import Card from '@/components/Card'
import Divider from '@/components/Divider'
import Invoice from '@/components/Invoice'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import { useReceipt } from '@/queries/profile'
import BookingClaims from '../claims/BookingClaims'
import InvoiceList from '../common/InvoiceList'
import Settlement from '../rental/Settlement'
import BookingBlockers from './BookingBlockers'

const Receipt = ({ navigation, route: { params } }: ScreenProps<'Receipt'>) => {
  const receipt = useReceipt(params.bookingId)
  const { data: booking, refetch } = useBooking(params.bookingId)

  return (
    <Screen onRefresh={() => Promise.all([receipt.refetch(), refetch()])}>
      {Boolean(booking?.balanceDue) && <BookingBlockers />}
      {booking && <BookingCard booking={booking} />}
      {booking && <BookingClaims booking={booking} />}
      {booking && <Settlement booking={booking} />}
      {receipt.data ? <Invoice receipt={receipt.data} /> : <QueryState query={receipt} />}
      {booking && receipt.data && <InvoiceList booking={booking} />}
      {booking && (
        <Card>
          <Row
            icon="event-note"
            title={t('renter.receipt.booking')}
            onPress={() => navigation.navigate('BookingDetail', params, { pop: true })}
          />
          {booking.checkedInAt && (
            <>
              <Divider />
              <Row
                icon="photo-library"
                title={t('renter.receipt.condition')}
                onPress={() => navigation.navigate('ConditionReport', params)}
              />
            </>
          )}
          {booking.unlockedAt && (
            <>
              <Divider />
              <Row
                icon="luggage"
                title={t('help.leftItem.heading')}
                onPress={() => navigation.navigate('LeftSomething', params)}
              />
            </>
          )}
        </Card>
      )}
    </Screen>
  )
}

export default Receipt
