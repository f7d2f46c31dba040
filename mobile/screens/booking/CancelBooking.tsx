import type { Booking } from '@rental/contract'
import { cancellationOutcome, formatInstant, formatMoney, freeCancellationUntil, renterCanCancel } from '@rental/rules'
import { useMutation } from '@tanstack/react-query'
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
import { t } from '@/lang/i18n'
import { refreshBooking } from '@/queries/bookings'
import { cancelBooking } from '@/queries/payments'
import { messageOf } from '@/services/apiError'
import { serverNow } from '@/services/serverTime'
import { toast } from '@/utils/toast'

/** The button and its dialog. Renders nothing for a booking that its renter cannot cancel. */
const CancelBooking = ({ booking }: { booking: Booking }) => {
  const now = useNow()
  const offlineReason = useOfflineReason()
  // The refund is calculated when the dialog opens. If it has shrunk since, the server refuses and it is recalculated.
  const [askedAt, setAskedAt] = useState<Date | null>(null)
  const { kept, refund } = cancellationOutcome(booking, askedAt ?? now)
  const amount = formatMoney(refund)

  const cancel = useMutation({
    mutationFn: async () => {
      await cancelBooking(booking.id, refund)
      toast(t('booking.cancel.done', { amount }))
    },
    onError: () => {
      setAskedAt(serverNow())
      void refreshBooking(booking.id)
    },
  })

  const ask = () => {
    cancel.reset()
    setAskedAt(serverNow())
  }

  if (!renterCanCancel(booking, now)) {
    return null
  }

  return (
    <View style={styles.block}>
      <Button
        variant="danger"
        label={t(booking.excused ? 'booking.cancel.excusedButton' : 'booking.cancel.button')}
        disabledReason={offlineReason}
        onPress={ask}
      />
      {kept === 0 && !booking.excused && (
        <Text variant="small" color="soft" center>
          {t('booking.cancel.freeUntil', { time: formatInstant(freeCancellationUntil(booking.startAt)) })}
        </Text>
      )}
      <Dialog
        visible={askedAt !== null}
        title={t('booking.cancel.title')}
        confirm={{
          label: t('booking.cancel.confirm', { amount }),
          variant: 'danger',
          busy: cancel.isPending,
          disabledReason: offlineReason,
          onPress: () => cancel.mutate(),
        }}
        dismissLabel={t('booking.cancel.keep')}
        onDismiss={() => setAskedAt(null)}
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
        <Notice tone="danger" message={cancel.error && messageOf(cancel.error)} />
      </Dialog>
    </View>
  )
}

const styles = StyleSheet.create({
  block: { gap: 5 },
})

export default CancelBooking
