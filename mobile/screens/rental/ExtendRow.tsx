import type { Booking } from '@rental/contract'
import Row from '@/components/Row'
import { useMe } from '@/context/SessionContext'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn'
import { t } from '@/lang/i18n'
import { useExtensionLimit } from '@/queries/payments'

/** A licence or a balance can be put right, so with those Extend still opens, and says how. */
const ExtendRow = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const { data: limit, refetch } = useExtensionLimit(booking.id, useMe().licenseExpiry)
  useRefetchOnReturn(refetch)
  const why = limit?.latestEndAt === null ? limit.limitedBy : null

  return why && why !== 'license' && why !== 'other' ? (
    <Row icon="event-busy" title={t('rental.drive.noRoom.title')} detail={t(`rental.drive.noRoom.${why}`)} />
  ) : (
    <Row
      icon="more-time"
      title={t('rental.drive.extend')}
      detail={t('rental.drive.extendHint')}
      onPress={() => navigation.navigate('Extend', { bookingId: booking.id })}
    />
  )
}

export default ExtendRow
