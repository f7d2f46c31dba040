import type { Booking } from '@rental/contract'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { useKeyHint } from '@/queries/operator'
import CallSupport from '../common/CallSupport'
import CommandButton from './CommandButton'
import CommandError from './CommandError'
import { locationBlocker, offlineBlocker } from './blockers'
import BlockerAction from './BlockerAction'
import { useCarCommand } from './useCarCommand'

/** The lock that completes the rental. */
const FinalLock = ({ booking }: { booking: Booking }) => {
  const location = useLocation()
  const blocker = offlineBlocker(useOnline()) ?? locationBlocker(location)
  const keyHint = useKeyHint(booking)
  const { attempt, send, failed } = useCarCommand(booking)

  return (
    <Screen footer={<CallSupport variant={failed ? 'secondary' : 'link'} />}>
      <CommandError attempt={attempt} />
      <Card title={t('rental.checkOut.leaveKey')}>
        <Row icon="key" title={t('rental.checkOut.keyBack')} detail={keyHint} />
        <Row icon="luggage" title={t('rental.checkOut.belongings')} />
        <Text variant="small" color="soft">
          {t('rental.checkOut.noWayBack')}
        </Text>
      </Card>
      <View style={styles.stage}>
        <CommandButton
          action="lock"
          attempt={attempt}
          disabledReason={blocker?.message}
          onPress={() => location.position && void send('lock', location.position)}
        />
      </View>
      <BlockerAction blocker={blocker} bookingId={booking.id} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
})

export default FinalLock
