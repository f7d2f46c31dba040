import type { Booking } from '@rental/contract'
import { isDriving, isOverdue, msBetween } from '@rental/rules'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'

/** How long until an open booking starts or is due back. */
export const countdown = (booking: Booking, now: Date) => {
  if (booking.status === 'confirmed') {
    const wait = msBetween(now, booking.startAt)
    return wait > 0 ? t('booking.when.startsIn', { duration: formatDuration(wait) }) : t('booking.when.ready')
  }
  if (!isDriving(booking)) {
    return t('booking.when.returning')
  }
  const duration = formatDuration(Math.abs(msBetween(now, booking.endAt)))
  return t(isOverdue(booking, now) ? 'booking.when.late' : 'booking.when.dueIn', { duration })
}
