import type { Booking } from '@rental/contract'
import {
  formatInstant,
  isBefore,
  lengthProblem,
  mayChange,
  mayExtend,
  MINUTE_MS,
  ownBookingProblem,
} from '@rental/rules'
import type { Routes } from '@/config/routes'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { useOpenBookings } from '@/queries/bookings'
import { spanOf } from '@/utils/rentalTimes'
import { optionsOf } from './bookedOptions'

/** Names the renter's own booking that stands in the way of an order, and offers to make it longer if it can. */
export const useOwnBookingAdvice = (order: Routes['Pay']) => {
  const navigation = useAppNavigation()
  const now = useNow(MINUTE_MS)
  const others = useOpenBookings().data?.filter(({ id }) => id !== order.changing)
  const problem = ownBookingProblem(others ?? [], order, now)
  if (!problem) {
    return null
  }

  const lengthen = (booking: Booking) => {
    const { id, carId, stationId } = booking
    const span = spanOf(booking, order)
    const endsLater = isBefore(booking.endAt, span.endAt)
    // Lengthening one booking would leave the one that is being changed as it was.
    if (order.changing || carId !== order.carId || lengthProblem(span)) {
      return null
    }
    const label = endsLater
      ? t('booking.own.keepUntil', { time: formatInstant(span.endAt) })
      : t('booking.own.startAt', { time: formatInstant(span.startAt) })
    if (endsLater && mayExtend(booking, now)) {
      return { label, onPress: () => navigation.navigate('Extend', { bookingId: id, endAt: span.endAt }) }
    }
    const change = { stationId, carId, ...span, ...optionsOf(booking), changing: id }
    return mayChange(booking, now) && (endsLater || isBefore(span.startAt, booking.startAt))
      ? { label, onPress: () => navigation.push('Pay', change) }
      : null
  }

  const { why, booking } = problem
  return {
    message: t(`booking.own.${why}`, {
      model: booking.car.model,
      start: formatInstant(booking.startAt),
      end: formatInstant(booking.endAt),
    }),
    action: lengthen(booking) ?? {
      label: t('booking.own.view'),
      onPress: () => navigation.navigate('BookingDetail', { bookingId: booking.id }),
    },
  }
}
