import type { Booking } from '@rental/contract'
import { isOpen } from '@rental/rules'
import type { ComponentType } from 'react'
import QueryState from '@/components/QueryState'
import Screen from '@/components/Screen'
import { useOperator } from '@/queries/operator'
import ClosedBooking from './ClosedBooking'
import { isReturned } from './isReturned'
import Returned from './Returned'
import { useLiveBooking } from './useLiveBooking'

export interface RentalScreenProps {
  booking: Booking
}

/**
 * Wraps a screen so that it gets its booking, polled. Staff or a job can close the booking at any moment, and then the
 * outcome is shown instead.
 */
export const rentalScreen = (Content: ComponentType<RentalScreenProps>) =>
  function RentalScreen({ route }: { route: { params: { bookingId: string } } }) {
    const query = useLiveBooking(route.params.bookingId)
    const booking = query.data
    // Fetched early, so that the support number is there when the signal is lost.
    useOperator()

    if (!booking) {
      return (
        <Screen>
          <QueryState query={query} />
        </Screen>
      )
    }
    if (isReturned(booking)) {
      return <Returned booking={booking} />
    }
    return isOpen(booking.status) ? (
      <Content key={booking.id + booking.carId} booking={booking} />
    ) : (
      <ClosedBooking booking={booking} />
    )
  }
