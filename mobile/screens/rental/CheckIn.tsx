import { checkInStateProblem, formatTime, noShowAt } from '@rental/rules'
import { useEffect, useState } from 'react'
import Notice from '@/components/Notice'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useOnline } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { startCheckIn } from '@/queries/rentals'
import { wasRefused } from '@/services/apiError'
import CancelBooking from '../booking/CancelBooking'
import InspectionGuide from './guide/InspectionGuide'
import { bookingBlocker, distanceBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import { useSendWithRetry } from './useSendWithRetry'

const CLOCK_MS = 5000

/**
 * Reports the start of check-in in the background, retrying until the server answers, so that the guide works offline.
 * Returns what blocks check-in, if anything.
 */
const useStartCheckIn = ({ booking }: RentalScreenProps) => {
  const now = useNow(CLOCK_MS)
  const started = booking.checkInStartedAt !== null
  const location = useLocation()
  const [refusal, setRefusal] = useState<string>()
  const stateBlocker = bookingBlocker(checkInStateProblem(booking, now), booking, now)
  const blocker = stateBlocker ?? (started ? null : distanceBlocker(location, booking))
  const { position } = location

  useSendWithRetry(
    !started && !blocker,
    async () => position && startCheckIn(booking.id, position),
    (error) => setRefusal(wasRefused(error) ? error.message : undefined),
  )

  const serverBlocker = refusal && !started ? { message: refusal } : null
  return blocker ?? serverBlocker
}

const CheckIn = ({ booking }: RentalScreenProps) => {
  const navigation = useAppNavigation()
  const online = useOnline()
  const blocker = useStartCheckIn({ booking })
  const { id, checkedInAt, checkInStartedAt } = booking
  const deadline = checkInStartedAt ? null : noShowAt(booking)

  useEffect(() => {
    if (checkedInAt) {
      navigation.replace('Unlock', { bookingId: id })
    }
  }, [checkedInAt, id, navigation])

  const notice = (
    <>
      <Notice tone="warning" message={blocker?.message} />
      <BlockerAction blocker={blocker} bookingId={id} />
      {booking.excused && !booking.carBack && <CancelBooking booking={booking} />}
      <Notice
        tone="warning"
        icon="cloud-off"
        message={!online && deadline && t('rental.guide.notStarted', { time: formatTime(deadline) })}
      />
    </>
  )
  return <InspectionGuide booking={booking} phase="check_in" notice={notice} />
}

export default rentalScreen(CheckIn)
