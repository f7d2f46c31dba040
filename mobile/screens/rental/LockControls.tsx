import type { Booking } from '@rental/contract'
import { LOCK_ACTIONS, type LockAction } from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Dialog from '@/components/Dialog'
import Text from '@/components/Text'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import CommandError from './CommandError'
import BlockerAction from './BlockerAction'
import { useDoors } from './useDoors'
import { useWithUnsent } from './useNextStep'

const LockControls = ({ booking }: { booking: Booking }) => {
  const { attempt, failed, locked, waitingFor, blocker, operate } = useDoors(booking)
  // A check-out that is still on its way may arrive first, and make this lock the last.
  const mayBeLast = useWithUnsent(booking).checkOutConfirmed
  const [warning, setWarning] = useState(false)
  const likelyAction = locked ? 'unlock' : 'lock'
  const lockedBy = locked && attempt?.state !== 'acked' ? booking.carState?.lockedBy : null
  const command = (action: LockAction) => (action === 'lock' && mayBeLast ? setWarning(true) : operate(action))
  const lockForGood = () => {
    setWarning(false)
    operate('lock')
  }

  return (
    <Card>
      <Text variant="strong" aria-live="polite">
        {t(locked ? 'rental.drive.locked' : 'rental.unlock.open')}
      </Text>
      {(lockedBy === 'staff' || lockedBy === 'server') && (
        <Text color="soft">{t(`rental.drive.lockedBy.${lockedBy}`)}</Text>
      )}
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
      <BlockerAction blocker={blocker} />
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
      <Dialog
        visible={warning}
        title={t('rental.checkOut.leaveKey')}
        message={t('rental.checkOut.noWayBack')}
        confirm={{ label: t('rental.checkOut.lockForGood'), disabledReason: blocker?.message, onPress: lockForGood }}
        onDismiss={() => setWarning(false)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1 },
})

export default LockControls
