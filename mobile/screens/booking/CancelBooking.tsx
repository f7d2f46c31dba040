import type { Booking } from '@rental/contract'
import {
  cancellationOutcome,
  formatInstant,
  formatMoney,
  formatTime,
  freeCancellationUntil,
  isBefore,
  renterCanCancel,
} from '@rental/rules'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import Dialog from '@/components/Dialog'
import Divider from '@/components/Divider'
import KeyValue from '@/components/KeyValue'
import Notice from '@/components/Notice'
import Text from '@/components/Text'
import { useNow } from '@/hooks/useNow'
import { useOfflineReason } from '@/hooks/useOnline'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { cancelBooking } from '@/queries/bookings'
import { serverNow } from '@/services/serverTime'

/** The button and its dialog, which stays open to say why if the chance to cancel goes meanwhile. */
const CancelBooking = ({ booking }: { booking: Booking }) => {
  const now = useNow()
  const offlineReason = useOfflineReason()
  // The refund is calculated when the dialog opens. If it has shrunk since, the server refuses and it is recalculated.
  const [askedAt, setAskedAt] = useState<Date | null>(null)
  const { kept, refund } = cancellationOutcome(booking, askedAt ?? now)
  const amount = formatMoney(refund)
  const cancel = useWrite(() => cancelBooking(booking, refund), { onRefused: () => setAskedAt(serverNow()) })

  const ask = () => {
    cancel.clearRefusal()
    setAskedAt(serverNow())
  }

  if (booking.status === 'cancelled' || (booking.status !== 'confirmed' && !askedAt)) {
    return null
  }

  const tooLate = !renterCanCancel(booking, now) && t('booking.cancel.tooLate', { time: formatTime(booking.startAt) })
  const freeUntil = freeCancellationUntil(booking.startAt, booking.outages)
  const moved = isBefore(freeCancellationUntil(booking.startAt), freeUntil)
  const dialog = { visible: askedAt !== null, onDismiss: () => setAskedAt(null) }
  return (
    <View style={styles.block}>
      <Button
        variant="danger"
        label={t(booking.excused ? 'booking.cancel.excusedButton' : 'booking.cancel.button')}
        busy={cancel.busy}
        disabledReason={tooLate || offlineReason}
        onPress={ask}
      />
      {kept === 0 && !booking.excused && (
        <Text variant="small" color="soft" center>
          {t(moved ? 'rental.freeForLonger' : 'booking.cancel.freeUntil', { time: formatInstant(freeUntil) })}
        </Text>
      )}
      {tooLate && !cancel.busy ? (
        <Dialog {...dialog} title={t('booking.cancel.refusedTitle')} message={tooLate} />
      ) : (
        <Dialog
          {...dialog}
          title={t('booking.cancel.title')}
          confirm={{
            label: t('booking.cancel.confirm', { amount }),
            variant: 'danger',
            busy: cancel.busy,
            disabledReason: offlineReason,
            onPress: cancel.run,
          }}
          dismissLabel={t('booking.cancel.keep')}
        >
          <KeyValue label={t('booking.price.paid')} value={formatMoney(booking.quotedTotal)} />
          {kept > 0 && <KeyValue label={t('booking.cancel.fee')} value={formatMoney(-kept)} />}
          <Divider />
          <KeyValue strong label={t('booking.cancel.refund')} value={amount} />
          {booking.depositState === 'held' && (
            <Text variant="small" color="soft">
              {t('booking.cancel.depositToo')}
            </Text>
          )}
          <Notice tone="danger" message={cancel.refusal} />
        </Dialog>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  block: { gap: 5 },
})

export default CancelBooking
