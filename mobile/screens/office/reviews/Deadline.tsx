import { HOUR_MS, msBetween } from '@rental/rules'
import Pill from '@/components/Pill'
import { t } from '@/lang/i18n'
import { formatDuration } from '@/utils/duration'

interface DeadlineProps {
  reviewBy: string
  now: Date
}

/** Time left against the target that the renter was promised. */
const Deadline = ({ reviewBy, now }: DeadlineProps) => {
  const left = msBetween(now, reviewBy)
  const span = formatDuration(Math.abs(left))
  return left < 0 ? (
    <Pill tone="danger" label={t('office.review.overdue', { span })} />
  ) : (
    <Pill tone={left < HOUR_MS ? 'warning' : 'neutral'} label={t('office.review.timeLeft', { span })} />
  )
}

export default Deadline
