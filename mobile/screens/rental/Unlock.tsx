import { commandStateProblem, formatInstant } from '@rental/rules'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Button from '@/components/Button'
import IconBadge from '@/components/IconBadge'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { SHORT_SCREEN } from '@/config/theme'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { useOnline } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import CancelBooking from '../booking/CancelBooking'
import CallSupport from '../common/CallSupport'
import CarSummary from './CarSummary'
import CommandButton from './CommandButton'
import CommandError from './CommandError'
import CorrectionLink from './CorrectionLink'
import KeyHint from './KeyHint'
import { bookingBlocker, distanceBlocker, offlineBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { rentalScreen, type RentalScreenProps } from './rentalScreen'
import { useCarCommand } from './useCarCommand'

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
        <IconBadge name="lock-open" tone="live" size={130} />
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

const Unlock = ({ booking }: RentalScreenProps) => {
  const now = useNow()
  const online = useOnline()
  const { height } = useWindowDimensions()
  const location = useLocation()
  const { attempt, send, failed } = useCarCommand(booking)

  if (booking.status === 'active' || attempt?.state === 'acked') {
    return <Unlocked booking={booking} />
  }

  const { position } = location
  const blocker =
    bookingBlocker(commandStateProblem(booking, 'unlock', now), booking, now) ??
    offlineBlocker(online) ??
    distanceBlocker(location, booking)
  const waiting = attempt?.state === 'waiting'
  const idleHint = blocker?.message ?? t('rental.unlock.readyHint')

  return (
    <Screen footer={<CallSupport variant={failed ? 'secondary' : 'link'} />}>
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
          onPress={() => position && void send('unlock', position)}
        />
      </View>
      <BlockerAction blocker={blocker} bookingId={booking.id} />
      {booking.excused && !waiting && (
        <View style={styles.cancel}>
          <Text color="soft" center>
            {t('rental.unlock.ourFault')}
          </Text>
          <CancelBooking booking={booking} />
        </View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
  textBlock: { gap: 5 },
  cancel: { gap: 10 },
  wide: { alignSelf: 'stretch' },
})

export default rentalScreen(Unlock)
