import type { Booking } from '@rental/contract'
import { msBetween } from '@rental/rules'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'

/** Where an open booking stands in time. */
export const countdown = ({ status, startAt, endAt, actualEndAt }: Booking, now: Date) => {
  if (status === 'confirmed') {
    const wait = msBetween(now, startAt)
    return wait > 0 ? t('booking.when.startsIn', { duration: formatDuration(wait) }) : t('booking.when.ready')
  }
  const left = msBetween(now, endAt)
  return actualEndAt
    ? t('booking.when.returning')
    : t(left >= 0 ? 'booking.when.dueIn' : 'booking.when.late', { duration: formatDuration(Math.abs(left)) })
}
