import type { Booking } from '@rental/contract'
import { checkInStateProblem, hasTheCar, isOpen } from '@rental/rules'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import { useConditionReport } from '@/queries/rentals'
import { bookingBlocker, distanceBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { isReturned } from './isReturned'
import { useLiveBooking } from './useLiveBooking'

interface NextStepProps {
  booking: Booking
}

const StartCheckIn = ({ booking }: NextStepProps) => {
  const navigation = useAppNavigation()
  const now = useNow()
  const problem = checkInStateProblem(booking, now)
  const location = useLocation(!problem)
  const blocker = bookingBlocker(problem, booking, now) ?? distanceBlocker(location, booking)

  useLiveBooking(booking.id, problem?.code === 'too_early' ? 'off' : 'normal')
  // Fetched in advance, since there may be no signal at the car.
  useConditionReport(booking.id, problem?.code !== 'too_early')
  useOperator()

  return (
    <>
      <Button
        icon="photo-camera"
        label={t('rental.next.start')}
        disabledReason={blocker?.message}
        onPress={() => navigation.navigate('CheckIn', { bookingId: booking.id })}
      />
      {!blocker && (
        <Text variant="small" color="soft" center aria-live="polite">
          {t('rental.next.arrived')}
        </Text>
      )}
      <BlockerAction blocker={blocker} bookingId={booking.id} />
    </>
  )
}

const nextScreenFor = (booking: Booking) => {
  if (isReturned(booking)) {
    return { screen: 'CheckOut', label: 'returned', icon: 'schedule' } as const
  }
  if (hasTheCar(booking)) {
    return { screen: 'Drive', label: 'drive', icon: 'directions-car' } as const
  }
  if (booking.checkedInAt) {
    return { screen: 'Unlock', label: 'unlock', icon: 'lock-open' } as const
  }
  return booking.checkInStartedAt ? ({ screen: 'CheckIn', label: 'continue', icon: 'photo-camera' } as const) : null
}

/** The one thing to do next with an open booking. */
const NextStep = ({ booking }: NextStepProps) => {
  const navigation = useAppNavigation()
  const next = nextScreenFor(booking)
  if (!isOpen(booking.status)) {
    return null
  }
  return next ? (
    <Button
      icon={next.icon}
      label={t(`rental.next.${next.label}`)}
      onPress={() => navigation.navigate(next.screen, { bookingId: booking.id })}
    />
  ) : (
    <StartCheckIn booking={booking} />
  )
}

export default NextStep
