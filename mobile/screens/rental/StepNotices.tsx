import type { Booking } from '@rental/contract'
import { mayReplace, MINUTE_MS, msBetween } from '@rental/rules'
import Notice from '@/components/Notice'
import { t } from '@/lang/i18n'
import CancelBooking from '../booking/CancelBooking'
import StepWarnings from './StepWarnings'
import { deadlineWords } from './stepWords'
import { useNextStep } from './useNextStep'

const URGENT_MS = 10 * MINUTE_MS

/** For the screens before the first unlock: what stands in the way, the ways out, and the deadline. */
const StepNotices = ({ booking }: { booking: Booking }) => {
  const { action, deadline, warnings, now } = useNextStep(booking)
  if (action === 'missed') {
    return <Notice tone="danger" message={t('rental.blocker.over')} />
  }
  // A deadline that costs nothing would only crowd out the warning that explains why.
  const words = deadline && booking.status === 'confirmed' && deadline.cost > 0 && deadlineWords(deadline, now)
  return (
    <>
      <StepWarnings booking={booking} warnings={warnings} />
      {words && (
        <Notice
          tone={msBetween(now, deadline.at) > URGENT_MS ? 'info' : 'warning'}
          icon="schedule"
          title={words.due}
          message={words.cost}
        />
      )}
      {mayReplace(booking, now) && <CancelBooking booking={booking} />}
    </>
  )
}

export default StepNotices
