import type { Booking } from '@rental/contract'
import { mayChange, MINUTE_MS } from '@rental/rules'
import type { ReactNode } from 'react'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { useBooking } from '@/queries/bookings'
import PaymentNotices from '../payment/PaymentNotices'
import { useShowBooking } from '../useShowBooking'

interface WithChangedBookingProps {
  id: string | undefined
  children: (booking?: Booking) => ReactNode
}

const Changeable = ({ id, children }: WithChangedBookingProps & { id: string }) => {
  const booking = useBooking(id)
  const now = useNow(MINUTE_MS)
  const showBooking = useShowBooking()
  if (booking.data && mayChange(booking.data, now)) {
    return children(booking.data)
  }
  return (
    <Screen>
      <PaymentNotices only={({ bookingId }) => bookingId === id} />
      {booking.data ? (
        <EmptyState
          icon="event-busy"
          title={t('booking.change.closedTitle')}
          message={t('booking.change.closedAdvice')}
          action={{ label: t('booking.payment.viewBooking'), onPress: () => showBooking({ bookingId: id }) }}
        />
      ) : (
        <QueryState query={booking} />
      )}
    </Screen>
  )
}

/** Gives Station, Configure and Pay the booking that they are changing, or nothing when they make a new one. */
const WithChangedBooking = ({ id, children }: WithChangedBookingProps) =>
  id ? <Changeable id={id}>{children}</Changeable> : children()

export default WithChangedBooking
