import { formatInstant, type NextAction } from '@rental/rules'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Button from '@/components/Button'
import IconBadge from '@/components/IconBadge'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { SHORT_SCREEN } from '@/config/theme'
import Entrance from '@/device/Entrance'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import CarSummary from './CarSummary'
import CommandButton from './CommandButton'
import CommandError from './CommandError'
import CorrectionLink from './CorrectionLink'
import KeyHint from './KeyHint'
import { distanceBlocker, stepBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import Redirect from './Redirect'
import StepNotices from './StepNotices'
import { useDoors } from './useDoors'
import { useNextStep } from './useNextStep'

const Unlocked = ({ booking }: RentalScreenProps) => {
  const navigation = useAppNavigation()
  return (
    <Screen
      footer={
        <Button
          icon="directions-car"
          label={t('rental.unlock.drive')}
          onPress={() => navigation.replace('Drive', { bookingId: booking.id })}
        />
      }
    >
      <View role="alert" style={styles.stage}>
        <Entrance motion="pop">
          <IconBadge name="lock-open" tone="live" size={130} />
        </Entrance>
        <View style={styles.textBlock}>
          <Text variant="title" center>
            {t('rental.unlock.open')}
          </Text>
          <Text color="soft" center>
            {t('rental.drive.returnBy', { time: formatInstant(booking.endAt) })}
          </Text>
        </View>
      </View>
      <KeyHint booking={booking} />
      <CorrectionLink booking={booking} />
      <CallSupport variant="link" />
    </Screen>
  )
}

const OWN_STEPS: NextAction[] = ['unlock', 'wait_for_deposit', 'missed']

const Unlock = ({ booking }: RentalScreenProps) => {
  const step = useNextStep(booking)
  const { height } = useWindowDimensions()
  const location = useLocation()
  const { attempt, failed, locked, waitingFor, operate, ...doors } = useDoors(booking)

  if (booking.status === 'active' || attempt?.state === 'acked') {
    return locked || booking.actualEndAt ? (
      <Redirect to="Drive" bookingId={booking.id} />
    ) : (
      <Unlocked booking={booking} />
    )
  }
  if (!OWN_STEPS.includes(step.action)) {
    return <Redirect to="BookingDetail" bookingId={booking.id} />
  }

  const blocker = stepBlocker(booking, step) ?? doors.blocker ?? distanceBlocker(location, booking)
  const waiting = waitingFor !== null
  const idleHint = blocker?.message ?? t('rental.unlock.readyHint')

  return (
    <Screen footer={<CallSupport variant={failed ? 'secondary' : 'link'} />}>
      <UnsentWork bookingId={booking.id} />
      {(!failed || height >= SHORT_SCREEN) && <CarSummary car={booking.car} />}
      <View style={styles.stage}>
        {failed && (
          <View style={styles.wide}>
            <CommandError attempt={attempt} />
          </View>
        )}
        {!failed && (
          <View style={styles.textBlock}>
            <Text variant="heading" center>
              {t(waiting ? 'rental.unlock.opening' : 'rental.unlock.ready')}
            </Text>
            <Text color="soft" center aria-live="polite">
              {waiting ? t('rental.unlock.openingHint') : idleHint}
            </Text>
          </View>
        )}
        <CommandButton
          action="unlock"
          attempt={attempt}
          disabledReason={blocker?.message}
          reasonShownAbove={!failed}
          onPress={() => operate('unlock')}
        />
      </View>
      <BlockerAction blocker={blocker} />
      {!(waiting && booking.excused) && <StepNotices booking={booking} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
  textBlock: { gap: 5 },
  wide: { alignSelf: 'stretch' },
})

export default rentalScreen(Unlock)
