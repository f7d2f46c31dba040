import { checkInStateProblem, formatTime, noShowAt } from '@rental/rules'
import { useEffect, useState } from 'react'
import Notice from '@/components/Notice'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useOnline } from '@/hooks/useOnline'
import { usePosition } from '@/hooks/usePosition'
import { t } from '@/lang/i18n'
import { startCheckIn } from '@/queries/rentals'
import { wasRefused } from '@/services/apiError'
import CancelBooking from '../booking/CancelBooking'
import InspectionGuide from './guide/InspectionGuide'
import { bookingObstacle, reachObstacle } from './obstacles'
import Remedy from './Remedy'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import { useInsistent } from './useInsistent'

const CLOCK_MS = 5000

/** The guide opens at once, signal or none. The server hears of the start as soon as it can be reached, and has the last word. */
const useStart = ({ booking }: RentalScreenProps) => {
  const now = useNow(CLOCK_MS)
  const started = booking.checkInStartedAt !== null
  const whereabouts = usePosition()
  const [refusal, setRefusal] = useState<string>()
  const obstacle =
    bookingObstacle(checkInStateProblem(booking, now), booking, now) ??
    (started ? null : reachObstacle(whereabouts, booking))
  const { position } = whereabouts

  useInsistent(
    !started && !obstacle,
    async () => position && startCheckIn(booking.id, position),
    (error) => setRefusal(wasRefused(error) ? error.message : undefined),
  )

  return obstacle ?? (refusal && !started ? { message: refusal } : null)
}

const CheckIn = ({ booking }: RentalScreenProps) => {
  const navigation = useAppNavigation()
  const online = useOnline()
  const obstacle = useStart({ booking })
  const { id, checkedInAt, checkInStartedAt } = booking
  const deadline = checkInStartedAt ? null : noShowAt(booking)

  useEffect(() => {
    if (checkedInAt) {
      navigation.replace('Unlock', { bookingId: id })
    }
  }, [checkedInAt, id, navigation])

  const notice = (
    <>
      <Notice tone="warning" message={obstacle?.message} />
      <Remedy obstacle={obstacle} bookingId={id} />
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
