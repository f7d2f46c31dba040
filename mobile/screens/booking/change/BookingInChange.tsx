import type { Booking } from '@rental/contract'
import { formatInstant, hasFreeCancellation, MINUTE_MS } from '@rental/rules'
import Notice from '@/components/Notice'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'

const BookingInChange = ({ booking }: { booking: Booking }) => {
  const refunds = hasFreeCancellation(booking, useNow(MINUTE_MS / 4))
  return (
    <Notice
      icon="edit-calendar"
      title={t('booking.change.banner')}
      message={t(refunds ? 'booking.change.stays' : 'booking.change.staysNoRefund', {
        model: booking.car.model,
        time: formatInstant(booking.startAt),
      })}
    />
  )
}

export default BookingInChange
