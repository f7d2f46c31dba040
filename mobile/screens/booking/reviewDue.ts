import { formatInstant, isBefore, type Instant } from '@rental/rules'
import { t } from '@/lang/i18n'

/** A sentence on when a review is due. It promises no time that has already passed. */
export const reviewDue = (reviewBy: Instant, now: Instant) =>
  t(isBefore(reviewBy, now) ? 'booking.review.overdue' : 'booking.review.due', { time: formatInstant(reviewBy) })
