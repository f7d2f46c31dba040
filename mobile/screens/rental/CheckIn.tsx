import { checkInStateProblem } from '@rental/rules'
import { useEffect } from 'react'
import Notice from '@/components/Notice'
import { useLocation } from '@/hooks/useLocation'
import { useNow } from '@/hooks/useNow'
import { useUnsent } from '@/hooks/useUnsent'
import { t } from '@/lang/i18n'
import { queueCheckInStart } from '@/queries/work'
import { workQueue } from '@/services/workQueue'
import UnsentWork from '../common/UnsentWork'
import BlockerAction from './BlockerAction'
import { distanceBlocker } from './blockers'
import InspectionGuide from './guide/InspectionGuide'
import Redirect from './Redirect'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import StepNotices from './StepNotices'

const CLOCK_MS = 5000

/** The start is queued the moment that the renter is at the car. After that they may walk off to find a signal. */
const CheckIn = ({ booking }: RentalScreenProps) => {
  const now = useNow(CLOCK_MS)
  const location = useLocation()
  const start = useUnsent(booking).checkInStart
  const begun = booking.checkInStartedAt !== null || start?.refusal === null
  const mayStart = !begun && !checkInStateProblem(booking, now)
  const blocker = mayStart ? distanceBlocker(location, booking) : null
  const startFrom = mayStart && !blocker && !start ? location.position : null

  useEffect(() => {
    if (startFrom) {
      void queueCheckInStart(booking, startFrom)
    }
  }, [booking, startFrom])

  if (!booking.carBack) {
    return <Redirect to="BookingDetail" bookingId={booking.id} />
  }

  const notice = (
    <>
      <StepNotices booking={booking} />
      <Notice tone="warning" message={blocker?.message} />
      <BlockerAction blocker={blocker} />
      <Notice
        tone="danger"
        title={t('unsent.refused.checkInStart')}
        message={start?.refusal?.message}
        action={{ label: t('rental.guide.tryAgain'), onPress: () => workQueue.remove(({ id }) => id === start?.id) }}
      />
      <UnsentWork bookingId={booking.id} except={start?.refusal ? ['checkIn', 'checkInStart'] : ['checkIn']} />
    </>
  )
  return (
    <InspectionGuide
      key={booking.carId}
      booking={booking}
      phase="check_in"
      notice={notice}
      confirmBlocker={!begun && t('rental.guide.notBegun')}
      whenDone={<Redirect to="Unlock" bookingId={booking.id} />}
    />
  )
}

export default rentalScreen(CheckIn)
