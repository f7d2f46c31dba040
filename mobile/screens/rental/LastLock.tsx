import type { Booking } from '@rental/contract'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import Text from '@/components/Text'
import { useOnline } from '@/hooks/useOnline'
import { usePosition } from '@/hooks/usePosition'
import { t } from '@/lang/i18n'
import { useOperator } from '@/queries/operator'
import CallSupport from '../common/CallSupport'
import CommandDial from './CommandDial'
import CommandTrouble from './CommandTrouble'
import { fixObstacle, signalObstacle } from './obstacles'
import Remedy from './Remedy'
import { useCarCommand } from './useCarCommand'

/** The lock that completes the rental. */
const LastLock = ({ booking }: { booking: Booking }) => {
  const whereabouts = usePosition()
  const obstacle = signalObstacle(useOnline()) ?? fixObstacle(whereabouts)
  const keyHint = useOperator().data?.keyHint
  const { attempt, send, failed } = useCarCommand(booking)

  return (
    <Screen footer={<CallSupport variant={failed ? 'secondary' : 'link'} />}>
      <CommandTrouble attempt={attempt} />
      <Card title={t('rental.checkOut.leaveKey')}>
        <Row icon="key" title={t('rental.checkOut.keyBack')} detail={keyHint} />
        <Row icon="luggage" title={t('rental.checkOut.belongings')} />
        <Text variant="small" color="soft">
          {t('rental.checkOut.noWayBack')}
        </Text>
      </Card>
      <View style={styles.stage}>
        <CommandDial
          action="lock"
          attempt={attempt}
          disabledReason={obstacle?.message}
          onPress={() => whereabouts.position && void send('lock', whereabouts.position)}
        />
      </View>
      <Remedy obstacle={obstacle} bookingId={booking.id} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
})

export default LastLock
