import type { Booking } from '@rental/contract'
import { checkInOpensAt, isBefore } from '@rental/rules'
import Button from '@/components/Button'
import Text from '@/components/Text'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { useConditionReport } from '@/queries/rentals'
import { distanceBlocker, stepBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { STEP_BUTTONS } from './stepButtons'
import { useLiveBooking } from './useLiveBooking'
import { useNextStep } from './useNextStep'

/** The one thing to do next with a booking. */
const NextStepButton = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const step = useNextStep(booking)
  const starting = step.action === 'start_check_in'
  const location = useLocation(starting)
  const blocker = starting ? distanceBlocker(location, booking) : stepBlocker(booking, step)
  const { screen, label, icon } = STEP_BUTTONS[step.action]

  const pickingUp = booking.status === 'confirmed' && !isBefore(step.now, checkInOpensAt(booking.startAt))
  useLiveBooking(booking.id, pickingUp ? 'normal' : 'off')
  // Fetched in advance, since there may be no signal at the car.
  useConditionReport(booking.id, pickingUp)

  return (
    <>
      <Button
        icon={icon}
        label={t(`rental.next.${label}`)}
        disabledReason={blocker?.message}
        onPress={() => navigation.navigate(screen, { bookingId: booking.id })}
      />
      {starting && !blocker && (
        <Text variant="small" color="soft" center aria-live="polite">
          {t('rental.next.arrived')}
        </Text>
      )}
      <BlockerAction blocker={blocker} />
    </>
  )
}

export default NextStepButton
