import type { Booking } from '@rental/contract'
import { isBefore, runningLate, startsSoon } from '@rental/rules'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useOfflineReason } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { usePayments } from '@/queries/payments'
import { moveStart, runningLateSubject } from '@/queries/runningLate'
import { blocksPaying, dismissOutcomes } from '@/services/payment'
import { formatWhen } from '../../rental/stepWords'
import PaymentNotice from '../payment/PaymentNotice'

const RunningLate = ({ booking, now }: { booking: Booking; now: Date }) => {
  const offlineReason = useOfflineReason()
  const subject = runningLateSubject(booking.id)
  const state = usePayments().find(({ payment }) => payment.subject === subject)
  const change = startsSoon(booking.startAt, now) && runningLate(booking, now)

  // The news takes the button's place, so that a second tap cannot move the start again.
  if (state?.step === 'paid' && booking.status === 'confirmed' && isBefore(now, booking.startAt)) {
    return (
      <Notice
        tone="success"
        message={t('booking.runningLate.done', { time: formatWhen(booking.startAt, now) })}
        action={{ label: t('common.close'), onPress: () => dismissOutcomes((payment) => payment.subject === subject) }}
      />
    )
  }
  return (
    <>
      {state && state.step !== 'paid' && <PaymentNotice state={state} />}
      {change && (
        <View style={styles.block}>
          <Button
            small
            variant="secondary"
            icon="more-time"
            label={t('booking.runningLate.button')}
            busy={state && blocksPaying(state)}
            disabledReason={offlineReason}
            onPress={() => moveStart(booking)}
          />
          <Text variant="small" color="soft" center>
            {t(booking.timesLate > 0 ? 'booking.runningLate.lastHint' : 'booking.runningLate.hint', {
              time: formatWhen(change.order.startAt, now),
            })}
          </Text>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  block: { gap: 5 },
})

export default RunningLate
