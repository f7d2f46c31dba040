import type { Booking } from '@rental/contract'
import { checkInStateProblem, isOpen } from '@rental/rules'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { usePosition } from '@/hooks/usePosition'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { useCondition } from '@/queries/rentals'
import { bookingObstacle, reachObstacle } from './obstacles'
import Remedy from './Remedy'
import { useLiveBooking } from './useLiveBooking'

interface NextStepProps {
  booking: Booking
}

const StartCheckIn = ({ booking }: NextStepProps) => {
  const navigation = useAppNavigation()
  const now = useNow()
  const closed = checkInStateProblem(booking, now)
  const whereabouts = usePosition(!closed)
  const obstacle = bookingObstacle(closed, booking, now) ?? reachObstacle(whereabouts, booking)

  useLiveBooking(booking.id, closed?.code === 'too_early' ? 'still' : 'steady')
  // Fetched on the way, since there may be no signal at the car.
  useCondition(booking.id, closed?.code !== 'too_early')
  useOperator()

  return (
    <>
      <Button
        icon="photo-camera"
        label={t('rental.next.start')}
        disabledReason={obstacle?.message}
        onPress={() => navigation.navigate('CheckIn', { bookingId: booking.id })}
      />
      {!obstacle && (
        <Text variant="small" color="soft" center aria-live="polite">
          {t('rental.next.arrived')}
        </Text>
      )}
      <Remedy obstacle={obstacle} bookingId={booking.id} />
    </>
  )
}

const stageOf = ({ status, checkInStartedAt, checkedInAt, odometerInDoubt }: Booking) => {
  if (status === 'active') {
    return odometerInDoubt
      ? ({ screen: 'CheckOut', label: 'returned', icon: 'schedule' } as const)
      : ({ screen: 'Drive', label: 'drive', icon: 'directions-car' } as const)
  }
  if (checkedInAt) {
    return { screen: 'Unlock', label: 'unlock', icon: 'lock-open' } as const
  }
  return checkInStartedAt ? ({ screen: 'CheckIn', label: 'continue', icon: 'photo-camera' } as const) : null
}

/** The one thing to do next with an open booking. */
const NextStep = ({ booking }: NextStepProps) => {
  const navigation = useAppNavigation()
  const stage = stageOf(booking)
  if (!isOpen(booking.status)) {
    return null
  }
  return stage ? (
    <Button
      icon={stage.icon}
      label={t(`rental.next.${stage.label}`)}
      onPress={() => navigation.navigate(stage.screen, { bookingId: booking.id })}
    />
  ) : (
    <StartCheckIn booking={booking} />
  )
}

export default NextStep
