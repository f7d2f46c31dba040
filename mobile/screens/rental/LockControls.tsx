import type { Booking } from '@rental/contract'
import { LOCK_ACTIONS, type LockAction } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import CommandError from './CommandError'
import { locationBlocker, offlineBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { useCarCommand } from './useCarCommand'

// Only the server checks the distance, because the phone's copy of a moving car's position is often out of date.
const LockControls = ({ booking }: { booking: Booking }) => {
  const location = useLocation()
  const blocker = offlineBlocker(useOnline()) ?? locationBlocker(location)
  const { attempt, send, failed } = useCarCommand(booking)
  const waitingFor = attempt?.state === 'waiting' && attempt.action
  const locked = attempt?.state === 'acked' ? attempt.action === 'lock' : booking.carState?.locked
  const likelyAction = locked ? 'unlock' : 'lock'
  const command = (action: LockAction) => location.position && send(action, location.position)

  return (
    <Card>
      <Text variant="strong" aria-live="polite">
        {t(locked ? 'rental.drive.locked' : 'rental.unlock.open')}
      </Text>
      <View style={styles.pair}>
        {LOCK_ACTIONS.map((action) => (
          <Button
            key={action}
            variant={action === likelyAction ? 'primary' : 'secondary'}
            icon={action === 'lock' ? 'lock' : 'lock-open'}
            label={t(`rental.command.${action}`)}
            busy={waitingFor === action}
            disabled={Boolean(blocker || waitingFor)}
            onPress={() => command(action)}
            style={styles.half}
          />
        ))}
      </View>
      {(waitingFor || blocker) && (
        <Text variant="small" color="soft" center aria-live="polite">
          {waitingFor ? t('rental.command.progress') : blocker?.message}
        </Text>
      )}
      <BlockerAction blocker={blocker} bookingId={booking.id} />
      <CommandError attempt={attempt} />
      {failed && attempt && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          disabled={Boolean(blocker)}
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
