import { type Booking } from '@rental/contract'
import { LOCK_ACTIONS, type LockAction } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { usePosition } from '@/hooks/usePosition'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import CommandTrouble from './CommandTrouble'
import { fixObstacle, signalObstacle } from './obstacles'
import Remedy from './Remedy'
import { useCarCommand } from './useCarCommand'

// The distance is left to the server: the place that the phone has for a moving car is often out of date.
const LockControls = ({ booking }: { booking: Booking }) => {
  const whereabouts = usePosition()
  const obstacle = signalObstacle(useOnline()) ?? fixObstacle(whereabouts)
  const { attempt, send, failed } = useCarCommand(booking)
  const waitingFor = attempt?.state === 'waiting' && attempt.action
  const locked = attempt?.state === 'acked' ? attempt.action === 'lock' : booking.carState?.locked
  const command = (action: LockAction) => whereabouts.position && send(action, whereabouts.position)

  return (
    <Card>
      <Text variant="strong" aria-live="polite">
        {t(locked ? 'rental.drive.locked' : 'rental.unlock.open')}
      </Text>
      <View style={styles.pair}>
        {LOCK_ACTIONS.map((action) => (
          <Button
            key={action}
            variant={(action === 'unlock') === Boolean(locked) ? 'primary' : 'secondary'}
            icon={action === 'lock' ? 'lock' : 'lock-open'}
            label={t(`rental.command.${action}`)}
            busy={waitingFor === action}
            disabled={Boolean(obstacle || waitingFor)}
            onPress={() => command(action)}
            style={styles.half}
          />
        ))}
      </View>
      {(waitingFor || obstacle) && (
        <Text variant="small" color="soft" center aria-live="polite">
          {waitingFor ? t('rental.command.progress') : obstacle?.message}
        </Text>
      )}
      <Remedy obstacle={obstacle} bookingId={booking.id} />
      <CommandTrouble attempt={attempt} />
      {failed && attempt && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          disabled={Boolean(obstacle)}
          onPress={() => command(attempt.action)}
        />
      )}
      {failed && <CallSupport />}
    </Card>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1 },
})

export default LockControls
