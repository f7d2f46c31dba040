import type { Booking } from '@rental/contract'
import { formatMoney } from '@rental/rules'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import Screen from '@/components/Screen'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import Settlement from './Settlement'

/** A booking that was cancelled or lapsed while the renter was on one of its screens. */
const ClosedBooking = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const refund = booking.refundedTotal
  return (
    <Screen
      footer={
        <Button
          label={t('rental.checkOut.receipt')}
          onPress={() => navigation.replace('Receipt', { bookingId: booking.id })}
        />
      }
    >
      <UnsentWork bookingId={booking.id} />
      <EmptyState
        icon="event-busy"
        tone="neutral"
        title={t(booking.status === 'no_show' ? 'rental.closed.no_show' : 'rental.closed.cancelled')}
        message={refund > 0 ? t('rental.closed.refunded', { amount: formatMoney(refund) }) : undefined}
      >
        <CallSupport variant="link" />
      </EmptyState>
      <Settlement booking={booking} />
    </Screen>
  )
}

export default ClosedBooking
