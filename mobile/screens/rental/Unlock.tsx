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
import { usePosition } from '@/hooks/usePosition'
import { t } from '@/lang/i18n'
import CancelBooking from '../booking/CancelBooking'
import CallSupport from '../common/CallSupport'
import CarSummary from './CarSummary'
import CommandDial from './CommandDial'
import CommandTrouble from './CommandTrouble'
import CorrectionLink from './CorrectionLink'
import KeyHint from './KeyHint'
import { bookingObstacle, reachObstacle, signalObstacle } from './obstacles'
import Remedy from './Remedy'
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
        <View style={styles.words}>
          <Text variant="title" center>
            {t('rental.unlock.open')}
          </Text>
          <Text color="soft" center>
            {t('rental.drive.returnBy', { time: formatInstant(booking.endAt) })}
          </Text>
        </View>
      </View>
      <KeyHint />
      <CorrectionLink booking={booking} />
      <CallSupport variant="link" />
    </Screen>
  )
}

const Unlock = ({ booking }: RentalScreenProps) => {
  const now = useNow()
  const online = useOnline()
  const { height } = useWindowDimensions()
  const whereabouts = usePosition()
  const { attempt, send, failed } = useCarCommand(booking)

  if (booking.status === 'active' || attempt?.state === 'acked') {
    return <Unlocked booking={booking} />
  }

  const { position } = whereabouts
  const obstacle =
    bookingObstacle(commandStateProblem(booking, 'unlock', now), booking, now) ??
    signalObstacle(online) ??
    reachObstacle(whereabouts, booking)
  const waiting = attempt?.state === 'waiting'

  return (
    <Screen footer={<CallSupport variant={failed ? 'secondary' : 'link'} />}>
      {(!failed || height >= SHORT_SCREEN) && <CarSummary car={booking.car} />}
      <View style={styles.stage}>
        {failed && (
          <View style={styles.wide}>
            <CommandTrouble attempt={attempt} />
          </View>
        )}
        {!failed && (
          <View style={styles.words}>
            <Text variant="heading" center>
              {t(waiting ? 'rental.unlock.opening' : 'rental.unlock.ready')}
            </Text>
            <Text color="soft" center aria-live="polite">
              {waiting ? t('rental.unlock.openingHint') : (obstacle?.message ?? t('rental.unlock.readyHint'))}
            </Text>
          </View>
        )}
        <CommandDial
          action="unlock"
          attempt={attempt}
          disabledReason={obstacle?.message}
          reasonShownAbove={!failed}
          onPress={() => position && void send('unlock', position)}
        />
      </View>
      <Remedy obstacle={obstacle} bookingId={booking.id} />
      {booking.excused && !waiting && (
        <View style={styles.wayOut}>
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
  words: { gap: 5 },
  wayOut: { gap: 10 },
  wide: { alignSelf: 'stretch' },
})

export default rentalScreen(Unlock)
