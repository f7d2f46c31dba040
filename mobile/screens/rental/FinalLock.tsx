import type { Booking } from '@rental/contract'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Notice from '@/components/Notice'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import { t } from '@/lang/i18n'
import CallSupport from '../common/CallSupport'
import UnsentWork from '../common/UnsentWork'
import BlockerAction from './BlockerAction'
import ChargePreview from './ChargePreview'
import CommandButton from './CommandButton'
import CommandError from './CommandError'
import { useDoors } from './useDoors'

/** The lock that completes the rental. A renter who locked the car before End rental can open it to leave the key. */
const FinalLock = ({ booking }: { booking: Booking }) => {
  const keyHint = booking.keyHint
  const { attempt, failed, locked, waitingFor, blocker, operate } = useDoors(booking)

  return (
    <Screen footer={<CallSupport variant={failed ? 'secondary' : 'link'} />}>
      <UnsentWork bookingId={booking.id} />
      <CommandError attempt={attempt} />
      <Card title={t('rental.checkOut.leaveKey')}>
        <Row icon="key" title={t('rental.checkOut.keyBack')} detail={keyHint} />
        <Row icon="luggage" title={t('rental.checkOut.belongings')} />
        {locked && attempt?.state !== 'acked' && (
          <Button
            small
            variant="secondary"
            icon="lock-open"
            label={t('rental.command.unlock')}
            busy={waitingFor === 'unlock'}
            disabled={Boolean(blocker ?? waitingFor)}
            onPress={() => operate('unlock')}
          />
        )}
        <Notice tone="warning" message={t('rental.checkOut.noWayBack')} />
      </Card>
      <View style={styles.stage}>
        <CommandButton
          action="lock"
          attempt={attempt?.action === 'lock' ? attempt : undefined}
          disabledReason={waitingFor === 'unlock' ? t('rental.command.progress') : blocker?.message}
          onPress={() => operate('lock')}
        />
      </View>
      <BlockerAction blocker={blocker} />
      <ChargePreview booking={booking} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
})

export default FinalLock
