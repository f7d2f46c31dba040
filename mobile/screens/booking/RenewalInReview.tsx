import { formatDate, MINUTE_MS, SECOND_MS, type CalendarDate } from '@rental/rules'
import Notice from '@/components/Notice'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { usePolledMe } from '@/queries/me'
import { reviewDue } from './reviewDue'

interface RenewalInReviewProps {
  /** Of the licence that is still in force. */
  expiry: CalendarDate
  reviewBy: string
}

// For a phone that gets no pushes.
const POLL_MS = 10 * SECOND_MS

const RenewalInReview = ({ expiry, reviewBy }: RenewalInReviewProps) => {
  usePolledMe(POLL_MS)
  const due = reviewDue(reviewBy, useNow(MINUTE_MS))
  return <Notice icon="hourglass-top" message={t('booking.blocked.inReview', { due, date: formatDate(expiry) })} />
}

export default RenewalInReview
