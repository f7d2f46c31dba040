import type { Booking } from '@rental/contract'
import type { Position } from '@rental/rules'
import { useMutation } from '@tanstack/react-query'
import Button from '@/components/Button'
import Notice from '@/components/Notice'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useOfflineReason } from '@/hooks/useOnline'
import { useLocation } from '@/hooks/useLocation'
import { t } from '@/lang/i18n'
import { endRental } from '@/queries/rentals'
import { messageOf } from '@/services/apiError'
import { discardInspection } from './guide/draft'
import { locationBlocker } from './blockers'

const EndRental = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const location = useLocation()
  const reason = useOfflineReason() ?? locationBlocker(location)?.message
  const checkOut = () => navigation.replace('CheckOut', { bookingId: booking.id })
  const end = useMutation({
    mutationFn: async (position: Position) => {
      // If an earlier return was voided, its photos are out of date.
      await discardInspection(booking.id, 'check_out')
      await endRental(booking.id, position)
    },
  })

  if (booking.actualEndAt && !end.isPending) {
    return <Button label={t('rental.next.checkOut')} onPress={checkOut} />
  }
  return (
    <>
      <Notice tone="danger" message={end.error && messageOf(end.error)} />
      <Button
        variant="secondary"
        icon="flag"
        label={t('rental.drive.end')}
        busy={end.isPending}
        disabledReason={reason}
        onPress={() => location.position && end.mutate(location.position, { onSuccess: checkOut })}
      />
    </>
  )
}

export default EndRental
