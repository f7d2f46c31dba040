import type { Booking } from '@rental/contract'
import { formatTime } from '@rental/rules'
import Card from '@/components/Card'
import Row from '@/components/Row'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNow } from '@/hooks/useNow'
import { t } from '@/lang/i18n'
import { correctableUntil } from './correctableUntil'

const CorrectionLink = ({ booking }: { booking: Booking }) => {
  const navigation = useAppNavigation()
  const until = correctableUntil(booking, useNow())
  return (
    until && (
      <Card>
        <Row
          icon="edit-note"
          title={t('rental.unlock.correct')}
          detail={t('rental.unlock.correctUntil', { time: formatTime(until) })}
          onPress={() => navigation.navigate('CorrectReport', { bookingId: booking.id })}
        />
      </Card>
    )
  )
}

export default CorrectionLink
