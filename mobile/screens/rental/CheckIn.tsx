import { checkInStateProblem } from '@rental/rules'
import { useEffect } from 'react'
import Loading from '@/components/Loading'
import Notice from '@/components/Notice'
import { useAppNavigation } from '@/hooks/useAppNavigation'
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
import { rentalScreen, type RentalScreenProps } from './rentalScreen'

const CLOCK_MS = 5000

const OpenUnlock = ({ bookingId }: { bookingId: string }) => {
  const navigation = useAppNavigation()
  useEffect(() => navigation.replace('Unlock', { bookingId }), [bookingId, navigation])
  return <Loading />
}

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

  const notice = (
    <>
      <Notice tone="warning" message={blocker?.message} />
      <BlockerAction blocker={blocker} bookingId={booking.id} />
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
      whenDone={<OpenUnlock bookingId={booking.id} />}
    />
  )
}

export default rentalScreen(CheckIn)
